import {createHash} from 'node:crypto';
import type {Firestore} from 'firebase-admin/firestore';
import {OPEN_STATUSES} from '../../../domain/plans/plan';
import {carePlans, directoryShards} from '.';

/** A person's or a pair's open plans, with only the `selected` fields. */
export const openPlansWith = (
  db: Firestore,
  field: 'threadId' | 'patientId' | 'therapistId',
  id: string,
  ...selected: string[]
) =>
  carePlans(db)
    .where(field, '==', id)
    .where('status', 'in', OPEN_STATUSES)
    .select(...selected)
    .get();

/** Changing it moves rows between shards: empty the collection and run `renewDirectory`. */
const SHARD_COUNT = 24;

export function shardOf(db: Firestore, therapistId: string) {
  const hash = createHash('sha256').update(therapistId).digest();
  return directoryShards(db).doc(String(hash.readUInt32BE() % SHARD_COUNT));
}
