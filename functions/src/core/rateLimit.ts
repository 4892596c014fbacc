import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {Call} from '../../../domain/core/serverCall';
import {HOUR} from '../../../domain/core/time';
import {Refusal} from '../../../domain/refusal';
import {callCounts} from '../collections';
import type {Context} from './context';
import {readDocument} from './readDocument';

/** Counts a call against its hourly limit, and refuses it past that limit. */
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
  const expiresAt = Timestamp.fromMillis((hour + 1) * HOUR);
  // Count first and read second, so that parallel calls cannot slip under the limit.
  await counter.set({count: FieldValue.increment(1), expiresAt}, {merge: true});
  if ((await readDocument(counter)).get('count') > hourlyLimit) {
    throw new Refusal('tooManyRequests');
  }
}
