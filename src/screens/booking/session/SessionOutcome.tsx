import {useTranslation} from 'react-i18next';
import {
  otherParty,
  type Booking,
  type Side,
} from '../../../../domain/booking/booking';
import {MEETING_MINUTES, pastVerdict} from '../../../../domain/booking/outcome';
import {Banner} from '../../../components/Banner';
import {useFormat} from '../../../hooks/useFormat';

function outcomeOf(booking: Booking, side: Side) {
  if (booking.cancellation?.by === 'processor') {
    return 'paymentReturned';
  }
  if (booking.cancellation) {
    return booking.cancellation.by === side ? 'youCancelled' : 'theyCancelled';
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
        date: format.date(booking.cancellation?.at ?? booking.startAt, 'long'),
        minutes: MEETING_MINUTES,
      })}
    />
  ) : null;
}
