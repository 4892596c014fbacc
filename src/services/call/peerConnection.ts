import type {IceCandidate, Negotiation} from '../../../domain/call/signal';
import {SECOND} from '../../../domain/core/time';
import {createMutex} from '../core/mutex';
import type {Connection, Statistic, Track} from '../device/callDevice';

/** A short drop often recovers with no ICE restart. */
const RECOVERY_WAIT = 2 * SECOND;
/** How long a round may take to connect. It doubles with each one that does not. */
const FIRST_ROUND_WAIT = 8 * SECOND;
const LONGEST_ROUND_WAIT = 32 * SECOND;

const KINDS = ['audio', 'video'] as const;
type Kind = (typeof KINDS)[number];
export type Outgoing = Record<Kind, Track | null>;

/** An active TCP candidate only dials out, so the other end has no use for it. */
const isReachable = ({candidate}: IceCandidate) =>
  Boolean(candidate) && !candidate.includes(' tcptype active');

interface PeerConnectionOptions {
  connection: Connection;
  /** Only one end ever offers, so two offers cannot cross. */
  offers: boolean;
  outgoing: Outgoing;
  send(message: Negotiation): void;
  onConnected(connected: boolean): void;
  onFailure(failure: unknown): void;
}

/** Wraps one RTCPeerConnection: it negotiates, and restarts ICE until it is connected. */
export class PeerConnection {
  private readonly options: PeerConnectionOptions;
  private readonly connection: Connection;
  private outgoing: Outgoing;
  private round = 0;
  /** The last round whose remote description is set. */
  private describedRound = 0;
  private earlyCandidates: Negotiation[] = [];
  private readonly runExclusive = createMutex();
  private roundWait = FIRST_ROUND_WAIT;
  private restartTimer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(options: PeerConnectionOptions) {
    const {connection} = options;
    this.options = options;
    this.connection = connection;
    this.outgoing = options.outgoing;

    connection.addEventListener('connectionstatechange', () => this.onState());
    connection.addEventListener('icecandidate', event => {
      if (event.candidate && isReachable(event.candidate)) {
        const {candidate, sdpMid, sdpMLineIndex} = event.candidate;
        this.send({
          type: 'candidate',
          round: this.round,
          candidate: {candidate, sdpMid, sdpMLineIndex},
        });
      }
    });

    if (options.offers) {
      this.enqueue(async () => {
        // Video is negotiated even with no camera, so turning one on needs no new offer.
        connection.addTransceiver('audio', {direction: 'sendrecv'});
        connection.addTransceiver('video', {direction: 'sendrecv'});
        await Promise.all([this.attachTracks(), this.offer()]);
      });
    }
  }

  receive(message: Negotiation): void {
    this.enqueue(() => this.apply(message));
  }

  setOutgoing(outgoing: Outgoing): void {
    this.outgoing = outgoing;
    this.enqueue(() => this.attachTracks());
  }

  incoming(kind: Kind): Track | null {
    return this.transceiver(kind)?.receiver.track ?? null;
  }

  async statistics(): Promise<Statistic[]> {
    const entries: Statistic[] = [];
    // A connection that closes meanwhile has none to give.
    const report = await this.connection.getStats().catch(() => null);
    report?.forEach(entry => entries.push(entry));
    return entries;
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.restartTimer);
    this.connection.close();
  }

  private enqueue(step: () => Promise<void>): void {
    this.runExclusive(async () => (this.closed ? undefined : step())).catch(
      failure => {
        if (!this.closed) {
          this.options.onFailure(failure);
        }
      },
    );
  }

  private send(message: Negotiation): void {
    if (!this.closed) {
      this.options.send(message);
    }
  }

  private get connected(): boolean {
    return this.connection.connectionState === 'connected';
  }

  private transceiver(kind: Kind) {
    return this.connection
      .getTransceivers()
      .find(({receiver}) => receiver.track?.kind === kind);
  }

  /** The directions are set at once, which is all that a description needs. */
  private async attachTracks(): Promise<void> {
    await Promise.all(
      KINDS.map(async kind => {
        const transceiver = this.transceiver(kind);
        if (transceiver) {
          transceiver.direction = 'sendrecv';
          await transceiver.sender.replaceTrack(this.outgoing[kind]);
        }
      }),
    );
  }

  private async offer(): Promise<void> {
    const {sdp = ''} = await this.connection.createOffer({
      iceRestart: this.round > 0,
    });
    await this.describe('offer', this.round + 1, sdp);
  }

  private async answer(round: number): Promise<void> {
    const {sdp = ''} = await this.connection.createAnswer();
    await this.describe('answer', round, sdp);
  }

  /** It is sent first, so that it travels while this end gets ready, and ahead of its candidates. */
  private describe(type: 'offer' | 'answer', round: number, sdp: string) {
    this.round = round;
    this.send({type, round, sdp});
    return this.connection.setLocalDescription({type, sdp});
  }

  private async apply(message: Negotiation): Promise<void> {
    const {type, round} = message;
    if (type === 'candidate') {
      if (round > this.describedRound) {
        this.earlyCandidates.push(message);
      } else if (round === this.describedRound) {
        // One address that this device cannot use leaves the others to try.
        await this.connection
          .addIceCandidate(message.candidate)
          .catch(() => {});
      }
    } else if (round > this.describedRound) {
      await this.connection.setRemoteDescription({type, sdp: message.sdp});
      this.describedRound = round;
      if (type === 'offer') {
        await Promise.all([this.attachTracks(), this.answer(round)]);
      } else {
        this.restartAfter(this.roundWait);
        this.roundWait = Math.min(2 * this.roundWait, LONGEST_ROUND_WAIT);
      }
      for (const candidate of this.earlyCandidates.splice(0)) {
        await this.apply(candidate);
      }
    }
  }

  private onState(): void {
    if (this.closed) {
      return;
    }
    if (this.connected) {
      clearTimeout(this.restartTimer);
      this.restartTimer = undefined;
      this.roundWait = FIRST_ROUND_WAIT;
    } else if (this.restartTimer === undefined) {
      this.restartAfter(RECOVERY_WAIT);
    }
    this.options.onConnected(this.connected);
  }

  private restartAfter(wait: number): void {
    if (!this.options.offers) {
      return;
    }
    clearTimeout(this.restartTimer);
    this.restartTimer = setTimeout(() => {
      this.restartTimer = undefined;
      this.enqueue(async () => {
        // An unanswered offer waits in Firestore for whoever is offline, so another would add nothing.
        if (!this.connected && this.describedRound === this.round) {
          await this.offer();
        }
      });
    }, wait);
  }
}
