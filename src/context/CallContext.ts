import {createContext} from 'react';
import type {Booking} from '../../domain/booking/booking';
import type {CallSession} from '../services/call/callSession';

interface Calls {
  /** The phone's one call, from the lobby on. */
  current: CallSession | null;
  /** Gives that session's call, after ending any other. */
  open(booking: Booking): CallSession;
}

/** Null on the lock's and a crash's screens, where there is no call. */
export const CallContext = createContext<Calls | null>(null);
