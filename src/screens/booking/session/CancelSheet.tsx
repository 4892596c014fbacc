import {useTranslation} from 'react-i18next';
import {
  isFree,
  otherParty,
  type Booking,
  type Side,
} from '../../../../domain/booking/booking';
import {FREE_CANCELLATION_HOURS} from '../../../../domain/booking/cancellation';
import {Banner} from '../../../components/Banner';
import {ConfirmSheet} from '../../../components/ConfirmSheet';
import {Estimate} from '../../../components/Estimate';
import {Fact} from '../../../components/Fact';
import {Loaded} from '../../../components/Loaded';
import {
  useCancelBookingMutation,
  useCancellationQuoteQuery,
} from '../../../store/booking';
import {useIsShown} from '../../../hooks/useIsShown';
import {useFormat} from '../../../hooks/useFormat';

interface CancelSheetProps {
  booking: Booking;
  side: Side;
  onClose(): void;
}

/** The refund shown is the server's, and the server cancels only if it still holds. */
export function CancelSheet({booking, side, onClose}: CancelSheetProps) {
  const {t} = useTranslation();
  const format = useFormat();
  const {id: bookingId, priceMinor, currency, patientName} = booking;
  const quote = useCancellationQuoteQuery({bookingId});
  const [cancelBooking, {isLoading, error}] = useCancelBookingMutation();
  const isShown = useIsShown();

  async function cancel() {
    if (
      quote.data &&
      !(await cancelBooking({bookingId, ...quote.data})).error
    ) {
      onClose();
    } else if (isShown()) {
      quote.refetch();
    }
  }

  return (
    <ConfirmSheet
      visible
      title={t('booking.cancel.question')}
      failure={error}
      confirm={{
        variant: 'danger',
        label: t('booking.cancel.confirm'),
        busy: isLoading,
        disabled: !quote.data || quote.isFetching,
        onPress: cancel,
      }}
      closeLabel={t('booking.cancel.keep')}
      onClose={onClose}>
      <Loaded query={quote} skeletonRows={1}>
        {({refundMinor}) =>
          isFree(booking) ? (
            <Banner
              text={t('booking.cancel.free', {
                name: otherParty(booking, booking[`${side}Id`]).name,
              })}
            />
          ) : (
            <>
              <Banner
                tone={refundMinor > 0 ? 'info' : 'warning'}
                text={t(`booking.cancel.${refundMinor > 0 ? side : 'late'}`, {
                  name: patientName,
                  hours: FREE_CANCELLATION_HOURS,
                })}
              />
              <Fact
                label={t('payments.totalPaid')}
                value={format.money(priceMinor, currency)}>
                <Estimate of={{priceMinor, currency}} />
              </Fact>
              <Fact
                total
                label={t('booking.cancel.refund')}
                value={format.money(refundMinor, currency)}
              />
            </>
          )
        }
      </Loaded>
    </ConfirmSheet>
  );
}
