import {isTestMoney, type Payment} from '../payment';
import {balanceOf, figuresOf, isShareDisputed} from './ledger';
import {withheldReasonOf} from './withheld';

/** A share's state, as the therapist is told it. */
export function shareStatusOf(payment: Payment, now: number) {
  if (isTestMoney(payment)) {
    return 'test';
  }
  if (isShareDisputed(payment)) {
    return 'disputed';
  }
  if (balanceOf(payment) < 0) {
    return 'overpaid';
  }
  if (figuresOf(payment).sessions === 0) {
    return 'returned';
  }
  return withheldReasonOf(payment, now) ?? payment.share ?? 'upcoming';
}
