import type {Currency} from '../../core/money';

/** `payouts/{id}`: one bank transfer. Its id is the reference on the bank statement. */
export interface Payout {
  id: string;
  batch: string;
  therapistId: string;
  amountMinor: number;
  currency: Currency;
  paymentIds: string[];
  /** What each of those payments adds, or takes off. Without it, each adds its whole share. */
  partsMinor?: number[];
  status: 'pending' | 'paid' | 'bounced';
  /** The account as it was when the batch was gathered, still encrypted. */
  encryptedAccount: string;
  createdAt: number;
  markedAt: number | null;
}
