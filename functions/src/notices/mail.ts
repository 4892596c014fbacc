import {FieldValue} from 'firebase-admin/firestore';
import type {User} from '../../../domain/account/user';
import {DAY, MINUTE} from '../../../domain/core/time';
import type {Notice} from '../../../domain/notices/notice';
import {
  wants,
  type NoticePreferences,
} from '../../../domain/notices/preferences';
import {describeNotice} from '../../../domain/notices/words';
import {notifications} from '../collections';
import type {Job} from '../core/area';
import {countAll} from '../core/backlog';
import {retryOnConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import type {Mail} from '../core/gateways';
import {forEachDocument} from '../core/paging';
import {isNewer, nextMailAt, readRecipient} from '../gateways/push';
import {confirmNotice} from './inbox';

const RETRY_AFTER = 5 * MINUTE;
const GIVE_UP_AFTER = 3 * DAY;

const FOOTER = {
  es: 'Abre Amaina para ver los detalles. En Ajustes eliges qué avisos recibes.',
  en: 'Open Amaina for the details. You choose which notices you get in Settings.',
  pt: 'Abra a Amaina para ver os detalhes. Em Configurações você escolhe quais avisos recebe.',
};

function mailOf(notice: Notice, user: User): Mail {
  const {title, body} = describeNotice(notice, user);
  return {
    to: user.email,
    subject: title,
    text: `${body}\n\n${FOOTER[user.language]}`,
  };
}

const deservesMail = async (
  context: Context,
  notice: Notice,
  preferences: NoticePreferences,
) =>
  notice.kind === 'cancelled' ||
  // Messages are read in their thread, whatever became of their notice.
  ((!notice.read || notice.kind === 'message') &&
    (await confirmNotice(context, notice)) &&
    preferences.mail &&
    wants(preferences, notice.kind));

/**
 * Claims a due notice by postponing its next try, so that only one caller mails
 * it.
 */
async function claim({db, now}: Context, id: string): Promise<Notice | null> {
  const stored = await notifications(db).doc(id).get();
  const notice = stored.data();
  if (!notice?.mailAt || notice.mailAt > now()) {
    return null;
  }
  const isLastTry = now() - notice.createdAt > GIVE_UP_AFTER;
  await stored.ref.update(
    {
      mailAt: isLastTry ? null : now() + RETRY_AFTER,
      mailingSince: notice.mailingSince ?? now(),
    },
    {lastUpdateTime: stored.updateTime},
  );
  return notice;
}

/**
 * Clears `mailAt`, unless the notice was replaced since it was claimed and so
 * needs another e-mail.
 */
async function finishMailing(
  {db, now}: Context,
  claimed: Notice,
  wasMailed: boolean,
) {
  const stored = await notifications(db).doc(claimed.id).get();
  const notice = stored.data();
  if (notice) {
    const record = wasMailed ? {mailedAt: now()} : {};
    const mailAt = isNewer(notice, claimed)
      ? nextMailAt({...notice, ...record})
      : null;
    await stored.ref.update(
      {...record, mailAt, mailingSince: FieldValue.delete()},
      {lastUpdateTime: stored.updateTime},
    );
  }
}

/** Mails a notice if that is due. After a failure, the job tries again, so a crash can send one twice. */
export async function mailNotice(context: Context, id: string): Promise<void> {
  const {db, mail} = context;
  const notice = await retryOnConflict(() => claim(context, id));
  if (!notice) {
    return;
  }
  const recipient = await readRecipient(db, notice.userId);
  const isMailed =
    recipient !== null &&
    (await deservesMail(context, notice, recipient.preferences));
  if (isMailed) {
    await mail.send(mailOf(notice, recipient.user));
  }
  await retryOnConflict(() => finishMailing(context, notice, isMailed));
}

const dueNotices = ({db, now}: Context) =>
  notifications(db).where('mailAt', '<=', now()).orderBy('mailAt');

export const mailUnreadNotices: Job = {
  name: 'mailUnreadNotices',
  schedule: 'every 1 minutes',
  backlog: context => countAll(dueNotices(context)),
  run: context =>
    forEachDocument(dueNotices(context), ({id}) => mailNotice(context, id)),
};
