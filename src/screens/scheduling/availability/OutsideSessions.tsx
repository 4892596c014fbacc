import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../../domain/booking/booking';
import {formatTime} from '../../../../domain/core/formatTime';
import {localDate} from '../../../../domain/core/time';
import {IconLine} from '../../../components/IconLine';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import type {KeptHour} from '../../../hooks/useKeptHours';

interface OutsideSessionsProps {
  sessions: (Booking | KeptHour)[];
  /** The zone of the hours that they are read against. */
  timezone: string;
}

export function OutsideSessions({sessions, timezone}: OutsideSessionsProps) {
  const {t} = useTranslation();
  const format = useFormat();

  return sessions.map(session => {
    const {id, startAt, patientName} = session;
    const date = format.date(localDate(startAt, timezone), 'medium');
    return (
      <IconLine key={id} icon={CalendarClock} variant="label">
        {`${capitalize(date)}, ${formatTime(startAt, timezone)} · ${patientName}`}
        {'bookingId' in session && ` · ${t('agenda.proposed')}`}
      </IconLine>
    );
  });
}
