import {CASE_NOTICE_KINDS} from '../../../domain/notices/notice';
import {newsOf} from '../../../domain/support/cases/ownCase';
import {
  CASE_PARTIES,
  personOf,
} from '../../../domain/support/cases/supportCase';
import {supportCases} from '../collections';
import type {Trigger} from '../core/area';
import {retireUntrue} from './inbox';

/** Tells each party that staff have written or decided, with none of the words. */
export const announceCase: Trigger = {
  collection: 'supportCases',
  async run(context, caseId) {
    const found = (await supportCases(context.db).doc(caseId).get()).data();
    if (!found?.unreadAt) {
      return;
    }
    for (const news of newsOf(found)) {
      await context.push.send({
        ...news,
        occasion: caseId,
        params: {caseId},
        renews: true,
      });
    }
    for (const party of CASE_PARTIES) {
      const userId = personOf(found, party);
      if (userId && found.unreadAt[party] !== undefined) {
        await retireUntrue(context, userId, [...CASE_NOTICE_KINDS]);
      }
    }
  },
};
