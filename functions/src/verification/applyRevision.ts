import {propagateName} from '../account/names';
import {endSessionUnderWay} from '../booking/onBookingEnd';
import {profiles} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {logFailure} from '../core/log';
import {forEachDocument} from '../core/paging';
import {withdrawListing} from '../directory/rows';
import {syncThreadAccess} from '../messages/threadAccess';
import {retireDecisions} from '../notices/decisions';
import {cancelFutureSessions} from '../plans/endPlans';
import {publishAvailability} from '../scheduling/slots/publish';
import {deleteDiscardedFiles} from './files';
import {readProfile, writeListing} from './profiles';

/**
 * Applies a profile's latest revision to the directory, threads, bookings,
 * copies of its name, and files. Safe to repeat.
 */
export async function applyRevision(
  context: Context,
  therapistId: string,
): Promise<void> {
  const {status, revision} = await readProfile(context, therapistId);
  if (status === 'suspended') {
    await withdrawListing(context, therapistId);
    await tryAll(
      () => syncThreadAccess(context, therapistId),
      () => endSessionUnderWay(context, therapistId),
      () => cancelFutureSessions(context, therapistId),
    );
  } else if (status === 'approved') {
    await tryAll(
      () => syncThreadAccess(context, therapistId),
      () => publishAvailability(context, therapistId),
    );
  }
  await retireDecisions(context, therapistId);
  await propagateName(context, therapistId);
  await deleteDiscardedFiles(context, therapistId);

  const isSuperseded = await context.db.runTransaction(async transaction => {
    const present = await readProfile(context, therapistId, transaction);
    const unsettled = present.revision !== revision;
    transaction.update(profiles(context.db).doc(therapistId), {unsettled});
    if (unsettled) {
      // The withdrawal above may have come after a reinstatement.
      writeListing(context, transaction, present);
    }
    return unsettled;
  });
  if (isSuperseded) {
    await applyRevision(context, therapistId);
  }
}

/** The revision is already stored, so a failure here is not the caller's: the job finishes the work. */
export const tryApplyRevision = (
  context: Context,
  therapistId: string,
): Promise<void> =>
  applyRevision(context, therapistId).catch(failure =>
    logFailure('applyRevision', failure),
  );

const unsettledProfiles = ({db}: Context) =>
  profiles(db).where('unsettled', '==', true);

export const sweepProfiles: Job = {
  name: 'sweepProfiles',
  schedule: 'every 5 minutes',
  backlog: context => countAll(unsettledProfiles(context)),
  run: context =>
    tryAll(
      () =>
        forEachDocument(unsettledProfiles(context).select(), ({id}) =>
          applyRevision(context, id),
        ),
      () => deleteDiscardedFiles(context),
    ),
};
