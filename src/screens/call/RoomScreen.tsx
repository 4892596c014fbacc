import {useFocusEffect} from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {otherParty, type Booking} from '../../../domain/booking/booking';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import type {CallSession} from '../../services/call/callSession';
import {useBooking} from '../../hooks/useBooking';
import {useUser} from '../../hooks/useUser';
import type {ScreenProps} from '../../types/routes';
import {useObservable} from '../../hooks/useObservable';
import {KeyGate} from '../sealing/keys/KeyGate';
import {EmergencySheet} from '../safety/sharing/EmergencySheet';
import {Call} from './Call';
import {CallEnded} from './CallEnded';
import {CallOpener} from './CallOpener';
import {EmergencyButton} from './EmergencyButton';
import {Lobby} from './Lobby';

interface CallViewProps {
  call: CallSession;
  booking: Booking;
  emergency: ReactNode;
  onStartOver(): void;
}

function CallView({call, booking, emergency, onStartOver}: CallViewProps) {
  const {isOver, ending, room: joined} = useObservable(call.state);
  // Deferred, so that the offer leaves before the call's screen is drawn.
  const room = useDeferredValue(joined);
  const peer = otherParty(booking, useUser().id);
  const shared = {booking, peer, emergency};

  useFocusEffect(useCallback(() => call.show(), [call]));
  useLayoutEffect(() => {
    if (isOver && !ending) {
      onStartOver();
    }
  }, [isOver, ending, onStartOver]);
  // A call outlives its screen, but the lobby does not.
  useEffect(
    () => () => {
      if (!call.state.get().room) {
        call.end();
      }
    },
    [call],
  );

  if (ending) {
    return (
      <CallEnded
        {...shared}
        room={joined}
        ending={ending}
        onRejoin={onStartOver}
      />
    );
  }
  return room ? (
    <Call {...shared} call={call} room={room} />
  ) : (
    <Lobby {...shared} call={call} />
  );
}

/** The emergency sheet is drawn here, so that it stays open when the call beneath it fails. */
function RoomView({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const [call, setCall] = useState<CallSession>();
  const [helping, setHelping] = useState(false);
  const emergency =
    useUser().id === booking.therapistId ? (
      <EmergencyButton pair={booking} onPress={() => setHelping(true)} />
    ) : null;

  return (
    <>
      {call ? (
        <CallView
          call={call}
          booking={booking}
          emergency={emergency}
          onStartOver={() => setCall(undefined)}
        />
      ) : (
        <KeyGate title={t('call.lobby.title')}>
          <CallOpener booking={booking} onOpen={setCall} />
        </KeyGate>
      )}
      <EmergencySheet
        pair={booking}
        visible={helping}
        onClose={() => setHelping(false)}
      />
    </>
  );
}

export function RoomScreen({route}: ScreenProps<'Room'>) {
  const {t} = useTranslation();
  const {bookingId} = route.params;
  // With no connection, the phone's copy still leads to the emergency details.
  const query = useBooking(bookingId);
  const booking = query.data;

  return booking ? (
    <RoomView booking={booking} />
  ) : (
    <Screen title={t('call.title')}>
      <Loaded query={query} />
    </Screen>
  );
}
