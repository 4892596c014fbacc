import type {Query} from 'firebase-admin/firestore';
import {
  isPerson,
  messageCountOf,
  type CaseRow,
} from '../../../../domain/support/desk/caseFile';
import {
  disputeCauseOf,
  refundCauseOf,
  type Cause,
} from '../../../../domain/support/desk/cause';
import {
  awaitsStaff,
  bookingIdOf,
  isAnonymous,
  NAMED_KINDS,
  type SupportCase,
} from '../../../../domain/support/cases/supportCase';
import {supportCases, type StoredCase} from '../../collections';
import type {Context} from '../../core/context';
import {readPayment} from '../../payments/charges/changePayment';
import {findCase} from '../cases/storedCase';
import {readAccountProblem} from './facts';
import {readParticipant} from './people';

const MOST_OTHER_CASES = 10;

/** Read anew each time, since the bank or the therapist may have settled the matter meanwhile. */
async function readCause(
  context: Context,
  found: SupportCase,
): Promise<Cause | null> {
  if (found.kind === 'bouncedTransfer' && found.userId) {
    const problem = await readAccountProblem(context, found.userId);
    return problem ? 'accountUnusable' : 'accountSaved';
  }
  if (found.kind === 'failedRefund' || found.kind === 'dispute') {
    const read = await readPayment(context.db, found.bookingId);
    const causeOf = found.kind === 'dispute' ? disputeCauseOf : refundCauseOf;
    return read ? causeOf(read.payment) : null;
  }
  return null;
}

export async function readCaseRow(
  context: Context,
  found: SupportCase,
): Promise<CaseRow> {
  const {id, kind, reason, status, createdAt, closedAt, result} = found;
  const [who, cause] = await Promise.all([
    readParticipant(context, found, 'opener'),
    status === 'open' ? readCause(context, found) : null,
  ]);
  return {
    id,
    kind,
    reason,
    status,
    createdAt,
    closedAt,
    ...(result && {result}),
    takenBy: found.takenBy ?? null,
    opener: isPerson(who) ? {displayName: who.displayName} : who,
    bookingId: bookingIdOf(found),
    awaitsStaff: awaitsStaff(found),
    hasAnswer: awaitsStaff(found) && messageCountOf(found) > 0,
    cause,
  };
}

async function latestRowsOf(context: Context, queries: Query<StoredCase>[]) {
  const pages = await Promise.all(queries.map(query => query.get()));
  const byId = new Map(
    pages.flatMap(({docs}) => docs).map(stored => [stored.id, stored.data()]),
  );
  return Promise.all(
    [...byId.values()]
      .sort((one, other) => other.createdAt - one.createdAt)
      .map(found => readCaseRow(context, found)),
  );
}

/** The latest cases that these people opened in their own name, or are named in. */
export const casesOfPeople = (context: Context, ids: string[]) =>
  latestRowsOf(
    context,
    ids.flatMap(id =>
      [
        supportCases(context.db)
          .where('userId', '==', id)
          .where('kind', 'in', NAMED_KINDS),
        supportCases(context.db).where('aboutId', '==', id),
      ].map(query =>
        query.orderBy('createdAt', 'desc').limit(MOST_OTHER_CASES),
      ),
    ),
  );

export const casesOfSession = (context: Context, bookingId: string) =>
  latestRowsOf(context, [
    supportCases(context.db).where('bookingId', '==', bookingId),
  ]);

/** Of a visitor, nothing is known but the case that this one carries on. */
export async function otherCasesOf(
  context: Context,
  found: SupportCase,
): Promise<CaseRow[]> {
  const {userId, aboutId} = found;
  if (!userId) {
    const followsId = found.kind === 'question' && found.followsId;
    const earlier = followsId && (await findCase(context, followsId));
    return earlier ? [await readCaseRow(context, earlier.found)] : [];
  }
  const named = aboutId ? [userId, aboutId] : [userId];
  const rows = await casesOfPeople(context, isAnonymous(found) ? [] : named);
  return rows.filter(({id}) => id !== found.id);
}
