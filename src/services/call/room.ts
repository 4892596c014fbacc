import {otherParty, type Booking} from '../../../domain/booking/booking';
import {checkInCall, type Outlook} from '../../../domain/call/checkIn';
import {issueVideoTokenCall, type VideoToken} from '../../../domain/call/room';
import {MINUTE} from '../../../domain/time';
import {callServer, currentUserId} from '../backend';
import {observable} from '../observable';
import type {Services} from '../services';
import {keepCheckingIn} from './checkIns';
import type {LocalMedia} from './localMedia';
import {Meeting, type Interruption} from './meeting';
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
  /** What the system shows while the call goes on out of sight. */
  notice: string;
  onInterrupted(interruption: Interruption): void;
}

export interface Stay {
  admission: Admission;
  state: Meeting['state'];
  outlook: ReturnType<typeof observable<Outlook | null>>;
  canEnter(): boolean;
  /** Entering again does nothing. */
  enter(): void;
  leave(): void;
}

/** Does all that joining needs and that the other person cannot notice: the key, the offer and its addresses. */
export function prepareStay(
  services: Services,
  {admission, media, notice, onInterrupted}: StayOptions,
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
        // react-native-webrtc writes to each entry, and the store has frozen these.
        iceServers: iceServers.map(server => ({...server})),
        iceTransportPolicy,
        // Sound and picture look for one path together, which halves the candidates.
        bundlePolicy: 'max-bundle',
      }),
    onInterrupted,
  });
  const outlook = observable<Outlook | null>(null);
  const stops: (() => void)[] = [];
  let atTheDoor = true;

  return {
    admission,
    state: meeting.state,
    outlook,
    canEnter: () => isFresh(admission) && !meeting.isOver,
    enter() {
      if (atTheDoor) {
        atTheDoor = false;
        meeting.enter();
        stops.push(
          keepCheckingIn({
            meeting,
            serverNow: () => Date.now() + clockOffset,
            checkIn: report =>
              callServer(backend, checkInCall, {
                bookingId: booking.id,
                ...report,
              }),
            onOutlook: outlook.set,
          }),
          callDevice.enterCallMode(notice),
        );
      }
    },
    leave() {
      atTheDoor = false;
      meeting.leave();
      stops.splice(0).forEach(stop => stop());
    },
  };
}
