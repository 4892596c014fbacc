import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {signedSessionsIn} from '../../../../domain/record/summary';
import {Loaded} from '../../../components/Loaded';
import {Section} from '../../../components/Section';
import {SessionRow} from '../../../components/SessionRow';
import {Text} from '../../../components/Text';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {usePaging} from '../../../hooks/usePaging';
import {useRecord} from '../../../hooks/useRecord';
import {usePatient} from '../../../hooks/useThreads';
import {useSessionsQuery} from '../../../store/booking';

/** A patient's sessions, the latest first, for their page's list. It asks for none while `skip`. */
export function useSessionsTab(patientId: string, now: number, skip: boolean) {
  const {t} = useTranslation();
  const format = useFormat();
  const held = usePatient(patientId).data?.sessionsCompleted ?? 0;
  const {entries, isAllOpen} = useRecord(patientId);
  const signed = useMemo(() => signedSessionsIn(entries), [entries]);
  const {count, pageOf} = usePaging();
  const query = useSessionsQuery(
    {as: 'therapist', patientId, order: 'desc', count},
    {skip},
  );

  function remarkOn({id, status}: Booking) {
    if (signed.has(id)) {
      return t('patients.detail.noteSigned');
    }
    const lacksNote = status === 'completed' && isAllOpen;
    return lacksNote ? t('patients.detail.noteMissing') : undefined;
  }

  return {
    ...pageOf(query),
    top: (
      <>
        <Section
          title={t('patients.detail.completed', {count: held})}
          aside={capitalize(format.zone)}
        />
        <Loaded
          query={query}
          empty={<Text color="muted">{t('patients.nothingBooked')}</Text>}
        />
      </>
    ),
    renderRow: (booking: Booking) => (
      <SessionRow
        booking={booking}
        now={now}
        unnamed
        remark={remarkOn(booking)}
      />
    ),
  };
}
