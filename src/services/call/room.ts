import {otherParty, type Booking} from '../../../domain/booking/booking';
import {checkInCall, type Outlook} from '../../../domain/call/checkIn';
import {issueVideoTokenCall, type VideoToken} from '../../../domain/call/room';
import {MINUTE} from '../../../domain/core/time';
import {callServer, currentUserId} from '../core/backend';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {keepCheckingIn} from './checkIns';
import type {LocalMedia} from './localMedia';
import {Meeting} from './meeting';
import type {Interruption} from './meetingState';
import {roomSignalling} from './signalling';

/** The server's leave to enter a session's room. */
export interface Admission {
  booking: Booking;
  token: VideoToken;
  /** Added to this device's clock, it gives the server's. */
  clockOffset: number;
}

export async function requestAdmission(
  {backend}: Services,
  booking: Booking,
): Promise<Admission> {
  const token = await callServer(backend, issueVideoTokenCall, {
    bookingId: booking.id,
  });
  return {booking, token, clockOffset: token.issuedAt - Date.now()};
}

/** An older one is asked for again, since the server may now refuse it. */
const isFresh = ({token, clockOffset}: Admission): boolean =>
  Math.abs(Date.now() + clockOffset - token.issuedAt) < MINUTE;

interface StayOptions {
  admission: Admission;
  media: LocalMedia;
  onInterrupted(interruption: Interruption): void;
}

export interface Stay {
  admission: Admission;
  state: Meeting['state'];
  outlook: ReturnType<typeof observable<Outlook | null>>;
  canEnter(): boolean;
  enter(notice: string): void;
  setInSight(inSight: boolean): void;
  answerKnock(letIn: boolean): void;
  leave(): void;
}

/** Does all that joining needs and that the other person cannot notice: the key, the offer and its addresses. */
export function prepareStay(
  services: Services,
  {admission, media, onInterrupted}: StayOptions,
): Stay {
  const {backend, callDevice} = services;
  const {booking, token, clockOffset} = admission;
  const {iceServers, iceTransportPolicy} = token;
  const userId = currentUserId(backend);

  const meeting = new Meeting({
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
  const outlook = observable<Outlook | null>(null);
  const stops: (() => void)[] = [];
  let inSight = false;
  let entered = false;
  let endVisit: (() => void) | undefined;

  /** Time counts only while the other person could reach this one. */
  function reviewVisit() {
    const reachable = inSight || meeting.state.get().phase === 'connected';
    if (entered && reachable) {
      endVisit ??= keepCheckingIn({
        meeting,
        serverNow: () => Date.now() + clockOffset,
        checkIn: report =>
          callServer(backend, checkInCall, {bookingId: booking.id, ...report}),
        onOutlook: outlook.set,
      });
    } else {
      endVisit?.();
      endVisit = undefined;
    }
  }

  return {
    admission,
    state: meeting.state,
    outlook,
    canEnter: () => isFresh(admission) && !meeting.isOver,
    enter(notice) {
      entered = true;
      meeting.enter();
      stops.push(
        meeting.state.watch(reviewVisit),
        callDevice.enterCallMode(notice),
      );
    },
    setInSight(seen) {
      inSight = seen;
      meeting.setInSight(seen);
      reviewVisit();
    },
    answerKnock: letIn => meeting.answerKnock(letIn),
    leave() {
      entered = false;
      meeting.leave();
      // The last check-in brings the one that holds from now on.
      outlook.set(null);
      reviewVisit();
      stops.splice(0).forEach(stop => stop());
    },
  };
}
