import {
  Timestamp,
  collection,
  doc,
  limitToLast,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  startAfter,
} from 'firebase/firestore';
import type {VideoToken} from '../../../domain/call/room';
import {signalSchema, type Signal} from '../../../domain/call/signal';
import {seal, unseal} from '../../../domain/sealing/envelope';
import type {SealingKey} from '../../../domain/sealing/keys';
import {SECOND} from '../../../domain/core/time';
import type {Services} from '../core/services';
import {createMutex} from '../core/mutex';
import {watchPeerKeys} from '../sealing/peers';
import {vaultOf} from '../sealing/vault';
import {watchQuery} from '../core/watch';
import {isArrival, signalsAfter} from './arrival';

interface SignalListener {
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

/** Far more than can pile up while one side is offline. */
const MOST_SIGNALS = 200;
const MOST_TOGETHER = 16;
/** Far more than a function's clock can differ from Firestore's. */
const CLOCK_SLACK = SECOND;

const signalsSchema = signalSchema.array();

interface StoredSignal {
  id: string;
  senderId: string;
  sealed: string;
  /** Null in this phone's own writes, until the server has timed them. */
  sentAt: Timestamp | null;
}

/**
 * A room's signals, sealed for the pair. An offer holds the fingerprint of the
 * call's own encryption, so whoever cannot seal one cannot step into the call.
 */
export function roomSignalling(
  services: Services,
  {roomName, issuedAt}: VideoToken,
  peerId: string,
): Signalling {
  const signals = collection(services.backend.db, 'rooms', roomName, 'signals');
  const {keyring, userId} = vaultOf(services);
  const ownKey = keyring.current();
  const placeOf = (id: string, senderId: string) => ({
    path: `${signals.path}/${id}`,
    senderId,
  });
  // From the other's latest key only, so that a phone they have lost cannot join as them.
  let key: SealingKey | null = null;
  let pickNew: ReturnType<typeof signalsAfter> | null = null;

  const open = ({id, senderId, sealed}: StoredSignal) =>
    signalsSchema.safeParse(key && unseal([key], placeOf(id, senderId), sealed))
      .data ?? [];

  // Firestore stores a phone's writes one by one, so the signals that wait for one share the next.
  const unsent: Signal[] = [];
  const runExclusive = createMutex();

  async function write() {
    const together = unsent.splice(0, MOST_TOGETHER);
    // Someone with no key yet cannot be in the room to hear it.
    if (key && together.length > 0) {
      const reference = doc(signals);
      if (together.some(isArrival)) {
        pickNew = signalsAfter(reference.id);
      }
      await setDoc(reference, {
        senderId: userId,
        sealed: seal(key, placeOf(reference.id, userId), together),
        sentAt: serverTimestamp(),
      });
    }
  }

  return {
    send(signal) {
      if (isArrival(signal)) {
        pickNew = null;
      }
      unsent.push(signal);
      return runExclusive(write);
    },

    listen({onReady, onSignal, onFailure}) {
      let wanted: string | undefined;
      const stopKeys = watchPeerKeys(services, peerId)(async published => {
        const [latest = ''] = published?.keys.slice(-1) ?? [];
        wanted = latest;
        const next = await keyring.pairKey(ownKey, latest);
        if (latest === wanted && next?.id !== key?.id) {
          key = next;
          if (key) {
            onReady();
          }
        }
      }, onFailure);

      const stopSignals = watchQuery<StoredSignal>(
        query(
          signals,
          orderBy('sentAt'),
          startAfter(Timestamp.fromMillis(issuedAt - CLOCK_SLACK)),
          limitToLast(MOST_SIGNALS),
        ),
      )(all => {
        const timed = all.filter(({sentAt}) => sentAt !== null);
        for (const stored of pickNew?.(timed) ?? []) {
          for (const signal of open(stored)) {
            onSignal(signal, stored.senderId === userId ? 'self' : 'other');
          }
        }
      }, onFailure);

      return () => {
        wanted = undefined;
        stopKeys();
        stopSignals();
      };
    },
  };
}
