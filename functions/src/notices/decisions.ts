import type {ProfileKind} from '../../../domain/notices/notice';
import type {Verdict} from '../../../domain/verification/review';
import {auditLog} from '../collections';
import type {Trigger} from '../core/area';

const KINDS: Record<Verdict, ProfileKind> = {
  approve: 'profileApproved',
  reject: 'profileRejected',
  suspend: 'profileSuspended',
  reinstate: 'profileReinstated',
};

/**
 * Triggered by the audit log, which holds every decision. A profile shows only
 * the latest.
 */
export const announceDecision: Trigger = {
  collection: 'auditLog',
  async run({db, push}, id) {
    const entry = (await auditLog(db).doc(id).get()).data();
    if (entry?.details && 'verdict' in entry.details) {
      const {verdict, revision} = entry.details;
      await push.send({
        userId: entry.subjectId,
        kind: KINDS[verdict],
        occasion: String(revision),
        params: {revision},
        createdAt: entry.at,
      });
    }
  },
};
