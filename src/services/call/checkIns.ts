import {v4 as uuid} from 'uuid';
import {
  CHECK_IN_INTERVAL,
  type CheckIn,
  type Outlook,
} from '../../../domain/call/checkIn';
import {MINUTE, SECOND} from '../../../domain/core/time';
import type {Meeting} from './meeting';

const RETRY_WAIT = 5 * SECOND;
/** How long the last check-in of a visit is tried. */
const PARTING_PATIENCE = 5 * MINUTE;

interface CheckInOptions {
  meeting: Pick<Meeting, 'state'>;
  serverNow(): number;
  checkIn(report: CheckIn): Promise<Outlook | null>;
  onOutlook(outlook: Outlook | null): void;
}

/**
 * Reports one visit to the server: on arriving, each minute, when the call connects
 * or drops, when a wait is up, and on leaving. It returns the way to leave.
 */
export function keepCheckingIn({
  meeting,
  serverNow,
  checkIn,
  onOutlook,
}: CheckInOptions): () => void {
  const visitId = uuid();
  let connected = meeting.state.get().phase === 'connected';
  let connectedMs = 0;
  // The steady clock, which setting the phone's time does not move.
  let countedAt = performance.now();
  let leftAt = Infinity;
  let sent = 0;
  let timer: ReturnType<typeof setTimeout>;

  function sendAfter(wait: number) {
    clearTimeout(timer);
    timer = setTimeout(send, wait);
  }

  async function send() {
    const now = performance.now();
    connectedMs += connected ? now - countedAt : 0;
    countedAt = now;
    const present = leftAt === Infinity;
    connected = present && meeting.state.get().phase === 'connected';
    const turn = ++sent;
    if (present) {
      sendAfter(CHECK_IN_INTERVAL);
    }
    try {
      const outlook = await checkIn({
        visitId,
        // Above zero from the first moment, which tells the server that the call has begun.
        connectedMs: Math.max(Math.ceil(connectedMs), Number(connected)),
        present,
      });
      if (turn === sent) {
        onOutlook(outlook);
        const wait = (outlook?.stayUntil ?? Infinity) - serverNow();
        if (leftAt === Infinity && wait < CHECK_IN_INTERVAL) {
          sendAfter(Math.max(wait, 0) + SECOND);
        }
      }
    } catch {
      if (turn === sent && now < leftAt + PARTING_PATIENCE) {
        sendAfter(RETRY_WAIT);
      }
    }
  }

  send();
  const stopWatching = meeting.state.watch(({phase}) => {
    if (connected !== (phase === 'connected')) {
      send();
    }
  });

  return () => {
    stopWatching();
    send();
    clearTimeout(timer);
    connected = false;
    leftAt = performance.now();
  };
}
