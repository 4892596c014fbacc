import type {Query} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {localDate} from '../../../domain/core/time';
import {withSearchKeys} from '../../../domain/messages/lifecycle';
import type {Thread} from '../../../domain/messages/thread';
import {noticeIdOf} from '../../../domain/notices/notice';
import {notifications, threads, users} from '../collections';
import {isActive} from '../core/accountStatus';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';
import {readDocument} from '../core/readDocument';
import {changeThread} from './changeThread';

/** One a day at most, or closing and restoring an account would be a way to ring every patient. */
const noticeOfLeaving = ({patientId, therapistId}: Thread, leftAt: number) =>
  ({
    userId: patientId,
    kind: 'therapistUnavailable',
    occasion: `${therapistId}_${localDate(leftAt, 'UTC')}`,
  }) as const;

const othersThan = ({id}: User, {closedBy = []}: Thread) =>
  closedBy.filter(other => other !== id);

async function revokeAccess(context: Context, user: User, thread: Thread) {
  const isTherapist = user.id === thread.therapistId;
  let leftAt = context.now();
  await changeThread(context, thread.id, present => {
    leftAt = present.therapistLeftAt ?? leftAt;
    return {
      ...present,
      closedBy: [...othersThan(user, present), user.id],
      ...(isTherapist && {therapistLeftAt: leftAt}),
    };
  });
  if (isTherapist) {
    await context.push.send({
      ...noticeOfLeaving(thread, leftAt),
      params: {threadId: thread.id},
      createdAt: leftAt,
      // A second suspension in a day is a verifier's doing.
      renews: !user.deletedAt,
    });
  }
}

async function restoreAccess(context: Context, user: User, thread: Thread) {
  const {db} = context;
  const isTherapist = user.id === thread.therapistId;
  if (isTherapist && thread.therapistLeftAt) {
    const id = noticeIdOf(noticeOfLeaving(thread, thread.therapistLeftAt));
    const notice = await readDocument(notifications(db).doc(id));
    if (notice.exists) {
      await notice.ref.update({read: true});
    }
  }
  const patient = (await readDocument(users(db).doc(thread.patientId))).data();
  await changeThread(context, thread.id, present => {
    const back = withSearchKeys({
      ...present,
      closedBy: othersThan(user, present),
      ...(isTherapist && patient && {patientName: patient.displayName}),
    });
    if (isTherapist) {
      delete back.therapistLeftAt;
    }
    return back;
  });
}

/** One thread's failure stops no other, and then fails the whole. */
export async function forEveryThread(
  query: Query<Thread>,
  work: (thread: Thread) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  await forEachDocument(query, thread =>
    work(thread.data()).catch(failure => failures.push(failure)),
  );
  if (failures.length > 0) {
    throw failures[0];
  }
}

/**
 * Closes the threads of someone who is suspended or has closed their account, and tells a therapist's
 * patients. Nothing that a patient can read says which it was. It undoes this on a return, and is safe to repeat.
 */
export async function syncThreadAccess(
  context: Context,
  userId: string,
): Promise<void> {
  const {db} = context;
  const [account, active] = await Promise.all([
    readDocument(users(db).doc(userId)),
    isActive(db, userId),
  ]);
  const user = account.data();
  if (!user) {
    return;
  }
  await forEveryThread(
    active
      ? threads(db).where('closedBy', 'array-contains', userId)
      : threads(db).where(`${user.role}Id`, '==', userId),
    thread => (active ? restoreAccess : revokeAccess)(context, user, thread),
  );
  if ((await isActive(db, userId)) !== active) {
    await syncThreadAccess(context, userId);
  }
}
