import {FieldValue} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {accountChanges, profiles, users} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import {ignoreConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument} from '../core/paging';
import {withdrawListing} from '../directory/rows';
import {syncThreadAccess} from '../messages/threadAccess';
import {markCardRemoved, settleCard} from '../payments/charges/settleCard';
import {cancelFutureSessions} from '../plans/endPlans';
import {unlinkCalendar} from '../scheduling/calendar/connect';
import {publishAvailability} from '../scheduling/slots/publish';
import {readProfile, writeListing} from '../verification/profiles';
import {accountClosureMail} from './accountClosureMail';

/**
 * Uses the time of the closure, so that a delay on the server never costs a
 * refund.
 */
export const cancelAsOf = (
  context: Context,
  userId: string,
  deletedAt: number,
): Promise<void> =>
  cancelFutureSessions({...context, now: () => deletedAt}, userId);

async function listIfApproved(context: Context, therapistId: string) {
  await context.db.runTransaction(async transaction =>
    writeListing(
      context,
      transaction,
      await readProfile(context, therapistId, transaction),
    ),
  );
  await publishAvailability(context, therapistId);
}

/** A closed account leaves the verifiers' queue, and a restored one has its old place back. */
const updateReviewQueue = ({db}: Context, {id, deletedAt}: User) =>
  db.runTransaction(async transaction => {
    const profile = await transaction.get(profiles(db).doc(id));
    const {waitingSince, waitedSince} = profile.data() ?? {};
    if (deletedAt && waitingSince) {
      transaction.update(profile.ref, {
        waitingSince: null,
        waitedSince: waitingSince,
      });
    } else if (!deletedAt && waitedSince) {
      transaction.update(profile.ref, {
        waitingSince: waitedSince,
        waitedSince: FieldValue.delete(),
      });
    }
  });

/**
 * Updates the listing, sessions, threads, calendar and card after an account
 * is closed or restored. Safe to repeat.
 */
export async function applyAccountChange(
  context: Context,
  userId: string,
): Promise<User | undefined> {
  const read = async () => (await users(context.db).doc(userId).get()).data();
  const user = await read();
  if (!user) {
    return undefined;
  }
  const {role, deletedAt} = user;
  await tryAll(
    async () => {
      if (role === 'therapist') {
        await (deletedAt ? withdrawListing : listIfApproved)(context, userId);
        await updateReviewQueue(context, user);
      }
    },
    () => syncThreadAccess(context, userId),
    async () => deletedAt && cancelAsOf(context, userId, deletedAt),
    async () => deletedAt && unlinkCalendar(context, userId),
    async () => {
      if (deletedAt) {
        await markCardRemoved(context, userId);
        await settleCard(context, userId);
      }
    },
  );
  const isSuperseded = (await read())?.deletedAt !== deletedAt;
  return isSuperseded ? applyAccountChange(context, userId) : user;
}

/**
 * Also repeats a closure that succeeded, to catch the writes of a call that was
 * running at the time.
 */
export const applyAccountChanges: Job = {
  // Its deployed name, which Cloud Scheduler knows it by.
  name: 'settleAccounts',
  schedule: 'every 5 minutes',
  backlog: ({db}) => countAll(accountChanges(db)),
  run: context =>
    forEachDocument(
      accountChanges(context.db),
      async ({id, ref, updateTime}) => {
        const user = await applyAccountChange(context, id);
        if (user?.deletedAt) {
          await context.mail.send(
            await accountClosureMail(context, user, user.deletedAt),
          );
        }
        await ref.delete({lastUpdateTime: updateTime}).catch(ignoreConflict);
      },
    ),
};
