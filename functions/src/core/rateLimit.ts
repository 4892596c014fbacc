import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import {Refusal} from '../../../domain/refusal';
import type {Call} from '../../../domain/serverCall';
import {HOUR} from '../../../domain/time';
import {defineCollection} from './collection';
import type {Context} from './context';
import {readDocument} from './readDocument';

/** Firestore's TTL policy removes a counter after `expiresAt`. */
const callCounts = defineCollection<{count: number; expiresAt: Timestamp}>(
  'callCounts',
);

/** Counts before it reads, so that a burst of parallel calls cannot slip under the limit. */
export async function countCall(
  {db, now}: Context,
  {name, hourlyLimit}: Call,
  userId: string,
): Promise<void> {
  if (hourlyLimit === undefined) {
    return;
  }
  const hour = Math.floor(now() / HOUR);
  const counter = callCounts(db).doc(`${userId}_${name}_${hour}`);
  await counter.set(
    {
      count: FieldValue.increment(1),
      expiresAt: Timestamp.fromMillis((hour + 1) * HOUR),
    },
    {merge: true},
  );
  if ((await readDocument(counter)).get('count') > hourlyLimit) {
    throw new Refusal('tooManyRequests');
  }
}
