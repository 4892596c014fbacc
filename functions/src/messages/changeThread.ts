import {isOpen, type Thread} from '../../../domain/messages/thread';
import {Refusal} from '../../../domain/refusal';
import {SHARES} from '../../../domain/sealing/collections';
import {collectionNamed, threads} from '../collections';
import {stamped} from '../collections/stamped';
import type {Context} from '../core/context';

/**
 * Changes a thread in a transaction. If the result is closed, what the patient
 * shared in it is deleted too.
 */
export const changeThread = (
  {db}: Context,
  id: string,
  change: (thread: Thread) => Thread,
): Promise<null> =>
  db.runTransaction(async transaction => {
    const stored = await transaction.get(threads(db).doc(id));
    const thread = stored.data();
    if (!thread) {
      throw new Refusal('notFound');
    }
    const changed = change(thread);
    transaction.set(stored.ref, stamped(changed));
    if (!isOpen(changed)) {
      SHARES.forEach(name =>
        transaction.delete(collectionNamed(db, name).doc(id)),
      );
    }
    return null;
  });
