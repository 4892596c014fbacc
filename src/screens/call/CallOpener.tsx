import {useIsFocused, useNavigation} from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Video from 'lucide-react-native/icons/video';
import {useContext, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {otherParty, type Booking} from '../../../domain/booking/booking';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {CallContext} from '../../context/CallContext';
import type {CallSession} from '../../services/call/callSession';
import {useUser} from '../../hooks/useUser';
import {useLocked} from '../../hooks/useLocked';

interface CallOpenerProps {
  booking: Booking;
  onOpen(call: CallSession): void;
}

/** Opens a session's call once its room is in front. If the phone has joined another, it asks first. */
export function CallOpener({booking, onOpen}: CallOpenerProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const calls = useContext(CallContext);
  const {id: userId} = useUser();
  const locked = useLocked();
  const inFront = useIsFocused() && !locked;
  const held = calls?.current?.state.get();
  const other = held?.room && held.booking.id !== booking.id && held.booking;

  useLayoutEffect(() => {
    if (calls && inFront && !other) {
      onOpen(calls.open(booking));
    }
  }, [calls, inFront, other, booking, onOpen]);

  if (!other) {
    return <Screen title={t('call.lobby.title')} children={null} />;
  }
  return (
    <Screen
      title={t('call.lobby.title')}
      footer={
        <>
          <Button
            icon={PhoneOff}
            label={t('call.busy.hangUp')}
            onPress={() => calls?.current?.end({reason: 'hungUp'})}
          />
          <Button
            variant="text"
            label={t('call.leave.stay')}
            onPress={() =>
              navigation.navigate('Room', {bookingId: other.id}, {pop: true})
            }
          />
        </>
      }>
      <View style={styles.middle}>
        <EmptyState
          icon={Video}
          title={t('call.busy.title', {name: otherParty(other, userId).name})}
          text={t('call.busy.text', {name: otherParty(booking, userId).name})}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: {flexGrow: 1, justifyContent: 'center'},
});
