import type {User} from '../../../domain/account/user';
import {idSchema} from '../../../domain/core/id';
import {DAY} from '../../../domain/core/time';
import {savePayoutDetailsCall} from '../../../domain/payments/earnings/bankAccount';
import {creditors} from '../collections';
import type {Command} from '../core/area';
import type {Context} from '../core/context';
import {decrypt, encrypt} from '../core/encryption';
import {unlessDamaged} from '../core/failures';
import {readJsonFile} from '../core/operatorFiles';
import {storeBankAccount} from '../payments/earnings/payoutDetails';
import {earningsOwed} from './accountClosureTerms';
import {ownedBy, type DataOwner} from './owned';

/** A transfer that was marked paid can still come back. */
const BOUNCE_WINDOW = 30 * DAY;

export async function isOwedMoney(
  context: Context,
  person: DataOwner,
): Promise<boolean> {
  const {db, now} = context;
  const payments = ownedBy(db, person, 'payments');
  const unsettled =
    person.role === 'patient'
      ? [payments.where('refund.status', 'in', ['owed', 'pending', 'failed'])]
      : [
          payments.where('dispute', '==', 'open'),
          ownedBy(db, person, 'payouts').where(
            'markedAt',
            '>',
            now() - BOUNCE_WINDOW,
          ),
        ];
  // A case's decision may yet refund a payment or cover its share.
  const undecided = payments.where('openCases', '!=', []);
  const found = await Promise.all(
    [...unsettled, undecided].map(query => query.limit(1).get()),
  );
  return (
    found.some(({empty}) => !empty) ||
    (await earningsOwed(context, person.id)).length > 0
  );
}

export async function keepContact(
  {db, settings}: Context,
  {id, role, displayName, email}: User,
): Promise<void> {
  const creditor = creditors(db).doc(id);
  const contact = Buffer.from(JSON.stringify({displayName, email}));
  await creditor.set({
    role,
    encryptedContact: encrypt(settings, creditor.path, contact),
  });
}

export const listCreditors: Command = {
  name: 'creditors',
  usage: '',
  async run({db, settings}) {
    const lines = (await creditors(db).get()).docs.map(creditor => {
      const {role, encryptedContact} = creditor.data();
      const {path} = creditor.ref;
      const [contact = 'whose contact no key in SERVER_KEY opens'] =
        unlessDamaged(path, () => decrypt(settings, path, encryptedContact));
      return `${creditor.id}: ${role} ${contact}`;
    });
    return lines.join('\n') || 'No purged account is owed money.';
  },
};

/** Anyone who still has an account changes their own details in the app. */
export const setCreditorAccount: Command = {
  name: 'set-creditor-account',
  usage: '<therapist id> <account.json>',
  async run(context, [asked, file]) {
    const id = idSchema.safeParse(asked).data;
    const creditor = id && (await creditors(context.db).doc(id).get()).data();
    if (!creditor || creditor.role !== 'therapist' || !file) {
      throw new Error(
        'Give the id of a therapist that creditors lists, and a file with their bank account.',
      );
    }
    const account = savePayoutDetailsCall.input.parse(await readJsonFile(file));
    await storeBankAccount(context, id, account);
    return `The next batch pays ${id} at this account.`;
  },
};
