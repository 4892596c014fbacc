import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {
  FREE_CANCELLATION_HOURS,
  freeCancellationUntil,
} from '../../../domain/booking/cancellation';
import {termsAfterReschedule} from '../../../domain/booking/reschedule';
import {isExcused} from '../../../domain/booking/proposal';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../hooks/useFormat';

interface MoveTermsProps {
  booking: Booking;
  to: number;
  now: number;
}

function changeOf({booking, to, now}: MoveTermsProps) {
  const terms = termsAfterReschedule(booking, to);
  if (terms.refundable) {
    return 'kept';
  }
  if (now >= freeCancellationUntil(terms)) {
    return 'lost';
  }
  return booking.refundable || isExcused(booking) ? 'shortened' : 'usual';
}

/** What a patient's move does to their refund. It stands beside the button that makes the move. */
export function MoveTerms(move: MoveTermsProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const change = changeOf(move);

  return (
    <Banner
      tone={change === 'lost' || change === 'shortened' ? 'warning' : 'info'}
      text={t(`moving.refund.${change}`, {
        ...format.moment(freeCancellationUntil({startAt: move.to}), 'medium'),
        hours: FREE_CANCELLATION_HOURS,
      })}
    />
  );
}
