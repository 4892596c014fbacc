import {noticeIdOf, type ProfileKind} from '../../../domain/notices/notice';
import type {ReviewVerdict} from '../../../domain/verification/review';
import {auditLog} from '../collections';
import type {Trigger} from '../core/area';
import type {Context} from '../core/context';
import {retireUntrue} from './inbox';
import {isStillTrue} from './stillTrue';

const KINDS: Record<ReviewVerdict, ProfileKind> = {
  approve: 'profileApproved',
  reject: 'profileRejected',
  suspend: 'profileSuspended',
  reinstate: 'profileReinstated',
};

export const retireDecisions = (context: Context, therapistId: string) =>
  retireUntrue(context, therapistId, Object.values(KINDS));

/**
 * Triggered by the audit log, which holds every decision. A profile shows only
 * the latest.
 */
export const announceDecision: Trigger = {
  collection: 'auditLog',
  async run(context, id) {
    const entry = (await auditLog(context.db).doc(id).get()).data();
    if (entry?.details && 'verdict' in entry.details) {
      const {verdict, revision} = entry.details;
      const notice = {
        userId: entry.subjectId,
        kind: KINDS[verdict],
        occasion: String(revision),
        params: {revision},
        createdAt: entry.at,
        read: false,
      };
      if (await isStillTrue(context, {...notice, id: noticeIdOf(notice)})) {
        await context.push.send(notice);
      }
    }
  },
};
