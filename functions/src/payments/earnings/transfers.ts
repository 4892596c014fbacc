import type {Firestore} from 'firebase-admin/firestore';
import {toCsv} from '../../../../domain/core/csv';
import {plainAmount} from '../../../../domain/core/money';
import {
  payableAccount,
  type BankAccount,
} from '../../../../domain/payments/earnings/bankAccount';
import type {Payout} from '../../../../domain/payments/earnings/payout';
import {payouts} from '../../collections';
import type {Context} from '../../core/context';
import {decryptBankAccount} from './payoutDetails';

export const transfersOf = async (
  db: Firestore,
  batch: string,
): Promise<Payout[]> =>
  (await payouts(db).where('batch', '==', batch).get()).docs.map(transfer =>
    transfer.data(),
  );

export const accountOf = (
  context: Context,
  {therapistId, encryptedAccount}: Payout,
) => decryptBankAccount(context, therapistId, encryptedAccount);

const COLUMNS = [
  'reference',
  'amount',
  'currency',
  'holder',
  'tax_id',
  'country',
  'bank',
  'account_type',
  'account',
  'branch',
];

function rowOf({id, amountMinor, currency}: Payout, stored: BankAccount) {
  const account = payableAccount(stored) ?? stored;
  return [
    id,
    plainAmount(amountMinor, currency),
    currency,
    account.holder,
    account.taxId,
    account.country,
    account.bank,
    account.kind,
    account.number,
    account.branch ?? '',
  ];
}

/** The CSV that goes to the bank, with each account in the clear. One that cannot be read has no row. */
export const transferFile = (context: Context, transfers: Payout[]): string =>
  toCsv([
    COLUMNS,
    ...transfers.flatMap(transfer => {
      const account = accountOf(context, transfer);
      return account ? [rowOf(transfer, account)] : [];
    }),
  ]);
