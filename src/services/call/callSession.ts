import type {Booking} from '../../../domain/booking/booking';
import {roomRefusal} from '../../../domain/call/room';
import {SECOND} from '../../../domain/core/time';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {LocalMedia} from './localMedia';
import type {Interruption} from './meetingState';
import {prepareStay, requestAdmission, type Stay} from './room';

const REVIEW_INTERVAL = 5 * SECOND;

export type Ending =
  | Interruption
  | {reason: 'hungUp' | 'moved' | 'roomClosed' | 'sessionCalledOff'};

export interface CallState {
  booking: Booking;
  /** Set from Join on. */
  stay: Stay | null;
  joining: boolean;
  /** Why the last Join failed. */
  failure?: unknown;
  inBackground: boolean;
  isOver: boolean;
  /** Absent when it was only put away, and its room can start afresh. */
  ending?: Ending;
}

/** Only a cancellation cuts a call under way, but nobody is left waiting in a room that the other can no longer enter. */
function reasonToEnd(booking: Booking, {state, admission}: Stay) {
  if (booking.cancellation) {
    return 'sessionCalledOff';
  }
  if (state.get().phase === 'connected') {
    return null;
  }
  if (booking.roomName !== admission.token.roomName) {
    return 'moved';
  }
  const refusal = roomRefusal(booking, Date.now() + admission.clockOffset);
  return refusal === 'roomNotOpenYet' ? null : refusal;
}

/** From the check before joining until hanging up, with one microphone and camera throughout. No screen owns it. */
export class CallSession {
  readonly state;
  readonly media: LocalMedia;
  private readonly services: Services;
  private readonly asking: Promise<void>;
  private readonly stops: (() => void)[];
  private prepared?: Stay;
  private screens = 0;

  constructor(services: Services, booking: Booking) {
    this.services = services;
    this.state = observable<CallState>({
      booking,
      stay: null,
      joining: false,
      inBackground: false,
      isOver: false,
    });
    this.media = new LocalMedia(services.callDevice);
    this.asking = this.media.open();
    this.stops = [
      services.callDevice.watchCameraSuspended(inBackground => {
        this.media.setSuspended(inBackground);
        this.update({inBackground});
        this.tellSight();
      }),
    ];
  }

  /** The room counts as in front until the returned function is called. */
  show(): () => void {
    this.screens += 1;
    this.tellSight();
    return () => {
      this.screens -= 1;
      this.tellSight();
    };
  }

  follow(booking: Booking): void {
    this.update({booking});
    this.review();
  }

  /** Gets the call ready, so that Join has only to send it. If this fails, Join tries again and says why. */
  prepare(): void {
    const {stay, joining} = this.state.get();
    if (!stay && !joining) {
      this.prepared?.leave();
      this.getReady().catch(() => {});
    }
  }

  /** `notice` is what the system shows while the app is in the background. */
  async join(notice: string): Promise<void> {
    if (!this.prepared?.canEnter()) {
      this.update({joining: true, failure: undefined});
      try {
        await this.getReady();
      } catch (failure) {
        return this.update({joining: false, failure});
      }
    }
    const stay = this.prepared;
    if (stay && this.isInLobby) {
      stay.enter(notice);
      this.update({stay, joining: false});
      const timer = setInterval(() => this.review(), REVIEW_INTERVAL);
      this.stops.push(() => clearInterval(timer));
      this.review();
    }
  }

  end(ending?: Ending): void {
    if (!this.state.get().isOver) {
      this.update({isOver: true, ending});
      this.stops.forEach(stop => stop());
      this.prepared?.leave();
      this.media.close();
    }
  }

  private get isInLobby(): boolean {
    const {stay, isOver} = this.state.get();
    return !stay && !isOver;
  }

  private update(change: Partial<CallState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private async getReady(): Promise<void> {
    const [admission] = await Promise.all([
      requestAdmission(this.services, this.state.get().booking),
      this.asking,
    ]);
    if (this.isInLobby) {
      this.prepared?.leave();
      this.prepared = prepareStay(this.services, {
        admission,
        media: this.media,
        onInterrupted: interruption => this.end(interruption),
      });
      this.tellSight();
    }
  }

  private tellSight(): void {
    this.prepared?.setInSight(
      this.screens > 0 && !this.state.get().inBackground,
    );
  }

  private review(): void {
    const {booking, stay} = this.state.get();
    const reason = stay && reasonToEnd(booking, stay);
    if (reason) {
      this.end({reason});
    }
  }
}
