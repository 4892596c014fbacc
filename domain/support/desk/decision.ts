import {percentOf} from '../../core/money';
import {parsePrice} from '../../directory/price';
import {
  canRetryRefund,
  coverLimitOf,
  refundLimitOf,
  type Remedy,
} from '../../payments/earnings/remedy';
import {returnedOf, type Payment} from '../../payments/payment';
import type {CaseKind, PlainOutcome} from '../cases/supportCase';
import type {CaseFile, SessionOverview} from './caseFile';

type MoneyChoice = 'refundWhole' | 'refundPart' | 'cover' | 'retryRefund';
export type DecisionChoice = MoneyChoice | PlainOutcome;

/** A decision as staff fill it in. */
export interface DecisionForm {
  choice: DecisionChoice | null;
  amount: string;
  /** With a refund: the therapist keeps their whole share, at the operator's cost. */
  covers: boolean;
  reason: string;
  reply: string;
}

export const NO_DECISION: DecisionForm = {
  choice: null,
  amount: '',
  covers: false,
  reason: '',
  reply: '',
};

const plainChoicesOf = (kind: CaseKind): PlainOutcome[] =>
  kind === 'question' || kind === 'outreach'
    ? ['answered', 'resolved']
    : ['declined', 'resolved'];

function moneyChoicesOf({
  payment,
  therapistGone,
}: SessionOverview): MoneyChoice[] {
  if (!payment) {
    return [];
  }
  const offered: [MoneyChoice, boolean][] = [
    ['retryRefund', canRetryRefund(payment)],
    ['refundWhole', !refundLimitOf(payment).obstacle],
    ['refundPart', !refundLimitOf(payment).obstacle],
    ['cover', !coverLimitOf(payment, {therapistGone}).obstacle],
  ];
  return offered.filter(([, is]) => is).map(([choice]) => choice);
}

export const choicesFor = ({
  kind,
  session,
}: Pick<CaseFile, 'kind' | 'session'>): DecisionChoice[] => [
  ...(session ? moneyChoicesOf(session) : []),
  ...plainChoicesOf(kind),
];

export const isPlain = (choice: DecisionChoice): choice is PlainOutcome =>
  choice === 'answered' || choice === 'declined' || choice === 'resolved';

/** An amount as a price is typed, or a percentage of the charge. Null unless that much can still go back. */
export function readRefund(typed: string, payment: Payment): number | null {
  const [, percent] = /^\s*(\d{1,3})\s*%\s*$/.exec(typed) ?? [];
  const minor = percent
    ? percentOf(payment.amountMinor, Number(percent))
    : parsePrice(typed, payment.currency);
  return minor && minor <= refundLimitOf(payment).mostMinor ? minor : null;
}

function refundOf({choice, amount}: DecisionForm, payment: Payment) {
  if (choice === 'refundPart') {
    return readRefund(amount, payment);
  }
  return choice === 'refundWhole' ? refundLimitOf(payment).mostMinor : 0;
}

/** What the form would do with the money. Undefined when it moves none, or its amount cannot be read. */
export function remedyOf(
  form: DecisionForm,
  {payment, therapistGone}: SessionOverview,
): Remedy | undefined {
  const {choice, covers} = form;
  const refundMinor = payment && refundOf(form, payment);
  if (!payment || !choice || isPlain(choice) || refundMinor === null) {
    return undefined;
  }
  const isCovered = choice === 'cover' || (covers && refundMinor > 0);
  return {
    refundMinor,
    coverMinor: isCovered
      ? coverLimitOf(payment, {refundMinor, therapistGone}).mostMinor
      : 0,
    retryRefund: choice === 'retryRefund',
    returnedMinor: returnedOf(payment),
  };
}

/** Someone who asked for help and gets no money is never left without a word. */
export const needsReply = (
  {kind, sides: {opener}}: CaseFile,
  choice: DecisionChoice,
): boolean =>
  (kind === 'problem' || kind === 'question') &&
  isPlain(choice) &&
  opener.canWrite &&
  !opener.messages.some(({from}) => from === 'staff');
