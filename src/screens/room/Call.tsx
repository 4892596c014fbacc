import {usePreventRemove} from '@react-navigation/native';
import {useEffect, useState, useSyncExternalStore, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../../domain/booking/booking';
import {roomRefusal} from '../../../domain/call/room';
import {SECOND} from '../../../domain/time';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Screen} from '../../components/Screen';
import type {LocalMedia} from '../../services/call/localMedia';
import type {Stay} from '../../services/call/room';
import {stayActive} from '../../utils/idleness';
import {useNow} from '../../utils/useNow';
import {KeyChangeNotice} from '../keys/KeyChangeNotice';
import type {Ending} from './CallEnded';
import {CallNotices} from './CallNotices';
import {Controls} from './Controls';
import {SessionClock} from './SessionClock';
import {Stage} from './Stage';

interface CallProps {
  booking: Booking;
  peer: {id: string; name: string};
  media: LocalMedia;
  stay: Stay;
  /** A therapist's way to the patient's emergency details. */
  emergency: ReactNode;
  onEnd(ending: Ending): void;
}

/** Nothing cuts a call under way, but nobody is left waiting in a room that the other can no longer enter. */
function reasonToStopWaiting(
  {state, admission}: Stay,
  booking: Booking,
  now: number,
) {
  const {phase} = state.get();
  if (phase !== 'waiting' && phase !== 'left') {
    return null;
  }
  if (booking.roomName !== admission.token.roomName) {
    return 'moved';
  }
  const refusal = roomRefusal(booking, now);
  return refusal === 'roomClosed' || refusal === 'sessionCalledOff'
    ? refusal
    : null;
}

export function Call({
  booking,
  peer,
  media,
  stay,
  emergency,
  onEnd,
}: CallProps) {
  const {t} = useTranslation();
  const now = useNow(5 * SECOND) + stay.admission.clockOffset;
  const [leaving, setLeaving] = useState(false);
  const {name} = peer;
  const hangUp = () => onEnd({reason: 'hungUp'});

  const reason = useSyncExternalStore(stay.state.watch, () =>
    reasonToStopWaiting(stay, booking, now),
  );
  useEffect(() => {
    if (reason) {
      onEnd({reason});
    }
  }, [reason, onEnd]);

  useEffect(stayActive, []);
  usePreventRemove(true, () => setLeaving(true));

  return (
    <Screen
      title={name}
      scroll={false}
      footer={<Controls media={media} onHangUp={hangUp} />}>
      <Stage
        name={name}
        stay={stay}
        media={media}
        facts={
          <>
            <SessionClock startAt={booking.startAt} now={now} />
            {emergency}
          </>
        }
        notices={
          <>
            <KeyChangeNotice peer={peer} />
            <CallNotices name={name} stay={stay} media={media} />
          </>
        }
      />
      <ConfirmSheet
        visible={leaving}
        title={t('call.leave.title')}
        text={t('call.leave.text')}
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
