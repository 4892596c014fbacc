import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {trigger} from 'react-native-haptic-feedback';
import {
  BREATHING_MINUTES,
  PHASES,
  USUAL_BREATHING_MINUTES,
  paceAt,
} from '../../../../domain/safety/calm/breathing';
import {MINUTE, SECOND} from '../../../../domain/core/time';
import {Button} from '../../../components/Button';
import {Progress} from '../../../components/Progress';
import {Screen} from '../../../components/Screen';
import {Segments} from '../../../components/Segments';
import {Text} from '../../../components/Text';
import {Toggle} from '../../../components/Toggle';
import type {ScreenProps} from '../../../types/routes';
import {ExerciseRow} from './ExerciseRow';
import {Seascape} from './Seascape';
import {SkyWords} from './SkyWords';
import {useBreathing} from './useBreathing';

export function BreathingScreen({navigation}: ScreenProps<'Breathing'>) {
  const {t} = useTranslation();
  const [minutes, setMinutes] = useState(USUAL_BREATHING_MINUTES);
  const [vibrates, setVibrates] = useState(true);
  const length = minutes * MINUTE;
  const {status, elapsed, start, pause, reset} = useBreathing(length);
  const pace = paceAt(elapsed);
  const phase = status === 'running' ? pace.phase : undefined;

  const markTurn = useEffectEvent(() => vibrates && trigger('soft'));
  useEffect(() => {
    if (phase) {
      markTurn();
    }
  }, [phase]);

  const action = {
    ready: {label: t('calm.start'), icon: Play, onPress: start},
    running: {label: t('calm.pause'), icon: Pause, onPress: pause},
    paused: {label: t('calm.resume'), icon: Play, onPress: start},
    done: {label: t('calm.finish'), onPress: navigation.goBack},
  }[status];
  const words =
    status === 'running'
      ? {
          title: t(`calm.breathing.${pace.phase}`),
          count: pace.secondsLeft,
        }
      : {
          title: t(`calm.breathing.${status}.title`),
          text: t(`calm.breathing.${status}.text`, {
            in: PHASES.in / SECOND,
            out: PHASES.out / SECOND,
          }),
        };

  return (
    <Screen
      title={t('calm.breathing.title')}
      footer={<Button {...action} variant={phase ? 'outline' : 'primary'} />}>
      <Seascape
        rise={phase && Number(phase === 'in')}
        duration={phase && PHASES[phase]}>
        <SkyWords {...words} />
      </Seascape>
      {status === 'ready' && (
        <Segments
          label={t('calm.breathing.length')}
          options={BREATHING_MINUTES.map(value => ({
            value,
            label: t('calm.breathing.minutes', {minutes: value}),
          }))}
          value={minutes}
          onChange={setMinutes}
        />
      )}
      {(status === 'running' || status === 'paused') && (
        <Progress
          label={t('calm.breathing.left', {
            count: Math.ceil((length - elapsed) / MINUTE),
          })}
          done={Math.floor(elapsed / SECOND)}
          total={length / SECOND}
        />
      )}
      {status === 'done' ? (
        <>
          <ExerciseRow
            exercise="grounding"
            onPress={() => navigation.replace('Grounding')}
          />
          <Button variant="text" label={t('calm.again')} onPress={reset} />
        </>
      ) : (
        <>
          <Toggle
            label={t('calm.breathing.vibrate')}
            on={vibrates}
            onChange={setVibrates}>
            <Text>{t('calm.breathing.vibrate')}</Text>
          </Toggle>
          <Text variant="small" color="muted">
            {t('calm.breathing.care')}
          </Text>
        </>
      )}
    </Screen>
  );
}
