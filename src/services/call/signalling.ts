import {
  collection,
  doc,
  limitToLast,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {signalSchema, type Signal} from '../../../domain/call/signal';
import {seal, unseal} from '../../../domain/sealing/envelope';
import {pairKeyOf, type SealingKey} from '../../../domain/sealing/keys';
import type {Services} from '../services';
import {watchPeerKeys} from '../vault/peers';
import {vaultOf} from '../vault/vault';
import {watchQuery} from '../watch';
import type {Signalling} from './meeting';

/** Far more than can pile up while one side is offline. */
const MOST_SIGNALS = 200;
const MOST_TOGETHER = 16;

const signalsSchema = signalSchema.array();

interface StoredSignal {
  id: string;
  senderId: string;
  sealed: string;
}

/**
 * A room's signals, sealed for the pair. An offer holds the fingerprint of the
 * call's own encryption, so whoever cannot seal one cannot step into the call.
 */
export function roomSignalling(
  services: Services,
  roomName: string,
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

  const open = ({id, senderId, sealed}: StoredSignal) =>
    signalsSchema.safeParse(key && unseal([key], placeOf(id, senderId), sealed))
      .data ?? [];

  async function write(together: Signal[]) {
    // Someone with no key yet cannot be in the room to hear it.
    if (key && together.length > 0) {
      const reference = doc(signals);
      await setDoc(reference, {
        senderId: userId,
        sealed: seal(key, placeOf(reference.id, userId), together),
        sentAt: serverTimestamp(),
      });
    }
  }

  // Candidates come by the dozen and Firestore stores a phone's writes one by one, so those that wait share the next.
  const candidates: Signal[] = [];
  const writeCandidates = () => write(candidates.splice(0, MOST_TOGETHER));
  let lastWrite = Promise.resolve();

  return {
    send(signal) {
      if (signal.body.type === 'candidate') {
        candidates.push(signal);
        lastWrite = lastWrite.then(writeCandidates, writeCandidates);
      } else {
        lastWrite = write([signal]);
      }
      return lastWrite;
    },

    listen({onReady, onSignal, onFailure}) {
      let seen: Set<string> | undefined;
      const reportIfReady = () => seen && key && onReady();

      const stopKeys = watchPeerKeys(services, peerId)(published => {
        const [latest = ''] = published?.keys.slice(-1) ?? [];
        const next = pairKeyOf(ownKey, latest);
        if (next?.id !== key?.id) {
          key = next;
          reportIfReady();
        }
      }, onFailure);

      const stopSignals = watchQuery<StoredSignal>(
        query(signals, orderBy('sentAt'), limitToLast(MOST_SIGNALS)),
      )(all => {
        if (!seen) {
          seen = new Set(all.map(({id}) => id));
          reportIfReady();
        }
        for (const stored of all) {
          const fresh = seen.has(stored.id) ? [] : open(stored);
          seen.add(stored.id);
          for (const signal of fresh) {
            onSignal(signal, stored.senderId === userId ? 'self' : 'other');
          }
        }
      }, onFailure);

      return () => {
        stopKeys();
        stopSignals();
      };
    },
  };
}
