import type {Firestore} from 'firebase-admin/firestore';
import {createHash} from 'node:crypto';
import {unpackRow, type Row} from '../../../domain/directory/row';
import {defineCollection} from '../core/collection';

/** Changing it moves rows between shards: empty the collection and run `renewDirectory`. */
const SHARD_COUNT = 24;

/** `directory/{shard}`: packed rows by therapist id. Firestore bills by the document, whatever its size. */
const shards = defineCollection<Record<string, string>>('directory');

export function shardOf(db: Firestore, therapistId: string) {
  const hash = createHash('sha256').update(therapistId).digest();
  return shards(db).doc(String(hash.readUInt32BE() % SHARD_COUNT));
}

/** Every approved therapist's row. A slot that is only on hold counts as free here. */
export async function readRows(db: Firestore, now: number): Promise<Row[]> {
  const {docs} = await shards(db).get();
  return docs.flatMap(shard =>
    Object.entries(shard.data()).map(([id, text]) => unpackRow(id, text, now)),
  );
}
