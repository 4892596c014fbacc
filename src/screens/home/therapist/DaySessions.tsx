import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {isAskedToKeep, openProposal} from '../../../../domain/booking/proposal';
import {SessionRow} from '../../../components/SessionRow';
import {useFirstSessionsQuery} from '../../../store/patients';
import {useCalendarClash} from '../../../hooks/useCalendarClash';
import type {KeptHour} from '../../../hooks/useKeptHours';
import {KeptHourRow} from './KeptHourRow';

interface DaySessionsProps {
  sessions: (Booking | KeptHour)[];
  /** The range that the screen shows, so that its days share one listener. */
  range: {from: number; to: number};
  now: number;
}

/** One day's sessions, with a patient's first marked as such. */
export function DaySessions({sessions, range, now}: DaySessionsProps) {
  const {t} = useTranslation();
  const newcomers = useFirstSessionsQuery(range).data ?? [];
  const isFirst = ({patientId, startAt}: Booking) =>
    newcomers.some(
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
    return isFirst(booking) ? t('dashboard.firstSession') : undefined;
  }

  return sessions.map(booking =>
    !('status' in booking) ? (
      <KeptHourRow
        key={booking.id}
        hour={booking}
        now={now}
        remark={clashes(booking.startAt) ? t('agenda.underEvent') : undefined}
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
