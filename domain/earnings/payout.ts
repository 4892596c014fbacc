import type {Currency} from '../money';

/** `payouts/{id}`: one bank transfer. Its id is the reference on the bank statement. */
export interface Payout {
  id: string;
  batch: string;
  therapistId: string;
  amountMinor: number;
  currency: Currency;
  paymentIds: string[];
  status: 'pending' | 'paid' | 'bounced';
  /** The account as it was when the batch was gathered, still encrypted. */
  encryptedAccount: string;
  createdAt: number;
  markedAt: number | null;
}
