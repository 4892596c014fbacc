import {v4 as uuid} from 'uuid';
import {
  CHECK_IN_INTERVAL,
  type CheckIn,
  type WaitAdvice,
} from '../../../domain/call/checkIn';
import {MINUTE, SECOND} from '../../../domain/core/time';
import type {PeerManager} from './peerManager';
import {serverNow} from '../core/clock';

const RETRY_WAIT = 5 * SECOND;
/** How long the last check-in of a visit is tried. */
const FINAL_RETRY_WINDOW = 5 * MINUTE;

interface CheckInOptions {
  peerManager: Pick<PeerManager, 'state'>;
  checkIn(report: CheckIn): Promise<WaitAdvice | null>;
  onAdvice(advice: WaitAdvice | null): void;
}

/**
 * Reports one visit to the server: on arriving, each minute, when the call connects
 * or drops, when a wait is up, and on leaving. Call the returned function on leaving.
 */
export function startCheckIns({
  peerManager,
  checkIn,
  onAdvice,
}: CheckInOptions): () => void {
  const visitId = uuid();
  let connected = peerManager.state.get().phase === 'connected';
  let connectedMs = 0;
  // A monotonic clock, which setting the phone's time does not move.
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
    connected = present && peerManager.state.get().phase === 'connected';
    const turn = ++sent;
    if (present) {
      sendAfter(CHECK_IN_INTERVAL);
    }
    try {
      const advice = await checkIn({
        visitId,
        // Above zero from the first moment, which tells the server that the call has begun.
        connectedMs: Math.max(Math.ceil(connectedMs), Number(connected)),
        present,
      });
      if (turn === sent) {
        onAdvice(advice);
        const wait = (advice?.stayUntil ?? Infinity) - serverNow();
        if (leftAt === Infinity && wait < CHECK_IN_INTERVAL) {
          sendAfter(Math.max(wait, 0) + SECOND);
        }
      }
    } catch {
      if (turn === sent && now < leftAt + FINAL_RETRY_WINDOW) {
        sendAfter(RETRY_WAIT);
      }
    }
  }

  send();
  const stopWatching = peerManager.state.watch(({phase}) => {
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
