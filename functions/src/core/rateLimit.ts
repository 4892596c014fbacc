import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {Call} from '../../../domain/core/serverCall';
import {HOUR} from '../../../domain/core/time';
import {Refusal} from '../../../domain/refusal';
import {callCounts} from '../collections';
import type {Context} from './context';
import {readDocument} from './readDocument';

/** For a call that states none: one every few seconds, all hour. */
export const DEFAULT_HOURLY_LIMIT = 1000;

/** Counts a call against its hourly limit, and refuses it past that limit. */
export async function countCall(
  {db, now}: Context,
  {name, hourlyLimit}: Call,
  userId: string,
): Promise<void> {
  const hour = Math.floor(now() / HOUR);
  const counter = callCounts(db).doc(`${userId}_${name}_${hour}`);
  const expiresAt = Timestamp.fromMillis((hour + 1) * HOUR);
  const counting = counter.set(
    {count: FieldValue.increment(1), expiresAt},
    {merge: true},
  );
  // A stated limit is counted first and read second, so that parallel calls
  // cannot slip under it. The default only bounds cost, and saves that round trip.
  if (hourlyLimit !== undefined) {
    await counting;
  }
  const [counted] = await Promise.all([readDocument(counter), counting]);
  if (counted.get('count') > (hourlyLimit ?? DEFAULT_HOURLY_LIMIT)) {
    throw new Refusal('tooManyRequests');
  }
}
