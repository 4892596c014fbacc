import {v4 as uuid} from 'uuid';
import type {Signal} from '../../../domain/call/signal';
import {isArrival} from './arrival';

/** Which two visits to a room are signalling each other, and so which signals count. */
export class Pairing {
  private readonly pastVisits = new Set<string>();
  private visit = uuid();
  /** The other's visit. While either is on hold, there is no connection to it. */
  private peer: string | null = null;

  get hasPeer(): boolean {
    return Boolean(this.peer);
  }

  startVisit(): void {
    this.pastVisits.add(this.visit);
    this.visit = uuid();
    this.peer = null;
  }

  pairWith(peer: string): void {
    this.forgetPeer();
    this.peer = peer;
  }

  forgetPeer(): void {
    if (this.peer) {
      this.pastVisits.add(this.peer);
    }
    this.peer = null;
  }

  address(body: Signal['body']): Signal {
    return {from: this.visit, to: this.peer, body};
  }

  /** This visit's own signals, and those of any that is over. */
  ignores({from}: Signal): boolean {
    return from === this.visit || this.pastVisits.has(from);
  }

  /** Someone arrives, or is the first to answer this visit's arrival. */
  introducesPeer(signal: Signal): boolean {
    return isArrival(signal) || (signal.to === this.visit && !this.peer);
  }

  isFromPeer({from, to}: Signal): boolean {
    return from === this.peer && (to === null || to === this.visit);
  }

  /** It may be addressed to an earlier visit, if it crossed our new offer. */
  isPeersGoodbye({from, to}: Signal): boolean {
    return this.peer ? from === this.peer : !!to && this.pastVisits.has(to);
  }
}
