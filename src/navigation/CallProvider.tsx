import {useCallback, useEffect, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Booking} from '../../domain/booking/booking';
import {Refusal} from '../../domain/refusal';
import {CallContext} from '../context/CallContext';
import {useServices} from '../context/ServicesContext';
import {CallSession} from '../services/call/callSession';
import type {Room} from '../services/call/room';
import {observable} from '../services/core/observable';
import {useBookingQuery} from '../store/booking';
import {useKeys} from '../hooks/useKeys';
import {useOnline} from '../hooks/useOnline';
import {useSuspended} from '../hooks/useSuspended';
import {stayActive} from '../utils/idleness';
import {useLocked} from '../hooks/useLocked';
import {useObservable} from '../hooks/useObservable';

/** The call bar cannot be seen from another app, so a notification says that someone waits. */
function KnockNotification({room}: {room: Room}) {
  const {t} = useTranslation();
  const {callDevice} = useServices();
  const {phase} = useObservable(room.state);

  useEffect(() => {
    if (phase === 'knocking') {
      return callDevice.ring(t('call.awaited'));
    }
  }, [callDevice, phase, t]);

  return null;
}

/** Keeps a call in step with its booking, whichever screen is in front. */
function CallSync({call}: {call: CallSession}) {
  const online = useOnline();
  const {booking, room, inBackground} = useObservable(call.state);
  const latest = useBookingQuery(booking.id).currentData;

  useEffect(() => {
    if (latest) {
      call.setBooking(latest);
    }
  }, [call, latest]);
  useEffect(() => {
    if (online) {
      call.prepare();
    }
  }, [call, booking, online]);
  useEffect(() => (room ? stayActive() : undefined), [room]);

  return room && inBackground ? <KnockNotification room={room} /> : null;
}

/** Owns the phone's one call. It ends when the app locks, when the key goes, and when this unmounts, as at sign-out. */
export function CallProvider({children}: {children: ReactNode}) {
  const services = useServices();
  const hasKey = useKeys().status === 'ready';
  const locked = useLocked();
  const suspended = useSuspended();
  const [slot] = useState(() => observable<CallSession | null>(null));
  const current = useObservable(slot);

  useEffect(() => {
    if (hasKey && !locked) {
      return () => slot.get()?.end();
    }
  }, [slot, hasKey, locked]);
  // A suspension cancels no session whose time is up, though its call may be running over.
  useEffect(() => {
    if (suspended) {
      current?.end({reason: 'failed', failure: new Refusal('suspended')});
    }
  }, [current, suspended]);

  const open = useCallback(
    (booking: Booking) => {
      const held = slot.get();
      if (held?.state.get().booking.id === booking.id) {
        return held;
      }
      held?.end();
      const call = new CallSession(services, booking);
      call.state.watch(({isOver}) => {
        if (isOver && slot.get() === call) {
          slot.set(null);
        }
      });
      slot.set(call);
      return call;
    },
    [services, slot],
  );
  const calls = useMemo(() => ({current, open}), [current, open]);

  return (
    <CallContext value={calls}>
      {children}
      {current && <CallSync call={current} />}
    </CallContext>
  );
}
