import {v4 as uuid} from 'uuid';
import type {Presence, Signal} from '../../../domain/call/signal';
import {SECOND} from '../../../domain/core/time';
import {observable} from '../core/observable';
import {isArrival} from './arrival';
import type {Connection} from '../device/callDevice';
import {Link, type Outgoing} from './link';
import type {LocalMedia} from './localMedia';
import {alone, type Interruption, type MeetingState} from './meetingState';
import {watchQuality} from './meters';
import {Outbox} from './outbox';
import type {Signalling} from './signalling';

interface MeetingOptions {
  signalling: Signalling;
  media: LocalMedia;
  connect(): Connection;
  onInterrupted(interruption: Interruption): void;
}

/** Out of sight, a dropped connection may heal for so long. Any later it would be a surprise. */
const LONGEST_GAP = 30 * SECOND;

/**
 * One person's stay in a room. It keeps a link to the other's latest visit.
 * Whoever arrives brings an offer, and whoever was there answers it. The offer
 * is made at once, but nothing leaves the phone until `enter`. Someone who
 * cannot be let in yet is put on hold, and is let in by arriving again.
 */
export class Meeting {
  readonly state = observable(alone('waiting'));
  private readonly options: MeetingOptions;
  private readonly stops: (() => void)[];
  private readonly pastVisits = new Set<string>();
  private visit = uuid();
  /** Until there is a peer, it holds the offer that this visit arrived with. */
  private link: Link | null = null;
  private stopMeter?: () => void;
  /** The other's visit. While either is on hold, there is no link to it. */
  private peer: string | null = null;
  private readonly outbox = new Outbox(
    body => this.send(body),
    () => this.presence(),
  );
  private interruption?: Interruption;
  private hasLeft = false;
  private inSight = true;
  private otherHungUp = false;
  /** Runs while a dropped connection may still heal. */
  private gap?: ReturnType<typeof setTimeout>;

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
    this.outbox.open();
    if (this.interruption) {
      this.options.onInterrupted(this.interruption);
    }
  }

  setInSight(inSight: boolean): void {
    this.inSight = inSight;
    if (this.isOpen && this.peer && !this.link) {
      this.arrive();
    }
    this.holdIfUnseen();
  }

  /** Answers someone who hung up and has come back. */
  answerKnock(letIn: boolean): void {
    if (this.state.get().phase !== 'knocking') {
      return;
    }
    if (letIn) {
      this.otherHungUp = false;
      this.arrive();
    } else {
      this.send({type: 'decline'});
      this.seeOff();
    }
  }

  leave(): void {
    if (!this.hasLeft) {
      this.hasLeft = true;
      this.stops.forEach(stop => stop());
      if (this.outbox.isOpen) {
        this.send({type: 'goodbye'});
      }
      this.dropLink();
    }
  }

  private get isOpen(): boolean {
    return this.inSight && !this.otherHungUp;
  }

  private update(change: Partial<MeetingState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private arrive(): void {
    if (!this.hasLeft && this.state.get().phase !== 'connected') {
      this.pastVisits.add(this.visit);
      this.visit = uuid();
      this.peer = null;
      this.update(alone(this.otherHungUp ? 'left' : 'waiting'));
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

    if (body.type === 'goodbye') {
      // It may have crossed this phone's arriving again.
      if (this.peer ? from === this.peer : to && this.pastVisits.has(to)) {
        this.seeOff();
      }
      return;
    }
    if (isArrival(signal) || (to === this.visit && !this.peer)) {
      this.meet(signal);
    }
    if (from === this.peer && (to === null || to === this.visit)) {
      this.hear(body);
    }
  }

  private hear(body: Exclude<Signal['body'], {type: 'goodbye'}>): void {
    if (body.type === 'wait') {
      this.dropLink();
      this.update(alone(this.otherHungUp ? 'knocking' : 'onHold'));
    } else if (body.type === 'decline') {
      this.interrupt({reason: 'declined'});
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
      send: message => this.outbox.negotiate(message),
      onConnected: connected => this.onConnected(link, connected),
      onFailure: failure => this.interrupt({reason: 'failed', failure}),
    });
    this.link = link;
    return link;
  }

  private onConnected(link: Link, connected: boolean): void {
    if (connected) {
      this.closeGap();
      this.update({phase: 'connected', video: link.incoming('video')});
    } else if (this.state.get().phase === 'connected') {
      this.update({phase: 'reconnecting'});
      this.gap = setTimeout(() => {
        this.closeGap();
        this.holdIfUnseen();
      }, LONGEST_GAP);
    }
  }

  private closeGap(): void {
    clearTimeout(this.gap);
    this.gap = undefined;
  }

  private meet(signal: Signal): void {
    this.forgetPeer();
    this.peer = signal.from;
    if (!this.isOpen) {
      return this.putOnHold('knocking');
    }
    const link = isArrival(signal) ? this.openLink({offers: false}) : this.link;
    if (link) {
      this.stopMeter = watchQuality(link, poor => this.update({poor}));
      this.update(alone('connecting'));
    }
  }

  private holdIfUnseen(): void {
    const isLive = this.state.get().phase === 'connected' || this.gap;
    if (!this.inSight && this.peer && this.link && !isLive) {
      this.putOnHold(
        this.state.get().phase === 'connecting' ? 'knocking' : 'waiting',
      );
    }
  }

  private putOnHold(phase: 'knocking' | 'waiting'): void {
    this.dropLink();
    this.update(alone(phase));
    this.send({type: 'wait'});
  }

  private seeOff(): void {
    this.otherHungUp = true;
    this.forgetPeer();
    this.dropLink();
    this.update(alone('left'));
  }

  private forgetPeer(): void {
    if (this.peer) {
      this.pastVisits.add(this.peer);
    }
    this.peer = null;
  }

  private dropLink(): void {
    this.closeGap();
    this.stopMeter?.();
    this.link?.close();
    this.link = null;
    this.outbox.reset();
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
    this.outbox.updatePresence();
  }

  private send(body: Signal['body']): void {
    this.options.signalling
      .send({from: this.visit, to: this.peer, body})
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
      if (this.outbox.isOpen) {
        this.options.onInterrupted(interruption);
      }
    }
  }
}
