import type {Firestore} from 'firebase-admin/firestore';
import {toCsv} from '../../../../domain/core/csv';
import {plainAmount} from '../../../../domain/core/money';
import {payableAccount} from '../../../../domain/payments/earnings/bankAccount';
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

function rowOf(
  context: Context,
  {id, amountMinor, currency, therapistId, encryptedAccount}: Payout,
) {
  const stored = decryptBankAccount(context, therapistId, encryptedAccount);
  const {
    holder,
    taxId,
    country,
    bank,
    kind,
    number,
    branch = '',
  } = payableAccount(stored) ?? stored;
  return [
    id,
    plainAmount(amountMinor, currency),
    currency,
    holder,
    taxId,
    country,
    bank,
    kind,
    number,
    branch,
  ];
}

/** The CSV that goes to the bank, with each account in the clear. */
export const transferFile = (context: Context, transfers: Payout[]): string =>
  toCsv([COLUMNS, ...transfers.map(transfer => rowOf(context, transfer))]);
