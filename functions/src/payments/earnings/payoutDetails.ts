import {
  payableAccount,
  readPayoutDetailsCall,
  savePayoutDetailsCall,
  type BankAccount,
  type PayoutStatus,
} from '../../../../domain/payments/earnings/bankAccount';
import {isInMarket, requireInMarket} from '../../account/market';
import {payoutDetails} from '../../collections';
import type {Context} from '../../core/context';
import {decrypt, encrypt} from '../../core/encryption';
import {handle} from '../../core/endpoint';
import {unlessDamaged} from '../../core/failures';

/** Undefined if it is damaged, or no key in `SERVER_KEY` opens it. */
export function decryptBankAccount(
  {db, settings}: Context,
  therapistId: string,
  encryptedAccount: string,
): BankAccount | undefined {
  const {path} = payoutDetails(db).doc(therapistId);
  return unlessDamaged(path, () =>
    JSON.parse(
      decrypt(
        settings,
        path,
        Buffer.from(encryptedAccount, 'base64'),
      ).toString(),
    ),
  )[0];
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
  if (!stored) {
    return {account: null, problem: 'unreadable'};
  }
  const payable = payableAccount(stored);
  const account = payable ?? stored;
  if (!isInMarket(context, {bankCountry: account.country})) {
    return {account, problem: 'notServed'};
  }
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
  context: Context,
  therapistId: string,
  account: BankAccount,
): Promise<void> {
  const {db, settings} = context;
  requireInMarket(context, {bankCountry: account.country});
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
