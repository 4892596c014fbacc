import {Refusal} from '../../../domain/refusal';
import {emptyAvailability} from '../../../domain/scheduling/availability';
import {
  readPlatformFeeCall,
  revertProfileCall,
  submitProfileCall,
} from '../../../domain/verification/form';
import {
  afterSubmitting,
  approvedSubmission,
  awaitsLicenseChoice,
  formOf,
  sameSubmission,
  submittedProfileOf,
} from '../../../domain/verification/profile';
import {requireInMarket} from '../account/market';
import {availabilities} from '../collections';
import {handle} from '../core/endpoint';
import {tryApplyRevision} from './applyRevision';
import {readProfile, writeProfile} from './profiles';

export const submitProfile = handle(
  submitProfileCall,
  async (context, {id, timezone}, form) => {
    const {db, now} = context;
    requireInMarket(context, form);
    const {waitingSince} = await db.runTransaction(async transaction => {
      const profile = await readProfile(context, id, transaction);
      const availability = await transaction.get(availabilities(db).doc(id));
      const submission = submittedProfileOf(form, profile.documents);
      if (!submission?.documents.length) {
        throw new Refusal('documentsMissing');
      }
      // A repeat would void the revision that a verifier has open. After a rejection it asks for a second look.
      if (
        profile.submitted &&
        !profile.rejectReason &&
        !awaitsLicenseChoice(profile) &&
        sameSubmission(profile.submitted, submission)
      ) {
        return profile;
      }
      // Until a zone is chosen, the form shows the account's.
      if (!availability.exists) {
        transaction.create(availability.ref, emptyAvailability(timezone));
      }
      const after = {
        ...afterSubmitting(profile, submission, now()),
        draft: form,
      };
      writeProfile(context, transaction, profile, after);
      return after;
    });
    await tryApplyRevision(context, id);
    return {inReview: waitingSince !== null};
  },
);

export const revertProfile = handle(
  revertProfileCall,
  async (context, {id}) => {
    const form = await context.db.runTransaction(async transaction => {
      const profile = await readProfile(context, id, transaction);
      const approved = approvedSubmission(profile);
      if (!approved) {
        throw new Refusal('notFound');
      }
      const draft = formOf(approved);
      writeProfile(context, transaction, profile, {
        ...afterSubmitting(profile, approved, context.now()),
        draft,
      });
      return draft;
    });
    await tryApplyRevision(context, id);
    return form;
  },
);

export const readPlatformFee = handle(
  readPlatformFeeCall,
  async ({settings}) => ({percent: settings.PLATFORM_FEE_PERCENT}),
);
