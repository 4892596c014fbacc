import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';
import {
  FREE_CANCELLATION_HOURS,
  freeCancellationUntil,
} from '../../../domain/booking/cancellation';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../utils/useFormat';
import {useNow} from '../../utils/useNow';

export function CancellationTerms({startAt}: {startAt: number}) {
  const {t} = useTranslation();
  const format = useFormat();
  const deadline = freeCancellationUntil({startAt});

  return useNow() < deadline ? (
    <Banner
      icon={CalendarCheck}
      text={t('booking.freeUntil', format.moment(deadline))}
    />
  ) : (
    <Banner
      tone="warning"
      text={t('booking.notRefundable', {hours: FREE_CANCELLATION_HOURS})}
    />
  );
}
