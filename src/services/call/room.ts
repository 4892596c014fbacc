import {
  isFree,
  otherParty,
  type Booking,
} from '../../../domain/booking/booking';
import {checkInCall, type WaitAdvice} from '../../../domain/call/checkIn';
import {issueVideoTokenCall, type VideoToken} from '../../../domain/call/room';
import {MINUTE} from '../../../domain/core/time';
import {callServer, currentUserId} from '../core/backend';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {startCheckIns} from './checkIns';
import type {LocalMedia} from './localMedia';
import {PeerManager} from './peerManager';
import type {Interruption} from './roomState';
import {roomSignalling} from './signalling';
import {serverNow, setClockBy} from '../core/clock';

export const fetchVideoToken = (
  services: Services,
  bookingId: string,
): Promise<VideoToken> =>
  setClockBy(
    services,
    () => callServer(services.backend, issueVideoTokenCall, {bookingId}),
    token => token.issuedAt,
  );

/** An older token is fetched again, since the server may now refuse one. */
const isFresh = ({issuedAt}: VideoToken): boolean =>
  Math.abs(serverNow() - issuedAt) < MINUTE;

interface RoomOptions {
  booking: Booking;
  token: VideoToken;
  media: LocalMedia;
  onInterrupted(interruption: Interruption): void;
}

/** A session's room as this phone sees it. It can be joined and left once. */
export interface Room {
  token: VideoToken;
  isFree: boolean;
  state: PeerManager['state'];
  advice: ReturnType<typeof observable<WaitAdvice | null>>;
  canJoin(): boolean;
  join(notice: string): void;
  setVisible(visible: boolean): void;
  answerKnock(letIn: boolean): void;
  leave(): void;
}

/** Derives the key, makes the offer and gathers candidates. Nothing is sent until `join`. */
export function prepareRoom(
  services: Services,
  {booking, token, media, onInterrupted}: RoomOptions,
): Room {
  const {backend, callDevice} = services;
  const {iceServers, iceTransportPolicy} = token;
  const userId = currentUserId(backend);

  const peerManager = new PeerManager({
    signalling: roomSignalling(services, token, otherParty(booking, userId).id),
    media,
    connect: () =>
      callDevice.connect({
        iceServers,
        iceTransportPolicy,
        // Sound and picture look for one path together, which halves the candidates.
        bundlePolicy: 'max-bundle',
      }),
    onInterrupted,
  });
  const advice = observable<WaitAdvice | null>(null);
  const stops: (() => void)[] = [];
  let visible = false;
  let joined = false;
  let stopCheckIns: (() => void) | undefined;

  /** Time counts only while the other person could reach this one. */
  function updateCheckIns() {
    const reachable = visible || peerManager.state.get().phase === 'connected';
    if (joined && reachable) {
      stopCheckIns ??= startCheckIns({
        peerManager,
        checkIn: report =>
          callServer(backend, checkInCall, {bookingId: booking.id, ...report}),
        onAdvice: advice.set,
      });
    } else {
      stopCheckIns?.();
      stopCheckIns = undefined;
    }
  }

  return {
    token,
    isFree: isFree(booking),
    state: peerManager.state,
    advice,
    canJoin: () => isFresh(token) && !peerManager.isOver,
    join(notice) {
      joined = true;
      peerManager.join();
      stops.push(
        peerManager.state.watch(updateCheckIns),
        callDevice.enterCallMode(notice),
      );
    },
    setVisible(isVisible) {
      visible = isVisible;
      peerManager.setVisible(isVisible);
      updateCheckIns();
    },
    answerKnock: letIn => peerManager.answerKnock(letIn),
    leave() {
      joined = false;
      peerManager.leave();
      // The final check-in brings new advice.
      advice.set(null);
      updateCheckIns();
      stops.splice(0).forEach(stop => stop());
    },
  };
}
