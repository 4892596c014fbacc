import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import Video from 'lucide-react-native/icons/video';
import {useTranslation} from 'react-i18next';
import {
  SESSION_MINUTES,
  type SessionTime,
} from '../../../domain/booking/booking';
import {IconLine} from '../../components/IconLine';
import {capitalize, useFormat} from '../../hooks/useFormat';

export function SessionFacts({
  startAt,
  durationMin = SESSION_MINUTES,
}: SessionTime) {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <>
      <IconLine icon={Calendar}>
        {capitalize(format.date(startAt, 'long'))}
      </IconLine>
      <IconLine
        icon={
          Clock
        }>{`${format.sessionTime({startAt, durationMin})} · ${format.zone}`}</IconLine>
      <IconLine icon={Video}>
        {t('booking.byVideo', {minutes: durationMin})}
      </IconLine>
    </>
  );
}
