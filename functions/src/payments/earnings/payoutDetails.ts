import {
  payableAccount,
  readPayoutDetailsCall,
  savePayoutDetailsCall,
  type BankAccount,
  type PayoutStatus,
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

export function payoutStatusOf(
  context: Context,
  therapistId: string,
  details: {encryptedAccount: string; bounced: boolean} | undefined,
): PayoutStatus {
  if (!details) {
    return {account: null, problem: 'missing'};
  }
  const stored = decryptBankAccount(
    context,
    therapistId,
    details.encryptedAccount,
  );
  const payable = payableAccount(stored);
  const account = payable ?? stored;
  return details.bounced
    ? {account, problem: 'bounced'}
    : {account, problem: payable ? null : 'invalid'};
}

export const readPayoutDetails = handle(
  readPayoutDetailsCall,
  async (context, {id}) =>
    payoutStatusOf(
      context,
      id,
      (await payoutDetails(context.db).doc(id).get()).data(),
    ),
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
