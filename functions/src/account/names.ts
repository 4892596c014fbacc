import type {WriteBatch} from 'firebase-admin/firestore';
import {changeNameCall, type User} from '../../../domain/account/user';
import {hasTherapistLeft, type Thread} from '../../../domain/messages/thread';
import {bookings, threads, users} from '../collections';
import {openPlansWith} from '../collections/queries';
import {stamped} from '../collections/stamped';
import {refreshUntilCurrent, retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {handle} from '../core/endpoint';

const THREADS_AT_ONCE = 100;

/**
 * Adds one page of outdated copies of the name to the batch, and commits it.
 * Returns whether there were any.
 */
async function commitWithCopies(
  context: Context,
  {id, role, displayName}: User,
  batch: WriteBatch,
): Promise<boolean> {
  const {db} = context;
  const side = role === 'patient' ? 'patient' : 'therapist';
  const field = `${side}Name`;
  const name = {[field]: displayName};
  const [ownThreads, sessions, plans] = await Promise.all([
    threads(db)
      .where(`${side}Id`, '==', id)
      .where(field, '!=', displayName)
      .select('therapistId', 'closedBy')
      .get(),
    bookings(db)
      .where(`${side}Id`, '==', id)
      .where('status', 'in', ['held', 'confirmed'])
      .select(field)
      .get(),
    openPlansWith(db, `${side}Id`, id, field),
  ]);
  // A thread whose therapist is suspended or closed keeps its old names.
  const inContact = ownThreads.docs
    .filter(thread => !hasTherapistLeft(thread.data() as Thread))
    .slice(0, THREADS_AT_ONCE);
  for (const thread of inContact) {
    batch.update(thread.ref, stamped<Partial<Thread>>(name), {
      lastUpdateTime: thread.updateTime,
    });
  }
  const behind = [...sessions.docs, ...plans.docs].filter(
    copy => copy.get(field) !== displayName,
  );
  for (const {ref} of behind) {
    batch.update(ref, name);
  }
  await batch.commit();
  return inContact.length + behind.length > 0;
}

/**
 * Copies an account's current name to its threads, open plans and upcoming
 * sessions. Safe to repeat.
 */
export const propagateName = (
  context: Context,
  userId: string,
): Promise<void> =>
  refreshUntilCurrent(async () => {
    const {db} = context;
    const user = (await users(db).doc(userId).get()).data();
    return user ? commitWithCopies(context, user, db.batch()) : false;
  });

/** The account and its copies change in one write, so a failure cannot leave them apart. */
export const changeName = handle(
  changeNameCall,
  async (context, patient, name) => {
    const {db} = context;
    await retryOnConflict(() =>
      commitWithCopies(
        context,
        {...patient, ...name},
        db.batch().update(users(db).doc(patient.id), name),
      ),
    );
    // Catches a copy made meanwhile, and a second rename that ran at the same
    // time.
    await propagateName(context, patient.id);
    return null;
  },
);
