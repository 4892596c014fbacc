import {randomUUID} from 'node:crypto';
import {FieldValue, Timestamp, type Firestore} from 'firebase-admin/firestore';
import {
  blockOf,
  locksItem,
  timeFieldOf,
} from '../../domain/sealing/collections';
import {seal} from '../../domain/sealing/envelope';
import {pairKeyOf, type SealingKey} from '../../domain/sealing/keys';
import {
  isPairList,
  isShared,
  ownerFields,
  pathOf,
  type ContentOf,
  type SealedList,
} from '../../domain/sealing/lists';
import {threadIdOf} from '../../domain/messages/thread';
import {sampleKeyOf} from './keys';

const keys = new Map<string, SealingKey>();

function keyFor(authorId: string, list: SealedList): SealingKey {
  const peerId = isPairList(list) && list.peerId;
  const name = `${authorId}/${peerId}`;
  if (!keys.has(name)) {
    const own = sampleKeyOf(authorId);
    keys.set(
      name,
      peerId ? pairKeyOf(own, sampleKeyOf(peerId).publicKey)! : own,
    );
  }
  return keys.get(name)!;
}

/** The path and the fields of an item of any sealed list, as a sample account's phone would store it. */
export function sealedDocument<List extends SealedList>(
  authorId: string,
  list: List,
  content: ContentOf<List>,
  at = Date.now(),
  revision: string = randomUUID(),
): [string, object] {
  const path = `${pathOf(list)}/${isShared(list) ? threadIdOf(list) : revision}`;
  const sealed = seal(
    keyFor(authorId, list),
    {path, senderId: authorId},
    content,
    blockOf(list.collection, content),
  );
  const times =
    timeFieldOf(list.collection) === 'sentAt'
      ? {sentAt: Timestamp.fromMillis(at)}
      : {
          at,
          updatedAt: at,
          changedAt: FieldValue.serverTimestamp(),
          revisions: [revision],
          ...(locksItem(list.collection, content) && {
            lockedAt: Timestamp.fromMillis(at),
          }),
        };
  return [
    path,
    {...ownerFields(list, authorId), ...times, sealed, size: sealed.length},
  ];
}

export async function writeSealed<List extends SealedList>(
  db: Firestore,
  ...item: Parameters<typeof sealedDocument<List>>
): Promise<void> {
  const [path, fields] = sealedDocument(...item);
  await db.doc(path).set(fields);
}
