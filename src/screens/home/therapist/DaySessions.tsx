import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {isAskedToKeep, openProposal} from '../../../../domain/booking/proposal';
import {SessionRow} from '../../../components/SessionRow';
import {useFirstSessionsQuery} from '../../../store/patients';
import {ReservedRow} from '../../plans/ReservedRow';
import type {ReservedHour} from '../../../hooks/useOpenPlans';

interface DaySessionsProps {
  sessions: (Booking | ReservedHour)[];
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
  function remarkOn(booking: Booking) {
    if (isAskedToKeep(booking, now)) {
      return t('reschedule.proposal.keep.remark');
    }
    if (openProposal(booking, now)) {
      return t('reschedule.proposal.remark');
    }
    return isFirst(booking) ? t('dashboard.firstSession') : undefined;
  }

  return sessions.map(booking =>
    'keptBy' in booking ? (
      <ReservedRow key={booking.id} hour={booking} now={now} />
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
