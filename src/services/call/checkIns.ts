import {SECOND} from '../../../domain/time';
import type {Meeting} from './meeting';

const TICK = SECOND;
const RETRY_WAIT = 5 * SECOND;

interface CheckInOptions {
  meeting: Pick<Meeting, 'state'>;
  startAt: number;
  serverNow(): number;
  checkIn(connected: boolean): Promise<unknown>;
}

/**
 * Tells the server that the room is open once the session has started, and each
 * time the call connects. Money follows from it, so it is sent until it arrives.
 */
export function keepCheckingIn({
  meeting,
  startAt,
  serverNow,
  checkIn,
}: CheckInOptions): () => void {
  let started = false;
  let connected = false;
  let stopped = false;

  const deliver = (reportsConnection: boolean) => {
    if (!stopped) {
      checkIn(reportsConnection).catch(() =>
        setTimeout(() => deliver(reportsConnection), RETRY_WAIT),
      );
    }
  };

  const review = () => {
    const wasConnected = connected;
    const hadStarted = started;
    connected = meeting.state.get().phase === 'connected';
    started = serverNow() >= startAt;
    if ((connected && !wasConnected) || (started && !hadStarted)) {
      deliver(connected);
    }
  };

  // A tick, because one long timer falls behind while a phone sleeps.
  const timer = setInterval(review, TICK);
  const stopWatching = meeting.state.watch(review);

  return () => {
    stopped = true;
    clearInterval(timer);
    stopWatching();
  };
}
