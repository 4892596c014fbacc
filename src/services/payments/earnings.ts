import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import {DAY, localDate} from '../../../domain/core/time';
import type {Payment} from '../../../domain/payments/payment';
import {
  addMonths,
  monthOf,
  type MonthEarnings,
} from '../../../domain/payments/earnings/ledger';
import type {Payout} from '../../../domain/payments/earnings/payout';
import {currentUserId} from '../core/backend';
import type {Services} from '../core/services';
import {watchQuery, type Watch} from '../core/watch';

const own = (
  {backend}: Services,
  path: string,
  ...constraints: QueryConstraint[]
) =>
  query(
    collection(backend.db, path),
    where('therapistId', '==', currentUserId(backend)),
    ...constraints,
  );

/** One summary for each month and currency, both ends included. */
export const watchEarnings = (
  services: Services,
  {from, to}: {from: string; to: string},
) =>
  watchQuery<MonthEarnings>(
    own(
      services,
      'earnings',
      where('month', '>=', from),
      where('month', '<=', to),
    ),
  );

/** The months with earnings that no transfer carries yet. */
export const watchOwed = (services: Services) =>
  watchQuery<MonthEarnings>(
    own(services, 'earnings', where('owedMinor', '>', 0)),
  );

/** The payments that a case is about, and those whose shares are not payable by `at`. Neither grows with history. */
export const watchWithheld =
  (services: Services, at: number): Watch<Payment[]> =>
  (onValue, onFailure) => {
    const filters = [where('openCases', '!=', []), where('payableAt', '>', at)];
    const answers = new Map<QueryConstraint, Payment[]>();
    const stops = filters.map(filter =>
      watchQuery<Payment>(own(services, 'payments', filter))(found => {
        answers.set(filter, found);
        if (answers.size === filters.length) {
          const all = [...answers.values()].flat();
          onValue([...new Map(all.map(one => [one.id, one])).values()]);
        }
      }, onFailure),
    );
    return () => stops.forEach(stop => stop());
  };

export const watchPayouts = (services: Services, count: number) =>
  watchQuery<Payout>(
    own(services, 'payouts', orderBy('createdAt', 'desc'), limit(count)),
  );

/** Every charged session that starts from `from` until `to`, which are at most a year apart, in order. */
export async function readCharges(
  services: Services,
  {from, to}: {from: number; to: number},
): Promise<Payment[]> {
  // A payment's month goes by the zone that its therapist had then.
  const months: string[] = [];
  const last = monthOf(localDate(to + DAY, 'UTC'));
  for (
    let month = monthOf(localDate(from - DAY, 'UTC'));
    month <= last;
    month = addMonths(month, 1)
  ) {
    months.push(month);
  }
  const {docs} = await getDocsFromServer(
    own(services, 'payments', where('month', 'in', months)),
  );
  return docs
    .map(payment => payment.data() as Payment)
    .filter(({paidAt, startAt}) => paidAt && startAt >= from && startAt < to)
    .sort((a, b) => a.startAt - b.startAt);
}
