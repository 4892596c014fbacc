import type {Booking} from '../../../../domain/booking/booking';
import {SessionRow} from '../../../components/SessionRow';
import {useCalendarClash} from '../../../hooks/useCalendarClash';
import type {KeptHour} from '../../../hooks/useKeptHours';
import {KeptHourRow} from './KeptHourRow';
import {useRemarks} from './useRemarks';

interface DaySessionsProps {
  sessions: (Booking | KeptHour)[];
  now: number;
}

/** One day's sessions, with a patient's first marked as such. */
export function DaySessions({sessions, now}: DaySessionsProps) {
  const {remarkOn} = useRemarks(now);
  const clashes = useCalendarClash(now);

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
