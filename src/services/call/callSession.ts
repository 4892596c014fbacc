import {sessionEndOf, type Booking} from '../../../domain/booking/booking';
import {roomRefusal} from '../../../domain/call/room';
import {SECOND} from '../../../domain/core/time';
import {observable} from '../core/observable';
import type {Services} from '../core/services';
import {LocalMedia} from './localMedia';
import type {Interruption} from './roomState';
import {prepareRoom, fetchVideoToken, type Room} from './room';
import {serverNow} from '../core/clock';

const END_CHECK_INTERVAL = 5 * SECOND;

export type Ending =
  | Interruption
  | {reason: 'hungUp' | 'moved' | 'roomClosed' | 'sessionCalledOff'};

interface CallState {
  booking: Booking;
  /** Set from Join on. */
  room: Room | null;
  joining: boolean;
  /** Why the last Join failed. */
  failure?: unknown;
  inBackground: boolean;
  isOver: boolean;
  /** Absent when there is nothing to explain, as after a lock. The screen then returns to the lobby. */
  ending?: Ending;
}

/** A connected call ends only if its session is cancelled or cut short. Otherwise it ends once the other person can no longer join. */
function reasonToEnd(booking: Booking, roomName: string, isConnected: boolean) {
  const now = serverNow();
  if (booking.cancellation) {
    return 'sessionCalledOff';
  }
  const isCutShort =
    booking.status !== 'confirmed' && now < sessionEndOf(booking);
  if (isConnected && !isCutShort) {
    return null;
  }
  if (booking.roomName !== roomName) {
    return 'moved';
  }
  const refusal = roomRefusal(booking, now);
  return refusal === 'roomNotOpenYet' ? null : refusal;
}

/** One call, from the lobby until hanging up, with one microphone and camera throughout. No screen owns it. */
export class CallSession {
  readonly state;
  readonly media: LocalMedia;
  private readonly services: Services;
  private readonly firstRoomName: string;
  private readonly asking: Promise<void>;
  private readonly stops: (() => void)[];
  private prepared?: Room;
  private visibleScreens = 0;

  constructor(services: Services, booking: Booking) {
    this.services = services;
    this.firstRoomName = booking.roomName;
    this.state = observable<CallState>({
      booking,
      room: null,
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
        this.updateVisibility();
      }),
    ];
  }

  /** The room counts as in front until the returned function is called. */
  show(): () => void {
    this.visibleScreens += 1;
    this.updateVisibility();
    return () => {
      this.visibleScreens -= 1;
      this.updateVisibility();
    };
  }

  setBooking(booking: Booking): void {
    this.update({booking});
    this.endIfOver();
  }

  /** Gets the call ready, so that Join has only to send it. If this fails, Join tries again and says why. */
  prepare(): void {
    const {room, joining} = this.state.get();
    if (!room && !joining) {
      this.prepared?.leave();
      this.getReady().catch(() => {});
    }
  }

  /** `notice` is what the system shows while the app is in the background. */
  async join(notice: string): Promise<void> {
    if (!this.prepared?.canJoin()) {
      this.update({joining: true, failure: undefined});
      try {
        await this.getReady();
      } catch (failure) {
        return this.update({joining: false, failure});
      }
    }
    const room = this.prepared;
    if (room && this.isInLobby) {
      room.join(notice);
      this.update({room, joining: false});
      const timer = setInterval(() => this.endIfOver(), END_CHECK_INTERVAL);
      this.stops.push(() => clearInterval(timer));
      this.endIfOver();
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
    const {room, isOver} = this.state.get();
    return !room && !isOver;
  }

  private update(change: Partial<CallState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private async getReady(): Promise<void> {
    const {booking} = this.state.get();
    const [token] = await Promise.all([
      fetchVideoToken(this.services, booking.id),
      this.asking,
    ]);
    if (this.isInLobby) {
      this.prepared?.leave();
      this.prepared = prepareRoom(this.services, {
        booking,
        token,
        media: this.media,
        onInterrupted: interruption => this.end(interruption),
      });
      this.updateVisibility();
    }
  }

  private updateVisibility(): void {
    this.prepared?.setVisible(
      this.visibleScreens > 0 && !this.state.get().inBackground,
    );
  }

  private endIfOver(): void {
    const {booking, room} = this.state.get();
    const reason = reasonToEnd(
      booking,
      room?.token.roomName ?? this.firstRoomName,
      room?.state.get().phase === 'connected',
    );
    if (reason) {
      this.end({reason});
    }
  }
}
