import {Refusal} from '../../../domain/refusal';
import {licenseKeyOf, profileFrom} from '../../../domain/verification/profile';
import {
  afterVerdict,
  decideProfileCall,
  openReviewCall,
  verdictsFor,
} from '../../../domain/verification/review';
import {profiles, users} from '../collections';
import {isSuspended} from '../core/accountStatus';
import {audit, auditTrail} from '../core/auditLog';
import {handle} from '../core/endpoint';
import {applyRevision, tryApplyRevision} from './applyRevision';
import {readProfile, writeProfile} from './profiles';
import {
  oldestOf,
  readAnonymousReports,
  reportsOn,
  resolveReports,
} from './reports';

const MOST_DECISIONS = 50;
const MOST_WITH_ONE_LICENSE = 10;

export const openReview = handle(
  openReviewCall,
  async (context, _verifier, {therapistId}) => {
    const profile = await readProfile(context, therapistId);
    const {submitted} = profile;
    if (!submitted) {
      throw new Refusal('notFound');
    }
    const [claimants, trail, reports, resolved] = await Promise.all([
      profiles(context.db)
        .where('licenseKeys', 'array-contains', licenseKeyOf(submitted))
        .limit(MOST_WITH_ONE_LICENSE)
        .get(),
      auditTrail(context, therapistId, 'profileDecided', MOST_DECISIONS),
      readAnonymousReports(reportsOn(context.db, therapistId)),
      auditTrail(context, therapistId, 'reportsResolved', MOST_DECISIONS),
    ]);
    return {
      profile: {...profile, submitted},
      sameLicense: claimants.docs
        .filter(({id}) => id !== therapistId)
        .map(claimant => profileFrom(claimant.id, claimant.data()))
        .map(other => ({
          id: other.id,
          name: (other.approved ?? other.submitted)?.name ?? '',
          status: other.status,
        })),
      decisions: trail
        .map(({details, at}) => ({...details, at}))
        .sort((a, b) => b.revision - a.revision),
      reports,
      pastReports: resolved.map(({details, at}) => ({...details, at})),
    };
  },
);

export const decideProfile = handle(
  decideProfileCall,
  async (context, verifier, {therapistId, revision, verdict, reason}) => {
    const {db} = context;
    // Finish applying a suspension before lifting it, so that no session or
    // share survives it.
    if (verdict === 'reinstate' && (await isSuspended(db, therapistId))) {
      await applyRevision(context, therapistId);
    }
    await db.runTransaction(async transaction => {
      const profile = await readProfile(context, therapistId, transaction);
      const account = await transaction.get(users(db).doc(therapistId));
      if (!account.exists || account.data()?.deletedAt) {
        throw new Refusal('therapistUnavailable');
      }
      if (
        profile.revision !== revision ||
        !verdictsFor(profile).includes(verdict)
      ) {
        throw new Refusal('revisionChanged');
      }
      if (verdict === 'suspend') {
        const open = await transaction.get(
          oldestOf(reportsOn(db, therapistId)),
        );
        await resolveReports(context, transaction, open.docs, {
          verifier,
          outcome: 'suspended',
        });
      }
      const after = afterVerdict(profile, verdict, reason);
      writeProfile(context, transaction, profile, after);
      if (verdict === 'approve' && after.approved) {
        transaction.update(account.ref, {displayName: after.approved.name});
      }
      await audit(
        context,
        {
          action: 'profileDecided',
          actorId: verifier.id,
          subjectId: therapistId,
          details: {
            verdict,
            revision,
            reason,
            verifierName: verifier.displayName,
          },
        },
        transaction,
      );
    });
    await tryApplyRevision(context, therapistId);
    return null;
  },
);
