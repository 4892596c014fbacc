import type {Signal} from '../../../domain/call/signal';
import {SECOND} from '../../../domain/core/time';
import {observable} from '../core/observable';
import {isArrival} from './arrival';
import type {Connection} from '../device/callDevice';
import {PeerConnection} from './peerConnection';
import type {LocalMedia} from './localMedia';
import {withoutPeer, type Interruption, type RoomState} from './roomState';
import {watchQuality} from './meters';
import {Outbox} from './outbox';
import {outgoingOf, presenceOf} from './outgoing';
import {Pairing} from './pairing';
import type {Signalling} from './signalling';

interface PeerManagerOptions {
  signalling: Signalling;
  media: LocalMedia;
  connect(): Connection;
  onInterrupted(interruption: Interruption): void;
}

/** How long a hidden room may reconnect by itself. After that, the microphone would go live without warning. */
const RECONNECT_GRACE = 30 * SECOND;

/**
 * Keeps one peer connection to the other person's latest visit to the room.
 * Whoever arrives sends an offer, and whoever was there answers it. The offer
 * is made at once, but nothing leaves the phone until `join`. Someone who
 * cannot be let in yet is put on hold, and is let in with a new offer.
 */
export class PeerManager {
  readonly state = observable(withoutPeer('waiting'));
  private readonly options: PeerManagerOptions;
  private readonly stops: (() => void)[];
  private readonly pairing = new Pairing();
  /** Until there is a peer, it holds the offer that this visit arrived with. */
  private connection: PeerConnection | null = null;
  private stopMeter?: () => void;
  private readonly outbox = new Outbox(
    body => this.send(body),
    () => presenceOf(this.options.media),
  );
  private interruption?: Interruption;
  private hasLeft = false;
  private visible = true;
  private otherHungUp = false;
  /** Runs while a dropped connection may still recover by itself. */
  private graceTimer?: ReturnType<typeof setTimeout>;

  constructor(options: PeerManagerOptions) {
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

  join(): void {
    this.outbox.open();
    if (this.interruption) {
      this.options.onInterrupted(this.interruption);
    }
  }

  setVisible(visible: boolean): void {
    this.visible = visible;
    if (this.acceptsPeer && this.pairing.hasPeer && !this.connection) {
      this.arrive();
    }
    this.holdIfHidden();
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
      this.onPeerLeft();
    }
  }

  leave(): void {
    if (!this.hasLeft) {
      this.hasLeft = true;
      this.stops.forEach(stop => stop());
      if (this.outbox.isOpen) {
        this.send({type: 'goodbye'});
      }
      this.closeConnection();
    }
  }

  private get acceptsPeer(): boolean {
    return this.visible && !this.otherHungUp;
  }

  private update(change: Partial<RoomState>): void {
    this.state.set({...this.state.get(), ...change});
  }

  private arrive(): void {
    if (!this.hasLeft && this.state.get().phase !== 'connected') {
      this.pairing.startVisit();
      this.update(withoutPeer(this.otherHungUp ? 'left' : 'waiting'));
      this.openConnection({offers: true});
    }
  }

  private receive(signal: Signal, sender: 'self' | 'other'): void {
    const {body} = signal;
    if (this.hasLeft || this.pairing.ignores(signal)) {
      return;
    }
    if (sender === 'self') {
      if (isArrival(signal)) {
        this.interrupt({reason: 'movedElsewhere'});
      }
      return;
    }

    if (body.type === 'goodbye') {
      if (this.pairing.isPeersGoodbye(signal)) {
        this.onPeerLeft();
      }
      return;
    }
    if (this.pairing.introducesPeer(signal)) {
      this.onPeerArrived(signal);
    }
    if (this.pairing.isFromPeer(signal)) {
      this.handle(body);
    }
  }

  private handle(body: Exclude<Signal['body'], {type: 'goodbye'}>): void {
    if (body.type === 'wait') {
      this.closeConnection();
      this.update(withoutPeer(this.otherHungUp ? 'knocking' : 'onHold'));
    } else if (body.type === 'decline') {
      this.interrupt({reason: 'declined'});
    } else if (body.type === 'presence') {
      this.update({other: body.presence});
      this.connection?.setOutgoing(this.outgoing());
    } else {
      this.connection?.receive(body);
    }
  }

  private openConnection({offers}: {offers: boolean}): PeerConnection {
    this.closeConnection();
    const connection: PeerConnection = new PeerConnection({
      connection: this.options.connect(),
      offers,
      outgoing: this.outgoing(),
      send: message => this.outbox.negotiate(message),
      onConnected: connected => this.onConnected(connection, connected),
      onFailure: failure => this.interrupt({reason: 'failed', failure}),
    });
    this.connection = connection;
    return connection;
  }

  private onConnected(connection: PeerConnection, connected: boolean): void {
    if (connected) {
      this.endGrace();
      this.update({phase: 'connected', video: connection.incoming('video')});
    } else if (this.state.get().phase === 'connected') {
      this.update({phase: 'reconnecting'});
      this.graceTimer = setTimeout(() => {
        this.endGrace();
        this.holdIfHidden();
      }, RECONNECT_GRACE);
    }
  }

  private endGrace(): void {
    clearTimeout(this.graceTimer);
    this.graceTimer = undefined;
  }

  private onPeerArrived(signal: Signal): void {
    this.pairing.pairWith(signal.from);
    if (!this.acceptsPeer) {
      return this.putOnHold('knocking');
    }
    const connection = isArrival(signal)
      ? this.openConnection({offers: false})
      : this.connection;
    if (connection) {
      this.stopMeter = watchQuality(connection, poor => this.update({poor}));
      this.update(withoutPeer('connecting'));
    }
  }

  private holdIfHidden(): void {
    const isLive = this.state.get().phase === 'connected' || this.graceTimer;
    if (!this.visible && this.pairing.hasPeer && this.connection && !isLive) {
      this.putOnHold(
        this.state.get().phase === 'connecting' ? 'knocking' : 'waiting',
      );
    }
  }

  private putOnHold(phase: 'knocking' | 'waiting'): void {
    this.closeConnection();
    this.update(withoutPeer(phase));
    this.send({type: 'wait'});
  }

  private onPeerLeft(): void {
    this.otherHungUp = true;
    this.pairing.forgetPeer();
    this.closeConnection();
    this.update(withoutPeer('left'));
  }

  private closeConnection(): void {
    this.endGrace();
    this.stopMeter?.();
    this.connection?.close();
    this.connection = null;
    this.outbox.reset();
  }

  private outgoing() {
    return outgoingOf(this.options.media, this.state.get().other);
  }

  private shareMedia(): void {
    this.connection?.setOutgoing(this.outgoing());
    this.outbox.updatePresence();
  }

  private send(body: Signal['body']): void {
    this.options.signalling
      .send(this.pairing.address(body))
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
