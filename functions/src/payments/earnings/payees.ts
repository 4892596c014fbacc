import {creditors, payoutDetails, users} from '../../collections';
import type {Context} from '../../core/context';
import {decrypt} from '../../core/encryption';
import {unlessDamaged} from '../../core/failures';
import {payoutStatusOf} from './payoutDetails';

/** A therapist's bank account, still encrypted, unless no transfer can be sent to it. */
export async function readWorkingAccount(
  context: Context,
  therapistId: string,
): Promise<string | undefined> {
  const details = (
    await payoutDetails(context.db).doc(therapistId).get()
  ).data();
  return payoutStatusOf(context, therapistId, details).problem
    ? undefined
    : details?.encryptedAccount;
}

/** Purged with nothing owed, so that neither an account nor a contact is left to pay. */
export async function isTherapistGone(
  {db}: Context,
  id: string,
): Promise<boolean> {
  const kept = await Promise.all([
    users(db).doc(id).get(),
    creditors(db).doc(id).get(),
  ]);
  return kept.every(({exists}) => !exists);
}

/** Who a therapist is and how the operator can reach them, also after their purge. */
export async function describePayee(
  {db, settings}: Context,
  id: string,
): Promise<string> {
  const [account, creditor] = await Promise.all([
    users(db).doc(id).get(),
    creditors(db).doc(id).get(),
  ]);
  const {path} = creditor.ref;
  const kept = creditor.data()?.encryptedContact;
  const contact: {displayName: string; email: string} | undefined = kept
    ? unlessDamaged(path, () =>
        JSON.parse(decrypt(settings, path, kept).toString()),
      )[0]
    : account.data();
  return contact
    ? `${contact.displayName} (${contact.email}, ${id})`
    : `Therapist ${id}`;
}
