import {
  readPayoutDetailsCall,
  savePayoutDetailsCall,
  type BankAccount,
} from '../../../../domain/payments/earnings/bankAccount';
import {payoutDetails} from '../../collections';
import type {Context} from '../../core/context';
import {decrypt, encrypt} from '../../core/encryption';
import {handle} from '../../core/endpoint';

export function decryptBankAccount(
  {db, settings}: Context,
  therapistId: string,
  encryptedAccount: string,
): BankAccount {
  const {path} = payoutDetails(db).doc(therapistId);
  return JSON.parse(
    decrypt(settings, path, Buffer.from(encryptedAccount, 'base64')).toString(),
  );
}

export const readPayoutDetails = handle(
  readPayoutDetailsCall,
  async (context, {id}) => {
    const stored = (await payoutDetails(context.db).doc(id).get()).data();
    return stored
      ? {
          account: decryptBankAccount(context, id, stored.encryptedAccount),
          bounced: stored.bounced,
        }
      : {account: null, bounced: false};
  },
);

export async function storeBankAccount(
  {db, settings}: Context,
  therapistId: string,
  account: BankAccount,
): Promise<void> {
  const details = payoutDetails(db).doc(therapistId);
  const encrypted = encrypt(
    settings,
    details.path,
    Buffer.from(JSON.stringify(account)),
  );
  await details.set({
    encryptedAccount: encrypted.toString('base64'),
    bounced: false,
  });
}

export const savePayoutDetails = handle(
  savePayoutDetailsCall,
  async (context, {id}, account) => {
    await storeBankAccount(context, id, account);
    return null;
  },
);
