import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import {useTranslation} from 'react-i18next';
import {isFree} from '../../../domain/booking/booking';
import {
  FREE_CANCELLATION_HOURS,
  freeCancellationUntil,
  type RefundTerms,
} from '../../../domain/booking/cancellation';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../hooks/useFormat';

interface CancellationTermsProps {
  terms: RefundTerms;
  now: number;
}

export function CancellationTerms({terms, now}: CancellationTermsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const deadline = freeCancellationUntil(terms);

  if (isFree(terms)) {
    return <Banner icon={CalendarCheck} text={t('booking.freeTerms')} />;
  }
  return now < deadline ? (
    <Banner
      icon={CalendarCheck}
      text={
        terms.refundable
          ? t(`booking.refundable.${terms.refundable}`)
          : t('booking.freeUntil', format.moment(deadline))
      }
    />
  ) : (
    <Banner
      tone="warning"
      text={t('booking.notRefundable', {hours: FREE_CANCELLATION_HOURS})}
    />
  );
}
