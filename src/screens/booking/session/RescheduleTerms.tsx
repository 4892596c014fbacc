import {useTranslation} from 'react-i18next';
import {isFree, type Booking} from '../../../../domain/booking/booking';
import {
  FREE_CANCELLATION_HOURS,
  freeCancellationUntil,
} from '../../../../domain/booking/cancellation';
import {termsAfterReschedule} from '../../../../domain/booking/reschedule';
import {isExcused} from '../../../../domain/booking/proposal';
import {Banner} from '../../../components/Banner';
import {useFormat} from '../../../hooks/useFormat';
import {textVariantOf} from '../../../utils/textVariant';

interface RescheduleTermsProps {
  booking: Booking;
  to: number;
  now: number;
}

function changeOf({booking, to, now}: RescheduleTermsProps) {
  const terms = termsAfterReschedule(booking, to);
  if (terms.refundable || isFree(booking)) {
    return 'kept';
  }
  if (now >= freeCancellationUntil(terms)) {
    return 'lost';
  }
  return booking.refundable || isExcused(booking) ? 'shortened' : 'usual';
}

/** What rescheduling does to a patient's refund. It stands beside the button that confirms it. */
export function RescheduleTerms(props: RescheduleTermsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const change = changeOf(props);

  return (
    <Banner
      tone={change === 'lost' || change === 'shortened' ? 'warning' : 'info'}
      text={t(`reschedule.refund.${change}`, {
        ...format.moment(freeCancellationUntil({startAt: props.to}), 'medium'),
        ...textVariantOf(props.booking),
        hours: FREE_CANCELLATION_HOURS,
      })}
    />
  );
}
