import {doc} from 'firebase/firestore';
import {isOpen, type Thread} from '../../../domain/messages/thread';
import {refusalCodeOf} from '../core/backend';
import type {Services} from '../core/services';
import {watchDocument, type Watch} from '../core/watch';
import {vaultOf} from './vault';

/**
 * Listens to what is sent in a thread. It is empty while access is revoked or the rules
 * refuse it, which also empties the phone's copy, and it comes back when the thread reopens.
 */
export const whileAllowed =
  <Sent>(
    services: Services,
    threadId: string,
    watch: Watch<Sent[]>,
  ): Watch<Sent[]> =>
  (onValue, onFailure) => {
    const thread = doc(services.backend.db, 'threads', threadId);
    const {accessRevoked} = vaultOf(services);
    let stopListening: (() => void) | undefined;
    let stopAwaitingThread: (() => void) | undefined;

    function pause() {
      stopListening?.();
      stopListening = undefined;
      onValue([]);
    }

    function listen() {
      if (accessRevoked.get()) {
        return pause();
      }
      stopListening ??= watch(onValue, failure => {
        if (refusalCodeOf(failure) !== 'notAllowed') {
          return onFailure(failure);
        }
        pause();
        stopAwaitingThread ??= watchDocument<Thread>(thread)(
          present => present && isOpen(present) && listen(),
          onFailure,
        );
      });
    }

    const stopFollowing = accessRevoked.watch(listen);
    return () => {
      stopFollowing();
      stopAwaitingThread?.();
      stopListening?.();
    };
  };
