import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {isAskedToKeep, openProposal} from '../../../../domain/booking/proposal';
import {SessionRow} from '../../../components/SessionRow';
import {useThreads} from '../../../hooks/useThreads';
import {useCalendarClash} from '../../../hooks/useCalendarClash';
import type {KeptHour} from '../../../hooks/useKeptHours';
import {KeptHourRow} from './KeptHourRow';

interface DaySessionsProps {
  sessions: (Booking | KeptHour)[];
  now: number;
}

/** One day's sessions, with a patient's first marked as such. */
export function DaySessions({sessions, now}: DaySessionsProps) {
  const {t} = useTranslation();
  const {threads} = useThreads();
  const isFirst = ({patientId, startAt}: Booking) =>
    threads.some(
      patient =>
        patient.patientId === patientId && patient.firstSessionAt === startAt,
    );
  const clashes = useCalendarClash(now);
  function remarkOn(booking: Booking) {
    if (isAskedToKeep(booking, now)) {
      return t('reschedule.proposal.keep.remark');
    }
    if (openProposal(booking, now)) {
      return t('reschedule.proposal.remark');
    }
    if (booking.status === 'confirmed' && clashes(booking.startAt)) {
      return t('agenda.underEvent');
    }
    return isFirst(booking) && !booking.firstMeeting
      ? t('dashboard.firstSession')
      : undefined;
  }

  return sessions.map(booking =>
    !('status' in booking) ? (
      <KeptHourRow
        key={booking.id}
        hour={booking}
        now={now}
        clashing={clashes(booking.startAt)}
      />
    ) : (
      <SessionRow
        key={booking.id}
        booking={booking}
        now={now}
        remark={remarkOn(booking)}
        withinDay
      />
    ),
  );
}
