import {HOUR, MINUTE} from '../../domain/core/time';
import {sum} from './picks';

/** The database's own order of commits, which the test's clock cannot give. */
const withCommitTime = stored => ({
  ...stored.data(),
  committedAt: stored.createTime.valueOf(),
});

export async function readCaseBooks({context: {db}}) {
  const [cases, decisions, payouts] = await Promise.all(
    [
      db.collection('supportCases'),
      db.collection('auditLog').where('action', '==', 'caseDecided'),
      db.collection('payouts'),
    ].map(async query => (await query.get()).docs.map(withCommitTime)),
  );
  return {cases, decisions, payouts};
}

const casesAbout = ({cases}, {id}) =>
  cases.filter(({bookingId}) => bookingId === id);
const decisionsOf = ({decisions}, {id}) =>
  decisions.filter(({details}) => details.caseId === id);

export const remediesOf = (books, payment) =>
  casesAbout(books, payment)
    .map(({result}) => result)
    .filter(result => result?.outcome === 'remedied');

function* checkDecisions(books) {
  for (const found of books.cases) {
    const {length} = decisionsOf(books, found);
    if (length !== Number(Boolean(found.decidedBy))) {
      yield `Case ${found.id} is ${found.status}, with ${length} decisions on record`;
    }
  }
}

function* checkRemedies(books) {
  for (const payment of books.payments) {
    const {id, refund, coveredMinor = 0} = payment;
    const remedies = remediesOf(books, payment);
    const refunded = sum(remedies, ({refundMinor}) => refundMinor);
    if (refunded > (refund?.upToMinor ?? 0)) {
      yield `Staff refunded ${refunded} of ${id}, and it owes less`;
    }
    // It is less than the sum only where a covered refund failed, and was covered again.
    const covers = remedies.map(({coverMinor}) => coverMinor);
    if (
      coveredMinor > sum(covers, cover => cover) ||
      (coveredMinor === 0 && covers.some(Boolean))
    ) {
      yield `${coveredMinor} of ${id} is covered, and staff decided on ${covers}`;
    }
  }
}

function* checkWithheld(books) {
  for (const payment of books.payments.filter(({paidAt}) => paidAt)) {
    const {id, startAt, openCases = []} = payment;
    const cases = casesAbout(books, payment);
    const open = cases.filter(({status}) => status === 'open');
    if (`${open.map(found => found.id).sort()}` !== `${openCases.toSorted()}`) {
      yield `Payment ${id} has ${open.length} open cases, and is withheld by ${openCases.length}`;
    }

    for (const transfer of books.payouts) {
      const {paymentIds, partsMinor, createdAt, committedAt} = transfer;
      const wasOpen = found =>
        found.committedAt < committedAt &&
        (found.status === 'open' ||
          decisionsOf(books, found)[0]?.committedAt > committedAt);
      if (partsMinor[paymentIds.indexOf(id)] > 0) {
        if (createdAt < startAt + 50 * MINUTE + 72 * HOUR) {
          yield `Transfer ${transfer.id} took ${id} before it was payable`;
        }
        if (cases.some(wasOpen)) {
          yield `Transfer ${transfer.id} took ${id} while a case was open`;
        }
      }
    }
  }
}

export const CASE_CHECKS = [checkDecisions, checkRemedies, checkWithheld];
