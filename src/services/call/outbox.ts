import type {Negotiation, Presence, Signal} from '../../../domain/call/signal';

/** The signals of one peer connection. Nothing leaves before `open`, and presence follows the first description. */
export class Outbox {
  private readonly send: (body: Signal['body']) => void;
  private readonly presence: () => Presence;
  /** What `open` will send. Null once it has. */
  private unsent: Negotiation[] | null = [];
  private toldPresence = '';

  constructor(send: Outbox['send'], presence: Outbox['presence']) {
    this.send = send;
    this.presence = presence;
  }

  get isOpen(): boolean {
    return this.unsent === null;
  }

  open(): void {
    const unsent = this.unsent ?? [];
    this.unsent = null;
    unsent.forEach(message => this.negotiate(message));
  }

  /** Starts again for a new peer connection. */
  reset(): void {
    this.toldPresence = '';
    this.unsent &&= [];
  }

  negotiate(message: Negotiation): void {
    if (this.unsent) {
      this.unsent.push(message);
      return;
    }
    this.send(message);
    // Right behind the first description, so that one write carries both.
    if (!this.toldPresence) {
      this.tellPresence();
    }
  }

  updatePresence(): void {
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
}
