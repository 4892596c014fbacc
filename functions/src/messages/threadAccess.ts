import type {User} from '../../../domain/account/user';
import {localDate} from '../../../domain/core/time';
import type {Thread} from '../../../domain/messages/thread';
import {noticeIdOf} from '../../../domain/notices/notice';
import {notifications, threads, users} from '../collections';
import {isActive} from '../core/accountStatus';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';
import {readDocument} from '../core/readDocument';
import {changeThread} from './changeThread';

/**
 * At most one a day, so that closing and restoring an account cannot be used to
 * spam patients.
 */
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
      // Only a verifier can suspend, so a second suspension in a day may notify
      // again.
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
    const back = {
      ...present,
      closedBy: othersThan(user, present),
      ...(isTherapist && patient && {patientName: patient.displayName}),
    };
    if (isTherapist) {
      delete back.therapistLeftAt;
    }
    return back;
  });
}

/**
 * Closes the threads of a suspended or closed account, and notifies a
 * therapist's patients without saying which it was. Reopens them once the
 * account is active again. Safe to repeat.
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
  await forEachDocument(
    active
      ? threads(db).where('closedBy', 'array-contains', userId)
      : threads(db).where(`${user.role}Id`, '==', userId),
    thread =>
      (active ? restoreAccess : revokeAccess)(context, user, thread.data()),
  );
  if ((await isActive(db, userId)) !== active) {
    await syncThreadAccess(context, userId);
  }
}
