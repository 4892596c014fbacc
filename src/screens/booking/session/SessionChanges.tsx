import {useNavigation} from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import {memo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  isFree,
  sessionEndOf,
  type Booking,
  type Side,
} from '../../../../domain/booking/booking';
import {canCancel} from '../../../../domain/booking/cancellation';
import {limitOnRescheduling} from '../../../../domain/booking/limits';
import {canReschedule} from '../../../../domain/booking/reschedule';
import {isExcused, openProposal} from '../../../../domain/booking/proposal';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {textVariantOf} from '../../../utils/textVariant';
import {CancellationTerms} from '../CancellationTerms';
import {CancelSheet} from './CancelSheet';

interface SessionChangesProps {
  booking: Booking;
  side: Side;
  now: number;
}

function Terms({booking, side, now}: SessionChangesProps) {
  const {t} = useTranslation();
  const {refundable, startAt, patientName: name} = booking;

  if (isExcused(booking)) {
    return (
      <Banner
        text={t(
          now < sessionEndOf(booking)
            ? `reschedule.proposal.closed.${side}`
            : 'booking.outcomes.notAgreed',
          textVariantOf(booking),
        )}
      />
    );
  }
  if (side === 'patient') {
    return <CancellationTerms terms={booking} now={now} />;
  }
  return (
    refundable &&
    !isFree(booking) &&
    now < startAt && <Banner text={t('booking.refundable.therapist', {name})} />
  );
}

/** Rescheduling and cancelling, with their terms. A patient answers an open proposal on its own card. */
export const SessionChanges = memo(function Changes({
  booking,
  side,
  now,
}: SessionChangesProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [cancelling, setCancelling] = useState(false);
  const proposal = openProposal(booking, now);
  const movable = canReschedule(booking, side, now);
  const limit = limitOnRescheduling(booking, side);

  if (!canCancel(booking, side, now) || (proposal && side === 'patient')) {
    return null;
  }
  return (
    <>
      {!proposal && <Terms booking={booking} side={side} now={now} />}
      {movable && limit && (
        <Banner tone="neutral" text={t(`refusals.${limit}`)} />
      )}
      {movable && !limit && (
        <Button
          variant="outline"
          icon={CalendarClock}
          label={t(`reschedule.title.${side}`)}
          onPress={() =>
            navigation.navigate('Reschedule', {bookingId: booking.id})
          }
        />
      )}
      <Button
        variant="text"
        icon={CalendarX}
        label={t('booking.cancel.action')}
        onPress={() => setCancelling(true)}
      />
      {cancelling && (
        <CancelSheet
          booking={booking}
          side={side}
          onClose={() => setCancelling(false)}
        />
      )}
    </>
  );
});
