import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {addDays} from '../../../../domain/core/time';
import {
  changesSomething,
  keyOfStep,
} from '../../../../domain/plans/timeOffSteps';
import {awaySchema} from '../../../../domain/scheduling/availability';
import {dateChangeSchema} from '../../../../domain/scheduling/dateChanges';
import type {TimeOff} from '../../../../domain/scheduling/schedule';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Choice} from '../../../components/Choice';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {DateField} from '../../../components/DateField';
import {Column} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Section} from '../../../components/Section';
import {TextField} from '../../../components/TextField';
import {useLeaveGuard} from '../../../components/useLeaveGuard';
import {useCurrentFailure} from '../../../hooks/useCurrentFailure';
import {useFormat} from '../../../hooks/useFormat';
import {useLateFailure} from '../../../hooks/useLateFailure';
import {useNow} from '../../../hooks/useNow';
import {useOnline} from '../../../hooks/useOnline';
import {
  useTakeTimeOffMutation,
  useTimeOffPreviewQuery,
} from '../../../store/plans';
import type {ScreenProps} from '../../../types/routes';
import {describeFailure, showSuccess} from '../../../utils/toast';
import {TimeOffSteps} from './TimeOffSteps';

const CHOICES: TimeOff['sessions'][] = ['propose', 'cancel'];

export function TimeOffScreen({route}: ScreenProps<'TimeOff'>) {
  const {t} = useTranslation();
  const online = useOnline();
  const run = useLateFailure();
  const today = useFormat().dateOf(useNow());
  const [from, setFrom] = useState(
    route.params.from > today ? route.params.from : addDays(today, 1),
  );
  const [lastPicked, setLastPicked] = useState(today);
  const [sessions, setSessions] = useState<TimeOff['sessions']>('propose');
  const [note, setNote] = useState('');
  const [confirming, setConfirming] = useState(false);
  const to = lastPicked > from ? lastPicked : from;

  const datesError = dateChangeSchema.safeParse({
    kind: 'daysOff',
    from,
    to,
  }).error;
  const noteError = awaySchema.shape.note.safeParse(note).error;
  const preview = useTimeOffPreviewQuery(
    datesError ? skipToken : {from, to, sessions},
  );
  const steps = preview.currentData?.steps;
  const cancelled =
    steps?.filter(({action}) => action === 'cancel').length ?? 0;
  // The last answer will do, so that the choice stays put while it loads the next.
  const hasSessions = preview.data?.steps.some(({action}) =>
    ['propose', 'awaitAnswer', 'cancel', 'withdrawTime'].includes(action),
  );
  const [takeTimeOff, taking] = useTakeTimeOffMutation();
  const failure = useCurrentFailure(taking.error, from, to, sessions);
  const guard = useLeaveGuard(
    note !== '',
    {from, to, sessions, note},
    {
      restore(edits) {
        setFrom(edits.from);
        setLastPicked(edits.to);
        setSessions(edits.sessions);
        setNote(edits.note);
      },
    },
  );

  async function take() {
    setConfirming(false);
    const request = {
      from,
      to,
      note,
      sessions,
      seen: steps?.map(keyOfStep) ?? [],
    };
    if (!(await run(() => takeTimeOff(request))).error) {
      showSuccess(t('timeOff.done'));
      guard.leave();
    }
  }

  return (
    <Screen
      title={t('timeOff.title')}
      footer={
        <>
          {failure && <Banner tone="danger" text={describeFailure(failure)} />}
          <Button
            label={t(
              steps?.some(changesSomething)
                ? 'timeOff.takeAndTell'
                : 'timeOff.take',
            )}
            busy={taking.isLoading}
            disabled={!online || !steps || !!noteError}
            onPress={cancelled > 0 ? () => setConfirming(true) : take}
          />
        </>
      }>
      <DateField
        label={t('availability.firstDay')}
        value={from}
        min={today}
        onChange={setFrom}
      />
      <DateField
        label={t('availability.lastDay')}
        value={to}
        min={from}
        onChange={setLastPicked}
        error={datesError?.issues[0]?.message}
      />
      <TextField
        label={t('timeOff.note')}
        hint={t('timeOff.noteHint')}
        error={noteError?.issues[0]?.message}
        multiline
        value={note}
        onChangeText={setNote}
        style={styles.note}
      />
      {!datesError && (
        <Section title={t('timeOff.inside')}>
          {hasSessions && (
            <Column role="radiogroup" aria-label={t('timeOff.inside')}>
              {CHOICES.map(choice => (
                <Choice
                  key={choice}
                  role="radio"
                  label={t(`timeOff.sessions.${choice}`)}
                  description={t(`timeOff.sessions.${choice}Text`)}
                  selected={choice === sessions}
                  onPress={() => setSessions(choice)}
                />
              ))}
            </Column>
          )}
          <Loaded
            query={{...preview, data: steps, currentData: steps}}
            skeletonRows={2}
            empty={<Banner tone="success" text={t('timeOff.nothing')} />}>
            {all => <TimeOffSteps steps={all} />}
          </Loaded>
        </Section>
      )}
      <ConfirmSheet
        visible={confirming}
        title={t('timeOff.cancelling', {count: cancelled})}
        text={t(`timeOff.sessions.${sessions}Warning`)}
        confirm={{
          variant: 'danger',
          label: t('timeOff.confirm'),
          onPress: take,
        }}
        closeLabel={t('common.leave.stay')}
        onClose={() => setConfirming(false)}
      />
      {guard.sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({note: {minHeight: 72}});
