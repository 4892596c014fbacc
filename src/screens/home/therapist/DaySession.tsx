import type {Booking} from '../../../../domain/booking/booking';
import {SessionRow} from '../../../components/SessionRow';
import {useCalendarClash} from '../../../hooks/useCalendarClash';
import type {KeptHour} from '../../../hooks/useKeptHours';
import {KeptHourRow} from './KeptHourRow';
import {useRemarks} from './useRemarks';

interface DaySessionProps {
  session: Booking | KeptHour;
  now: number;
}

/** A session or kept hour in the agenda, with a patient's first marked as such. */
export function DaySession({session, now}: DaySessionProps) {
  const {remarkOn} = useRemarks(now);
  const clashes = useCalendarClash(now);

  return 'status' in session ? (
    <SessionRow
      booking={session}
      now={now}
      remark={remarkOn(session)}
      withinDay
    />
  ) : (
    <KeptHourRow hour={session} now={now} clashing={clashes(session)} />
  );
}
