import {v4 as uuid} from 'uuid';
import type {Presence, Signal} from '../../../domain/call/signal';
import {observable} from '../vault/observable';
import type {Connection, Track} from './device';
import {Link, type Outgoing} from './link';
import type {LocalMedia} from './localMedia';
import {watchQuality} from './meters';

export interface SignalListener {
  /** From now on the other's signals can be read. It is called again when the key that seals them changes. */
  onReady(): void;
  onSignal(signal: Signal, sender: 'self' | 'other'): void;
  onFailure(failure: unknown): void;
}

export interface Signalling {
  send(signal: Signal): Promise<unknown>;
  /** Passes on only what is sent from now on. */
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
  offers: boolean;
  connect(): Connection;
  onInterrupted(interruption: Interruption): void;
}

const ALONE = {other: null, video: null, poor: false};

export const WAITING: MeetingState = {phase: 'waiting', ...ALONE};

/** One person's stay in a room. It keeps a link to the other's latest visit. */
export class Meeting {
  readonly state = observable(WAITING);
  private readonly options: MeetingOptions;
  private readonly stops: (() => void)[];
  private readonly pastVisits = new Set<string>();
  private visit = uuid();
  private peer: {visit: string; link: Link; stopMeter(): void} | null = null;
  private toldPresence = '';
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

  leave(): void {
    if (!this.hasLeft) {
      this.hasLeft = true;
      this.stops.forEach(stop => stop());
      this.send({type: 'goodbye'});
      this.dropPeer();
    }
  }

  private update(change: Partial<MeetingState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private arrive(): void {
    if (!this.hasLeft && this.state.get().phase !== 'connected') {
      this.dropPeer();
      this.pastVisits.add(this.visit);
      this.visit = uuid();
      this.update(WAITING);
      this.send({type: 'presence', presence: this.presence()});
    }
  }

  private receive({from, to, body}: Signal, sender: 'self' | 'other'): void {
    if (this.hasLeft || from === this.visit || this.pastVisits.has(from)) {
      return;
    }
    if (sender === 'self') {
      if (to === null && body.type === 'presence') {
        this.interrupt({reason: 'movedElsewhere'});
      }
      return;
    }
    if (to !== null && to !== this.visit) {
      return;
    }
    if (body.type === 'goodbye') {
      if (this.peer?.visit === from) {
        this.dropPeer();
        this.update({phase: 'left', ...ALONE});
      }
      return;
    }

    const {link} = this.peer?.visit === from ? this.peer : this.meet(from);
    if (body.type === 'presence') {
      this.update({other: body.presence});
      link.setOutgoing(this.outgoing());
    } else {
      link.receive(body);
    }
  }

  private meet(visit: string) {
    this.dropPeer();
    this.update({phase: 'connecting', ...ALONE});
    const link: Link = new Link({
      connection: this.options.connect(),
      offers: this.options.offers,
      outgoing: this.outgoing(),
      send: message => this.send(message),
      onConnected: connected => {
        if (connected) {
          this.update({phase: 'connected', video: link.incoming('video')});
        } else if (this.state.get().phase === 'connected') {
          this.update({phase: 'reconnecting'});
        }
      },
      onFailure: failure => this.interrupt({reason: 'failed', failure}),
    });
    const stopMeter = watchQuality(link, poor => this.update({poor}));
    const peer = (this.peer = {visit, link, stopMeter});
    this.shareMedia();
    return peer;
  }

  private dropPeer(): void {
    if (this.peer) {
      this.pastVisits.add(this.peer.visit);
      this.peer.stopMeter();
      this.peer.link.close();
      this.peer = null;
      this.toldPresence = '';
    }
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
    if (!this.peer) {
      return;
    }
    this.peer.link.setOutgoing(this.outgoing());
    const presence = this.presence();
    if (JSON.stringify(presence) !== this.toldPresence) {
      this.toldPresence = JSON.stringify(presence);
      this.send({type: 'presence', presence});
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
      this.options.onInterrupted(interruption);
    }
  }
}
