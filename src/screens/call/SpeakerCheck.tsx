import Volume2 from 'lucide-react-native/icons/volume-2';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SECOND} from '../../../domain/core/time';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Row} from '../../components/Layout';
import {Text} from '../../components/Text';
import {useServices} from '../../context/ServicesContext';

const TONE_LENGTH = 4 * SECOND;
const ANSWERS = ['heard', 'unheard'] as const;

/** Plays a tone where a call's sound would come out. Only the person can say whether it did. */
export function SpeakerCheck() {
  const {t} = useTranslation();
  const {callDevice} = useServices();
  const [step, setStep] = useState<'asking' | (typeof ANSWERS)[number]>();

  useEffect(() => callDevice.routeSoundAsInCall(), [callDevice]);
  useEffect(() => {
    if (step === 'asking') {
      const stop = callDevice.playTone();
      const timer = setTimeout(stop, TONE_LENGTH);
      return () => {
        clearTimeout(timer);
        stop();
      };
    }
  }, [callDevice, step]);

  if (step === 'asking') {
    return (
      <Card>
        <Text variant="strong" role="status" aria-live="polite">
          {t('beforeCall.speaker.question')}
        </Text>
        <Row wrap>
          {ANSWERS.map(answer => (
            <Button
              key={answer}
              variant="outline"
              label={t(`beforeCall.speaker.${answer}.answer`)}
              onPress={() => setStep(answer)}
              style={styles.answer}
            />
          ))}
        </Row>
      </Card>
    );
  }
  return (
    <>
      {step && (
        <Banner
          tone={step === 'heard' ? 'success' : 'warning'}
          text={t(`beforeCall.speaker.${step}.result`)}
        />
      )}
      <Button
        variant="outline"
        icon={Volume2}
        label={t('beforeCall.speaker.play')}
        onPress={() => setStep('asking')}
      />
    </>
  );
}

const styles = StyleSheet.create({answer: {flexGrow: 1}});
