import {
  FieldValue,
  Timestamp,
  type DocumentReference,
} from 'firebase-admin/firestore';
import type {Call} from '../../../domain/core/serverCall';
import {HOUR} from '../../../domain/core/time';
import {Refusal} from '../../../domain/refusal';
import {callCounts} from '../collections';
import type {CallCount} from '../collections/documents';
import type {Context} from './context';
import {perDatabase} from './perDatabase';
import {readDocument} from './readDocument';

type Counter = DocumentReference<CallCount, CallCount>;

interface Reading {
  count: number;
  updateTime: Timestamp | undefined;
}

const MOST_REMEMBERED = 10_000;

/** Each counter as this instance last saw it. It is only ever a guess, which Firestore checks. */
const lastReadings = perDatabase(() => new Map<string, Reading>());

/** One round trip. It fails unless the counter is still as last seen, or still missing if never seen. */
async function countFrom(
  last: Reading | undefined,
  counter: Counter,
  expiresAt: Timestamp,
): Promise<Reading> {
  const count = (last?.count ?? 0) + 1;
  const {writeTime} = await (last
    ? counter.update({count}, {lastUpdateTime: last.updateTime})
    : counter.create({count, expiresAt}));
  return {count, updateTime: writeTime};
}

/** Counts before it reads, so that a burst of parallel calls cannot slip under the limit. */
async function countAndRead(
  counter: Counter,
  expiresAt: Timestamp,
): Promise<Reading> {
  await counter.set({count: FieldValue.increment(1), expiresAt}, {merge: true});
  const stored = await readDocument(counter);
  return {count: stored.get('count'), updateTime: stored.updateTime};
}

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
  const readings = lastReadings(db);
  const last = readings.get(counter.id);
  if (last && last.count >= hourlyLimit) {
    throw new Refusal('tooManyRequests');
  }

  const expiresAt = Timestamp.fromMillis((hour + 1) * HOUR);
  const reading = await countFrom(last, counter, expiresAt).catch(() =>
    countAndRead(counter, expiresAt),
  );
  if (readings.size >= MOST_REMEMBERED) {
    readings.clear();
  }
  readings.set(counter.id, reading);
  if (reading.count > hourlyLimit) {
    throw new Refusal('tooManyRequests');
  }
}
