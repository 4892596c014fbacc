import {randomUUID} from 'node:crypto';
import {Timestamp, type Firestore} from 'firebase-admin/firestore';
import {seal} from '../../domain/sealing/envelope';
import {pairKeyOf} from '../../domain/sealing/keys';
import {
  isShared,
  ownerFields,
  pathOf,
  type ContentOf,
  type SealedList,
} from '../../domain/sealing/lists';
import {threadIdOf} from '../../domain/messages/thread';
import {sampleKeyOf} from './keys';

/** Stores an item of any sealed list as a sample account's phone would. */
export async function writeSealed<List extends SealedList>(
  db: Firestore,
  authorId: string,
  list: List,
  content: ContentOf<List>,
  at = Date.now(),
): Promise<void> {
  const revision = randomUUID();
  const item = db
    .collection(pathOf(list))
    .doc(isShared(list) ? threadIdOf(list) : revision);
  const own = sampleKeyOf(authorId);
  const key =
    'peerId' in list ? pairKeyOf(own, sampleKeyOf(list.peerId).publicKey) : own;
  const sealed = seal(key!, {path: item.path, senderId: authorId}, content);
  await item.set(
    list.collection === 'messages'
      ? {senderId: authorId, sentAt: Timestamp.fromMillis(at), sealed}
      : {
          ...ownerFields(list, authorId),
          at,
          updatedAt: at,
          revisions: [revision],
          sealed,
        },
  );
}
