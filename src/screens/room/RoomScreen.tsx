import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {otherParty, type Booking} from '../../../domain/booking/booking';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import {useBookingQuery} from '../../store/sessions';
import {useUser} from '../../store/store';
import type {ScreenProps} from '../../types/routes';
import {useListed} from '../../utils/useListed';
import {KeyGate} from '../keys/KeyGate';
import {EmergencySheet} from '../sharing/EmergencySheet';
import {Call} from './Call';
import {CallEnded, type Ending} from './CallEnded';
import {EmergencyButton} from './EmergencyButton';
import {Lobby} from './Lobby';
import {useLocalMedia} from './useLocalMedia';
import {useStay} from './useStay';

interface VisitProps {
  booking: Booking;
  emergency: ReactNode;
  onEnd(ending: Ending): void;
}

/** From the check before joining until hanging up, with one microphone and camera throughout. */
function Visit({booking, emergency, onEnd}: VisitProps) {
  const media = useLocalMedia();
  const peer = otherParty(booking, useUser().id);
  const {stay, join, request} = useStay(booking, media, onEnd);
  const shared = {booking, media, peer, emergency};

  return stay ? (
    <Call {...shared} stay={stay} onEnd={onEnd} />
  ) : (
    <Lobby {...shared} request={request} onJoin={join} />
  );
}

/** The emergency sheet is drawn here, so that it stays open when the call beneath it fails. */
function Room({booking}: {booking: Booking}) {
  const {t} = useTranslation();
  const [ending, setEnding] = useState<Ending>();
  const [helping, setHelping] = useState(false);
  const emergency =
    useUser().id === booking.therapistId ? (
      <EmergencyButton pair={booking} onPress={() => setHelping(true)} />
    ) : null;

  return (
    <>
      {ending ? (
        <CallEnded
          booking={booking}
          ending={ending}
          emergency={emergency}
          onRejoin={() => setEnding(undefined)}
        />
      ) : (
        <KeyGate title={t('call.lobby.title')}>
          <Visit booking={booking} emergency={emergency} onEnd={setEnding} />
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
  const query = useBookingQuery(bookingId);
  // After a start with no connection, the first screen's copy still leads to the emergency details.
  const listed = useListed(
    'homeSessions',
    (found: Booking[]) => found,
    bookingId,
  );
  const booking = query.data ?? listed;

  return booking ? (
    <Room booking={booking} />
  ) : (
    <Screen title={t('call.title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
