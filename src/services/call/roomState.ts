import type {Presence} from '../../../domain/call/signal';
import type {Track} from '../device/callDevice';

type Phase =
  | 'waiting'
  | 'connecting'
  | 'connected'
  | 'reconnecting'
  | 'left'
  /** The other person waits to be let in. */
  | 'knocking'
  /** This person waits to be let in. */
  | 'onHold';

export interface RoomState {
  phase: Phase;
  other: Presence | null;
  video: Track | null;
  poor: boolean;
}

export const withoutPeer = (phase: Phase): RoomState => ({
  phase,
  other: null,
  video: null,
  poor: false,
});

/** Why a call ended without this person hanging up. */
export type Interruption =
  | {reason: 'movedElsewhere' | 'declined'}
  | {reason: 'failed'; failure: unknown};
