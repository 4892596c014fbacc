import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {SECOND} from '../../../domain/core/time';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Screen} from '../../components/Screen';
import type {CallSession} from '../../services/call/callSession';
import type {Room} from '../../services/call/room';
import {useNow} from '../../hooks/useNow';
import {KeyChangeNotice} from '../sealing/keys/KeyChangeNotice';
import {CallNotices} from './CallNotices';
import {Controls} from './Controls';
import {SessionClock} from './SessionClock';
import {Stage} from './Stage';

interface CallProps {
  booking: Booking;
  peer: {id: string; name: string};
  call: CallSession;
  room: Room;
  /** A therapist's way to the patient's emergency details. */
  emergency: ReactNode;
}

export function Call({booking, peer, call, room, emergency}: CallProps) {
  const {t} = useTranslation();
  const now = useNow(5 * SECOND);
  const [leaving, setLeaving] = useState(false);
  const {name} = peer;
  const {media} = call;
  const hangUp = () => call.end({reason: 'hungUp'});

  usePreventRemove(useIsFocused(), () => setLeaving(true));

  return (
    <Screen
      title={name}
      scroll={false}
      footer={<Controls media={media} onHangUp={hangUp} />}>
      <Stage
        name={name}
        room={room}
        media={media}
        facts={
          <>
            <SessionClock session={booking} now={now} />
            {emergency}
          </>
        }
        notices={
          <>
            <KeyChangeNotice peer={peer} />
            <CallNotices name={name} room={room} media={media} />
          </>
        }
      />
      <ConfirmSheet
        visible={leaving}
        title={t('call.leave.title')}
        text={t('call.leave.text', {name})}
        confirm={{
          variant: 'danger',
          label: t('call.leave.confirm'),
          onPress: hangUp,
        }}
        closeLabel={t('call.leave.stay')}
        onClose={() => setLeaving(false)}
      />
    </Screen>
  );
}
