import {useTranslation} from 'react-i18next';
import {
  otherParty,
  type Booking,
  type Side,
} from '../../domain/booking/booking';
import {FREE_CANCELLATION_HOURS} from '../../domain/booking/cancellation';
import {
  LEAST_CONNECTED_MINUTES,
  pastVerdict,
} from '../../domain/booking/outcome';
import {useFormat} from '../hooks/useFormat';
import {textVariantOf} from '../utils/textVariant';
import {Banner} from './Banner';

function outcomeOf(booking: Booking, side: Side) {
  const by = booking.cancellation?.by;
  if (by === 'processor') {
    return 'paymentReturned';
  }
  if (by === 'operator') {
    return side === 'patient' ? 'theyUnavailable' : 'youUnavailable';
  }
  if (by) {
    const who = by === side ? 'youCancelled' : 'theyCancelled';
    return booking.status === 'cancelled' ? (`${who}Late` as const) : who;
  }
  const verdict = pastVerdict(booking);
  if (verdict === 'patientMissed') {
    return side === 'patient' ? 'youMissed' : 'theyMissed';
  }
  return verdict === 'met' ? null : verdict;
}

/** Why a session did not take place. */
export function SessionOutcome({
  booking,
  side,
}: {
  booking: Booking;
  side: Side;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const outcome =
    !['held', 'confirmed'].includes(booking.status) && outcomeOf(booking, side);

  return outcome ? (
    <Banner
      tone="neutral"
      text={t(`booking.outcomes.${outcome}`, {
        name: otherParty(booking, booking[`${side}Id`]).name,
        ...format.moment(booking.cancellation?.at ?? booking.startAt),
        ...textVariantOf(booking),
        hours: FREE_CANCELLATION_HOURS,
        minutes: LEAST_CONNECTED_MINUTES,
      })}
    />
  ) : null;
}
