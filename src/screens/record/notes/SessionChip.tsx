import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {JOIN_EARLY_MINUTES} from '../../../../domain/booking/booking';
import {DAY, MINUTE} from '../../../../domain/core/time';
import {ofKind} from '../../../../domain/record/entry';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';
import {useRecord} from '../../../hooks/useRecord';
import {serverNow} from '../../../services/core/clock';
import {useSessionsQuery} from '../../../store/booking';
import {ChoiceChip} from './NoteFields';

const MOST_OFFERED = 30;

/** The latest sessions with a patient that a note can be about. */
function usePastSessions(patientId: string) {
  const [to] = useState(() => serverNow() + JOIN_EARLY_MINUTES * MINUTE);
  const range = {patientId, to, count: MOST_OFFERED};
  return (
    useSessionsQuery({...range, as: 'therapist', order: 'desc'}).data ?? []
  );
}

/** The sessions to choose from, and the one that a new note is likely about: the last day's, unless it has a note. */
export function useSessionsToNote(patientId: string) {
  const sessions = usePastSessions(patientId);
  const notes = ofKind(useRecord(patientId).entries, 'note');
  const likely = sessions.find(
    ({id, startAt, status}) =>
      startAt > serverNow() - DAY &&
      ['confirmed', 'completed'].includes(status) &&
      !notes.some(({content}) => content.bookingId === id),
  );
  return {sessions, likely: likely?.id};
}

interface SessionChipProps {
  sessions: {id: string; startAt: number}[];
  value: string | null;
  onChange(bookingId: string | null): void;
}

export function SessionChip({sessions, ...choice}: SessionChipProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const now = useNow();
  const options = [
    {value: null, label: t('record.noSession')},
    ...sessions.map(({id, startAt}) => ({
      value: id,
      label: format.dayAndTime(startAt, now),
    })),
  ];
  const chosen = options.find(({value}) => value === choice.value);

  return sessions[0] || choice.value ? (
    <ChoiceChip<string | null>
      {...choice}
      title={t('record.session')}
      shown={chosen?.label ?? t('record.tied')}
      options={options}
    />
  ) : null;
}
