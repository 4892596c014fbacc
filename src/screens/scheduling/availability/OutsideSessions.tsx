import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type {Booking} from '../../../../domain/booking/booking';
import {formatTime} from '../../../../domain/core/formatTime';
import {localDate} from '../../../../domain/core/time';
import {IconLine} from '../../../components/IconLine';
import {capitalize, useFormat} from '../../../hooks/useFormat';

interface OutsideSessionsProps {
  sessions: Pick<Booking, 'id' | 'startAt' | 'patientName'>[];
  /** The zone of the hours that they are read against. */
  timezone: string;
}

export function OutsideSessions({sessions, timezone}: OutsideSessionsProps) {
  const format = useFormat();

  return sessions.map(({id, startAt, patientName}) => {
    const date = format.date(localDate(startAt, timezone), 'medium');
    return (
      <IconLine key={id} icon={CalendarClock} variant="label">
        {`${capitalize(date)}, ${formatTime(startAt, timezone)} · ${patientName}`}
      </IconLine>
    );
  });
}
