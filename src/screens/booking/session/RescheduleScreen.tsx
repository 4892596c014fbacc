import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Column} from '../../../components/Layout';
import {Loaded} from '../../../components/Loaded';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import {
  useBookingQuery,
  useRescheduleMutation,
  useNewTimesQuery,
  useProposeTimeMutation,
} from '../../../store/booking';
import {useSide} from '../../../hooks/useUser';
import {useOnline} from '../../../hooks/useOnline';
import type {ScreenProps} from '../../../types/routes';
import {describeFailure, showSuccess} from '../../../utils/toast';
import {textVariantOf} from '../../../utils/textVariant';
import {capitalize, useFormat} from '../../../hooks/useFormat';
import {useCurrentFailure} from '../../../hooks/useCurrentFailure';
import {useLateFailure} from '../../../hooks/useLateFailure';
import {useNow} from '../../../hooks/useNow';
import {useThisScreen} from '../../../hooks/useThisScreen';
import {SlotCalendar} from '../../scheduling/slots/SlotCalendar';
import {useChosenSlot} from '../../scheduling/slots/useChosenSlot';
import {WaitForHour} from '../../scheduling/slots/WaitForHour';
import {RescheduleTerms} from './RescheduleTerms';

/** A patient reschedules the session here, and a therapist proposes its new time. */
export function RescheduleScreen({
  navigation,
  route,
}: ScreenProps<'Reschedule'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const side = useSide();
  const online = useOnline();
  const {close} = useThisScreen();
  const run = useLateFailure();
  const {bookingId} = route.params;
  const booking = useBookingQuery(bookingId).data;
  const times = useNewTimesQuery({bookingId});
  const now = useNow();
  const [to, choose, clashAt] = useChosenSlot(
    times.data?.slots,
    now,
    bookingId,
  );
  const [send, sending] = {
    patient: useRescheduleMutation(),
    therapist: useProposeTimeMutation(),
  }[side];
  const error = useCurrentFailure(sending.error, to);

  async function confirm() {
    if (!booking || !to) {
      return;
    }
    const asProposed = side === 'patient' && to === booking.proposal?.startAt;
    const request = {bookingId, from: booking.startAt, to};
    if (!(await send({...request, ...(asProposed && {asProposed})})).error) {
      showSuccess(t(`reschedule.done.${side}`));
      close();
    }
  }

  const hasTimes = !!times.data?.slots.length;
  const whenFull =
    side === 'patient' ? (
      booking && <WaitForHour therapistId={booking.therapistId} />
    ) : (
      <Button
        variant="outline"
        label={t('availability.openHours')}
        onPress={() => navigation.navigate('Availability')}
      />
    );

  return (
    <Screen
      title={t(`reschedule.title.${side}`)}
      onRefresh={times.refetch}
      footer={
        (hasTimes || error) && (
          <>
            {error && <Banner tone="danger" text={describeFailure(error)} />}
            {side === 'patient' && booking && to !== undefined && (
              <RescheduleTerms booking={booking} to={to} now={now} />
            )}
            <Button
              label={
                to
                  ? t(`reschedule.confirm.${side}`, format.moment(to, 'medium'))
                  : t('directory.book.choose')
              }
              busy={sending.isLoading}
              disabled={!to || !booking || !online}
              onPress={() => run(confirm)}
            />
          </>
        )
      }>
      {booking && (
        <Card>
          <Column gap={2}>
            <Text variant="small" color="muted">
              {t('reschedule.current')}
            </Text>
            <Text variant="heading">
              {capitalize(format.dateAndTime(booking.startAt, 'long'))}
            </Text>
          </Column>
          <Text variant="small" color="muted">
            {t(`reschedule.explain.${side}`, {
              name: booking.patientName,
              ...textVariantOf(booking),
            })}
          </Text>
        </Card>
      )}
      <Loaded query={times} skeletonRows={2}>
        {({slots}) => (
          <SlotCalendar
            slots={slots}
            durationMin={booking?.durationMin}
            now={now}
            value={to}
            onChange={choose}
            clashAt={clashAt}
            whenFull={whenFull}
          />
        )}
      </Loaded>
    </Screen>
  );
}
