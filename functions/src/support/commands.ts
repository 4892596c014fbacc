import {idSchema} from '../../../domain/core/id';
import type {SupportCase} from '../../../domain/support/supportCase';
import {supportCases, users} from '../collections';
import type {Command} from '../core/area';
import {audit, OPERATOR} from '../core/auditLog';
import type {Context} from '../core/context';
import {closeCase} from './closeCase';
import {auditSubjectOf, textOf} from './storedCase';

const MOST_LISTED = 200;

const headingOf = ({id, createdAt, kind, reason, status}: SupportCase) =>
  `${id} ${new Date(createdAt).toISOString()} ${kind}${reason ? `: ${reason}` : ''} (${status})`;

/** A terminal would obey the control characters in someone's text. */
const printable = (text: string) => text.replace(/(?!\n)\p{Cc}/gu, ' ');

async function caseNamed({db}: Context, [typed]: string[]) {
  const id = idSchema.safeParse(typed).data;
  const stored = id ? await supportCases(db).doc(id).get() : undefined;
  const found = stored?.data();
  if (!stored || !found) {
    throw new Error('Give the id of a case, as `cases` lists it.');
  }
  const byOperator = {
    actorId: OPERATOR,
    subjectId: auditSubjectOf(found),
    details: {caseId: found.id},
  };
  return {stored, found, byOperator};
}

async function contactOf({db}: Context, id: string | null) {
  const user = id && (await users(db).doc(id).get()).data();
  return user ? `${user.displayName} <${user.email}>` : 'a purged account';
}

export const listCases: Command = {
  name: 'cases',
  usage: '',
  async run({db}) {
    const {docs} = await supportCases(db)
      .where('status', '==', 'open')
      .orderBy('createdAt')
      .limit(MOST_LISTED)
      .get();
    const lines = docs.map(stored => headingOf(stored.data()));
    return lines.join('\n') || 'No case is open.';
  },
};

export const readCase: Command = {
  name: 'read-case',
  usage: '<case id>',
  async run(context, args) {
    const {stored, found, byOperator} = await caseNamed(context, args);
    await audit(context, {action: 'caseRead', ...byOperator});
    // A flagged reply is about the model, so its patient goes unnamed.
    const people = found.aboutId
      ? [
          `From: ${await contactOf(context, found.userId)}`,
          `About: ${await contactOf(context, found.aboutId)}`,
        ]
      : [];
    const text = textOf(context, stored) ?? 'Its text does not open.';
    return printable(
      [headingOf(found), ...people, '', text || 'No text was sent.'].join('\n'),
    );
  },
};

export const closeCaseCommand: Command = {
  name: 'close-case',
  usage: '<case id>',
  async run(context, args) {
    const {found, byOperator} = await caseNamed(context, args);
    if (found.status === 'open') {
      await closeCase(
        context,
        found.id,
        {outcome: 'resolved', staff: null},
        batch => audit(context, {action: 'caseClosed', ...byOperator}, batch),
      );
    }
    return `${found.id} is closed.`;
  },
};
