import CalendarX from 'lucide-react-native/icons/calendar-x';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {useCalendarClash} from '../../../hooks/useCalendarClash';
import {useFormat} from '../../../hooks/useFormat';
import {useKeptHours} from '../../../hooks/useKeptHours';
import {useOpenKeptHour} from './KeptHourRow';

/** An event blocks free slots, but a kept hour stays its patient's, so the therapist has to decide. */
export function CalendarClashes({now}: {now: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const open = useOpenKeptHour();
  const clashes = useCalendarClash(now);
  const [first, ...others] = useKeptHours(now).kept.filter(clashes);
  if (!first) {
    return null;
  }
  const text = t('agenda.clash', {
    name: first.patientName,
    ...format.moment(first.startAt, 'medium'),
  });

  return (
    <Banner
      tone="warning"
      icon={CalendarX}
      text={
        others.length > 0
          ? `${text} ${t('agenda.moreClashes', {count: others.length})}`
          : text
      }
      action={{label: t('agenda.openClash'), onPress: () => open(first)}}
    />
  );
}
