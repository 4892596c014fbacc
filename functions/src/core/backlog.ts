import type {Query} from 'firebase-admin/firestore';
import {MOST_COUNTED} from '../../../domain/support/health/status';

/** How many documents the queries hold between them, up to `MOST_COUNTED`. Each is billed as one read. */
export async function countAll(...queries: Query<unknown>[]): Promise<number> {
  const counts = await Promise.all(
    queries.map(query => query.limit(MOST_COUNTED).count().get()),
  );
  const sum = counts.reduce((total, count) => total + count.data().count, 0);
  return Math.min(sum, MOST_COUNTED);
}
