import {v4 as uuid} from 'uuid';
import type {Negotiation, Presence, Signal} from '../../../domain/call/signal';
import {observable} from '../observable';
import {isArrival} from './arrival';
import type {Connection, Track} from './device';
import {Link, type Outgoing} from './link';
import type {LocalMedia} from './localMedia';
import {watchQuality} from './meters';

export interface SignalListener {
  /** From now on signals can be sent. It is called again when the key that seals them changes. */
  onReady(): void;
  onSignal(signal: Signal, sender: 'self' | 'other'): void;
  onFailure(failure: unknown): void;
}

export interface Signalling {
  /** Signals arrive in the order that they are sent. */
  send(signal: Signal): Promise<unknown>;
  /** Passes on only what follows the last arrival sent from here. */
  listen(listener: SignalListener): () => void;
}

export interface MeetingState {
  phase: 'waiting' | 'connecting' | 'connected' | 'reconnecting' | 'left';
  other: Presence | null;
  video: Track | null;
  poor: boolean;
}

/** Why a call ended without this person hanging up. */
export type Interruption =
  {reason: 'movedElsewhere'} | {reason: 'failed'; failure: unknown};

interface MeetingOptions {
  signalling: Signalling;
  media: LocalMedia;
  connect(): Connection;
  onInterrupted(interruption: Interruption): void;
}

const ALONE = {other: null, video: null, poor: false};

const WAITING: MeetingState = {phase: 'waiting', ...ALONE};

/**
 * One person's stay in a room. It keeps a link to the other's latest visit.
 * Whoever arrives brings an offer, and whoever was there answers it. The offer
 * is made at once, but nothing leaves the phone until `enter`.
 */
export class Meeting {
  readonly state = observable(WAITING);
  private readonly options: MeetingOptions;
  private readonly stops: (() => void)[];
  private readonly pastVisits = new Set<string>();
  private visit = uuid();
  /** Until there is a peer, it holds the offer that this visit arrived with. */
  private link: Link | null = null;
  private peer: {visit: string; stopMeter(): void} | null = null;
  private toldPresence = '';
  /** What `enter` will send. Null once it has. */
  private held: Negotiation[] | null = [];
  private interruption?: Interruption;
  private hasLeft = false;

  constructor(options: MeetingOptions) {
    this.options = options;
    this.stops = [
      options.media.state.watch(() => this.shareMedia()),
      options.signalling.listen({
        onReady: () => this.arrive(),
        onSignal: (signal, sender) => this.receive(signal, sender),
        onFailure: failure => this.onSignallingFailure(failure),
      }),
    ];
  }

  get isOver(): boolean {
    return this.hasLeft;
  }

  enter(): void {
    const held = this.held ?? [];
    this.held = null;
    if (this.interruption) {
      this.options.onInterrupted(this.interruption);
    }
    held.forEach(message => this.negotiate(message));
  }

  leave(): void {
    if (!this.hasLeft) {
      this.hasLeft = true;
      this.stops.forEach(stop => stop());
      if (!this.held) {
        this.send({type: 'goodbye'});
      }
      this.dropLink();
    }
  }

  private update(change: Partial<MeetingState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private arrive(): void {
    if (!this.hasLeft && this.state.get().phase !== 'connected') {
      this.pastVisits.add(this.visit);
      this.visit = uuid();
      this.update(WAITING);
      this.openLink({offers: true});
    }
  }

  private receive(signal: Signal, sender: 'self' | 'other'): void {
    const {from, to, body} = signal;
    if (this.hasLeft || from === this.visit || this.pastVisits.has(from)) {
      return;
    }
    if (sender === 'self') {
      if (isArrival(signal)) {
        this.interrupt({reason: 'movedElsewhere'});
      }
      return;
    }

    if (isArrival(signal)) {
      this.meet(from, this.openLink({offers: false}));
    } else if (to === this.visit && this.link && !this.peer) {
      this.meet(from, this.link);
    }
    if (from === this.peer?.visit && (to === null || to === this.visit)) {
      this.hear(body);
    }
  }

  private hear(body: Signal['body']): void {
    if (body.type === 'goodbye') {
      this.dropLink();
      this.update({phase: 'left', ...ALONE});
    } else if (body.type === 'presence') {
      this.update({other: body.presence});
      this.link?.setOutgoing(this.outgoing());
    } else {
      this.link?.receive(body);
    }
  }

  private openLink({offers}: {offers: boolean}): Link {
    this.dropLink();
    const link: Link = new Link({
      connection: this.options.connect(),
      offers,
      outgoing: this.outgoing(),
      send: message => this.negotiate(message),
      onConnected: connected => {
        if (connected) {
          this.update({phase: 'connected', video: link.incoming('video')});
        } else if (this.state.get().phase === 'connected') {
          this.update({phase: 'reconnecting'});
        }
      },
      onFailure: failure => this.interrupt({reason: 'failed', failure}),
    });
    this.link = link;
    return link;
  }

  private meet(visit: string, link: Link): void {
    const stopMeter = watchQuality(link, poor => this.update({poor}));
    this.peer = {visit, stopMeter};
    this.update({phase: 'connecting', ...ALONE});
  }

  private dropLink(): void {
    if (this.peer) {
      this.pastVisits.add(this.peer.visit);
      this.peer.stopMeter();
    }
    this.link?.close();
    this.link = null;
    this.peer = null;
    this.toldPresence = '';
    this.held &&= [];
  }

  private presence(): Presence {
    const {muted, camera, audioOnly} = this.options.media.state.get();
    return {muted, cameraOn: camera !== null, audioOnly};
  }

  private outgoing(): Outgoing {
    const {microphone, camera} = this.options.media.state.get();
    return {
      audio: microphone?.track ?? null,
      video: this.state.get().other?.audioOnly ? null : (camera?.track ?? null),
    };
  }

  private shareMedia(): void {
    this.link?.setOutgoing(this.outgoing());
    if (this.toldPresence) {
      this.tellPresence();
    }
  }

  private tellPresence(): void {
    const presence = this.presence();
    if (JSON.stringify(presence) !== this.toldPresence) {
      this.toldPresence = JSON.stringify(presence);
      this.send({type: 'presence', presence});
    }
  }

  private negotiate(message: Negotiation): void {
    if (this.held) {
      this.held.push(message);
      return;
    }
    this.send(message);
    // Right behind the first description, so that one write carries both.
    if (!this.toldPresence) {
      this.tellPresence();
    }
  }

  private send(body: Signal['body']): void {
    this.options.signalling
      .send({from: this.visit, to: this.peer?.visit ?? null, body})
      .catch(failure => this.onSignallingFailure(failure));
  }

  /** Sound and picture do not pass through Firestore, so a connected call outlives its room. */
  private onSignallingFailure(failure: unknown): void {
    if (this.state.get().phase !== 'connected') {
      this.interrupt({reason: 'failed', failure});
    }
  }

  private interrupt(interruption: Interruption): void {
    if (!this.hasLeft) {
      this.leave();
      this.interruption = interruption;
      if (!this.held) {
        this.options.onInterrupted(interruption);
      }
    }
  }
}
