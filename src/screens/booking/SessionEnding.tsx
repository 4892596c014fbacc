import {useTranslation} from 'react-i18next';
import {
  otherParty,
  type Booking,
  type Side,
} from '../../../domain/booking/booking';
import {
  THERAPIST_GRACE_MINUTES,
  whoJoined,
} from '../../../domain/booking/outcome';
import {isExcused} from '../../../domain/booking/proposal';
import {Banner} from '../../components/Banner';
import {useFormat} from '../../utils/useFormat';

function endingOf(booking: Booking, side: Side) {
  if (booking.cancellation?.by === 'processor') {
    return 'paymentReturned';
  }
  if (booking.cancellation) {
    return booking.cancellation.by === side ? 'youCancelled' : 'theyCancelled';
  }
  if (isExcused(booking)) {
    return 'notAgreed';
  }
  const {patient, therapist} = whoJoined(booking);
  if (!patient && !therapist) {
    return 'nobodyCame';
  }
  if (patient) {
    return side === 'patient' ? 'theyWereLate' : 'youWereLate';
  }
  return side === 'patient' ? 'youMissed' : 'theyMissed';
}

/** Why a session did not take place. */
export function SessionEnding({booking, side}: {booking: Booking; side: Side}) {
  const {t} = useTranslation();
  const format = useFormat();

  if (!['cancelled', 'refunded', 'no_show'].includes(booking.status)) {
    return null;
  }
  return (
    <Banner
      tone="neutral"
      text={t(`booking.endings.${endingOf(booking, side)}`, {
        name: otherParty(booking, booking[`${side}Id`]).name,
        date: format.date(booking.cancellation?.at ?? booking.startAt, 'long'),
        minutes: THERAPIST_GRACE_MINUTES,
      })}
    />
  );
}
