import {useIsFocused, usePreventRemove} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import type {Booking} from '../../../domain/booking/booking';
import {SECOND} from '../../../domain/core/time';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {CrisisButton} from '../../components/CrisisButton';
import {Screen} from '../../components/Screen';
import type {CallSession} from '../../services/call/callSession';
import type {Room} from '../../services/call/room';
import {useNow} from '../../hooks/useNow';
import {KeyChangeNotice} from '../sealing/keys/KeyChangeNotice';
import {CallNotices} from './CallNotices';
import {Controls} from './Controls';
import {ImHere} from './ImHere';
import {SessionClock} from './SessionClock';
import {Stage} from './Stage';
import {Panel, type PanelName} from './panel/Panel';

/** With less height than this above the keyboard, writing needs nearly all of it. */
const ROOM_FOR_BOTH = 540;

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
  const [panel, setPanel] = useState<PanelName>();
  const height =
    useWindowDimensions().height -
    useKeyboardState(keyboard => keyboard.height);
  const besidePanel = height < ROOM_FOR_BOTH ? 'strip' : 'part';
  const size = panel ? besidePanel : 'full';
  const {name} = peer;
  const {media} = call;
  const hangUp = () => call.end({reason: 'hungUp'});

  usePreventRemove(useIsFocused(), () =>
    panel ? setPanel(undefined) : setLeaving(true),
  );

  return (
    <Screen title={name} collapsed={!!panel} scroll={false}>
      <Stage
        name={name}
        room={room}
        media={media}
        size={size}
        facts={
          <>
            {size === 'strip' ? (
              <Controls media={media} onHangUp={hangUp} few />
            ) : (
              <SessionClock session={booking} now={now} name={panel && name} />
            )}
            {size !== 'strip' && emergency}
            {panel && <CrisisButton />}
          </>
        }
        controls={
          size !== 'strip' && <Controls media={media} onHangUp={hangUp} />
        }>
        {size !== 'strip' && (
          <>
            <ImHere booking={booking} room={room} />
            <KeyChangeNotice peer={peer} />
            <CallNotices name={name} room={room} media={media} />
          </>
        )}
      </Stage>
      <Panel booking={booking} open={panel} onChange={setPanel} />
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
