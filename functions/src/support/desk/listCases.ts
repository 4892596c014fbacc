import {FieldPath} from 'firebase-admin/firestore';
import {
  findOpenCasesCall,
  listCasesCall,
  type QueueTotals,
} from '../../../../domain/support/desk/calls';
import {supportCases} from '../../collections';
import type {Context} from '../../core/context';
import {handle} from '../../core/endpoint';
import {readCaseRow} from './rows';

export const CASES_A_PAGE = 20;

function listsOf({db}: Context, agentId: string) {
  const open = supportCases(db).where('status', '==', 'open');
  return {
    open: open.orderBy('createdAt').orderBy(FieldPath.documentId()),
    mine: open
      .where('takenBy.id', '==', agentId)
      .orderBy('createdAt')
      .orderBy(FieldPath.documentId()),
    closed: supportCases(db)
      .where('status', '==', 'closed')
      .orderBy('closedAt', 'desc')
      .orderBy(FieldPath.documentId(), 'desc'),
  };
}

async function totalsOf(
  lists: ReturnType<typeof listsOf>,
): Promise<QueueTotals> {
  const [open, mine, oldest] = await Promise.all([
    lists.open.count().get(),
    lists.mine.count().get(),
    lists.open.limit(1).get(),
  ]);
  return {
    open: open.data().count,
    mine: mine.data().count,
    oldestAt: oldest.docs[0]?.data().createdAt ?? null,
  };
}

export const listCases = handle(
  listCasesCall,
  async (context, agent, {list, after}) => {
    const lists = listsOf(context, agent.id);
    const rest = after
      ? lists[list].startAfter(after.at, after.id)
      : lists[list];
    const [{docs}, totals] = await Promise.all([
      rest.limit(CASES_A_PAGE + 1).get(),
      after ? null : totalsOf(lists),
    ]);
    const rows = await Promise.all(
      docs
        .slice(0, CASES_A_PAGE)
        .map(stored => readCaseRow(context, stored.data())),
    );
    const last = docs.length > CASES_A_PAGE && rows.at(-1);
    return {
      rows,
      next: last ? {at: last.closedAt ?? last.createdAt, id: last.id} : null,
      totals,
    };
  },
);

export const findOpenCases = handle(
  findOpenCasesCall,
  async ({db}, _agent, {caseIds}) => {
    const stored = await db.getAll(
      ...caseIds.map(id => supportCases(db).doc(id)),
      {fieldMask: ['status']},
    );
    return stored.filter(one => one.get('status') === 'open').map(({id}) => id);
  },
);
