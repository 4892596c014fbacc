import {useNavigation} from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import {useContext, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Booking} from '../../../domain/booking/booking';
import {roomRefusal} from '../../../domain/call/room';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {CallContext} from '../../context/CallContext';
import type {Ending} from '../../services/call/callSession';
import type {Room} from '../../services/call/room';
import {useUser} from '../../hooks/useUser';
import type {ScreenProps} from '../../types/routes';
import {describeFailure} from '../../utils/toast';
import {useNow} from '../../hooks/useNow';
import {BookAgain} from '../booking/BookAgain';
import {WaitBanner} from './WaitBanner';

interface CallEndedProps {
  booking: Booking;
  peer: {name: string};
  room: Room | null;
  ending: Ending;
  emergency: ReactNode;
  onRejoin(): void;
}

export function CallEnded({
  booking,
  peer: {name},
  room,
  ending,
  emergency,
  onRejoin,
}: CallEndedProps) {
  const {t} = useTranslation();
  const navigation = useNavigation<ScreenProps<'Room'>['navigation']>();
  const now = useNow();
  const hasAnotherCall = Boolean(useContext(CallContext)?.current);
  const isTherapist = useUser().id === booking.therapistId;
  const {id: bookingId, patientId} = booking;
  // The phone may hear of a cancellation only after the call has ended some other way.
  const reason = booking.cancellation ? 'sessionCalledOff' : ending.reason;
  const missed = ['moved', 'roomClosed', 'sessionCalledOff'].includes(reason);
  const isOpen = !roomRefusal(booking, now);

  return (
    <Screen
      title={t('call.title')}
      footer={
        <>
          {isTherapist && (
            <Button
              icon={NotebookPen}
              label={t('call.ended.writeNote')}
              onPress={() =>
                navigation.replace('NoteEditor', {patientId, bookingId})
              }
            />
          )}
          <Button
            variant={isTherapist ? 'text' : 'primary'}
            label={t('common.done')}
            onPress={navigation.goBack}
          />
        </>
      }>
      {emergency}
      <View style={styles.middle}>
        {ending.reason === 'failed' && !booking.cancellation && (
          <Banner tone="danger" text={describeFailure(ending.failure)} />
        )}
        <EmptyState
          icon={PhoneOff}
          title={t(`call.ended.${reason}`, {name})}
          text={hasAnotherCall ? undefined : t('call.ended.text')}>
          {missed && (
            <Button
              variant="outline"
              label={t('call.ended.seeSession')}
              onPress={() => navigation.replace('SessionDetail', {bookingId})}
            />
          )}
          {isOpen && (
            <Button
              variant="outline"
              label={t('call.ended.rejoin')}
              onPress={onRejoin}
            />
          )}
        </EmptyState>
        {room && isOpen && !missed && reason !== 'movedElsewhere' && (
          <WaitBanner name={name} room={room} hasLeft />
        )}
      </View>
      {!isTherapist && <BookAgain after={booking} now={now} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {flexGrow: 1, justifyContent: 'center'},
});
