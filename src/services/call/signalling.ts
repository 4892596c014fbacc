import {
  collection,
  doc,
  limitToLast,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import {signalSchema} from '../../../domain/call/signal';
import {currentUserId} from '../backend';
import type {Services} from '../services';
import {watchQuery} from '../watch';
import type {Signalling} from './meeting';

/** Far more than can pile up while one side is offline. */
const MOST_SIGNALS = 200;

interface StoredSignal {
  id: string;
  senderId: string;
  sealed: string;
}

export function roomSignalling(
  {backend}: Services,
  roomName: string,
): Signalling {
  const signals = collection(backend.db, 'rooms', roomName, 'signals');
  const userId = currentUserId(backend);

  return {
    send: signal =>
      setDoc(doc(signals), {
        senderId: userId,
        sealed: JSON.stringify(signal),
        sentAt: serverTimestamp(),
      }),

    listen({onReady, onSignal, onFailure}) {
      let seen: Set<string> | undefined;
      return watchQuery<StoredSignal>(
        query(signals, orderBy('sentAt'), limitToLast(MOST_SIGNALS)),
      )(stored => {
        if (!seen) {
          seen = new Set(stored.map(({id}) => id));
          onReady();
        }
        for (const {id, senderId, sealed} of stored) {
          if (!seen.has(id)) {
            seen.add(id);
            onSignal(
              signalSchema.parse(JSON.parse(sealed)),
              senderId === userId ? 'self' : 'other',
            );
          }
        }
      }, onFailure);
    },
  };
}
