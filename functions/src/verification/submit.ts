import {Refusal} from '../../../domain/refusal';
import {noHoursIn} from '../../../domain/scheduling/availability';
import {
  readPlatformFeeCall,
  revertProfileCall,
  submitProfileCall,
} from '../../../domain/verification/form';
import {
  afterSubmitting,
  formOf,
  sameSubmission,
  submissionOf,
} from '../../../domain/verification/profile';
import {availabilities} from '../collections';
import {handle} from '../core/endpoint';
import {settleOrLeaveToJob} from './applyRevision';
import {readProfile, writeProfile} from './profiles';

export const submitProfile = handle(
  submitProfileCall,
  async (context, {id, timezone}, form) => {
    const {db, now} = context;
    const {waitingSince} = await db.runTransaction(async transaction => {
      const profile = await readProfile(context, id, transaction);
      const hours = await transaction.get(availabilities(db).doc(id));
      const submission = submissionOf(form, profile.documents);
      if (!submission?.documents.length) {
        throw new Refusal('documentsMissing');
      }
      // A repeat would void the revision that a verifier has open. After a rejection it asks for a second look.
      if (
        profile.submitted &&
        !profile.rejectReason &&
        sameSubmission(profile.submitted, submission)
      ) {
        return profile;
      }
      // Until a zone is chosen, the form shows the account's.
      if (!hours.exists) {
        transaction.create(hours.ref, noHoursIn(timezone));
      }
      const after = {
        ...afterSubmitting(profile, submission, now()),
        draft: form,
      };
      writeProfile(context, transaction, profile, after);
      return after;
    });
    await settleOrLeaveToJob(context, id);
    return {inReview: waitingSince !== null};
  },
);

export const revertProfile = handle(
  revertProfileCall,
  async (context, {id}) => {
    const form = await context.db.runTransaction(async transaction => {
      const profile = await readProfile(context, id, transaction);
      if (!profile.submitted || !profile.approved) {
        throw new Refusal('notFound');
      }
      const standing = {...profile.submitted, ...profile.approved};
      const draft = formOf(standing);
      writeProfile(context, transaction, profile, {
        ...afterSubmitting(profile, standing, context.now()),
        draft,
      });
      return draft;
    });
    await settleOrLeaveToJob(context, id);
    return form;
  },
);

export const readPlatformFee = handle(
  readPlatformFeeCall,
  async ({settings}) => ({percent: settings.PLATFORM_FEE_PERCENT}),
);
