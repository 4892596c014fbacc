import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {otherParty, type Booking} from '../../../domain/booking/booking';
import {Loaded} from '../../components/Loaded';
import {Screen} from '../../components/Screen';
import type {Admission} from '../../services/call/room';
import {useBookingQuery} from '../../store/sessions';
import {useUser} from '../../store/store';
import type {ScreenProps} from '../../types/routes';
import {KeyGate} from '../keys/KeyGate';
import {Call} from './Call';
import {CallEnded, type Ending} from './CallEnded';
import {Lobby} from './Lobby';
import {useLocalMedia} from './useLocalMedia';

interface VisitProps {
  booking: Booking;
  onEnd(ending: Ending): void;
}

/** From the check before joining until hanging up, with one microphone and camera throughout. */
function Visit({booking, onEnd}: VisitProps) {
  const media = useLocalMedia();
  const peer = otherParty(booking, useUser().id);
  const [admission, setAdmission] = useState<Admission>();
  const shared = {booking, media, peer};

  return admission ? (
    <Call {...shared} admission={admission} onEnd={onEnd} />
  ) : (
    <Lobby {...shared} onAdmitted={setAdmission} />
  );
}

export function RoomScreen({route}: ScreenProps<'Room'>) {
  const {t} = useTranslation();
  const query = useBookingQuery(route.params.bookingId);
  const [ending, setEnding] = useState<Ending>();
  const booking = query.data;

  if (!booking) {
    return (
      <Screen title={t('call.title')}>
        <Loaded query={query}>{() => null}</Loaded>
      </Screen>
    );
  }
  if (ending) {
    return (
      <CallEnded
        booking={booking}
        ending={ending}
        onRejoin={() => setEnding(undefined)}
      />
    );
  }
  return (
    <KeyGate title={t('call.lobby.title')}>
      <Visit booking={booking} onEnd={setEnding} />
    </KeyGate>
  );
}
