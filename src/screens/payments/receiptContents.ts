import type {TFunction} from 'i18next';
import {
  isTestMoney,
  keptOf,
  receiptStatusOf,
  returnedOf,
} from '../../../domain/payments/payment';
import {
  serviceOutcomeOf,
  type ReceiptFacts,
} from '../../../domain/payments/receipt';
import type {useFormat} from '../../hooks/useFormat';
import {letterheadOf} from '../../hooks/usePdf';
import type {Services} from '../../services/core/services';
import {
  factsBlock,
  onlyIf,
  type Block,
  type Contents,
} from '../../services/core/documents/document';
import type {Identity} from '../../components/forms/useIdentity';

interface ReceiptWording {
  t: TFunction;
  format: ReturnType<typeof useFormat>;
  operator: Services['operator'];
}

function chargesIn(
  {payment, booking}: ReceiptFacts,
  {t, format}: ReceiptWording,
): Block {
  const money = (minor: number) => format.money(minor, payment.currency);
  const returned = returnedOf(payment);
  const status = t(`payments.statuses.${receiptStatusOf(payment)}`);
  return {
    kind: 'table',
    columns: [
      {title: t('receipt.concept'), share: 0.48},
      {title: t('payments.sessionOn'), share: 0.27},
      {title: t('receipt.amount'), share: 0.25, alignRight: true},
    ],
    rows: [
      [
        t('receipt.session', {minutes: booking.durationMin}),
        format.dateAndTime(booking.startAt, 'withYear'),
        money(payment.amountMinor),
      ],
      ...(returned > 0 ? [[status, '', `−${money(returned)}`]] : []),
    ],
    total: [
      t(returned > 0 ? 'receipt.total' : 'payments.totalPaid'),
      '',
      money(keptOf(payment)),
    ],
  };
}

export function receiptContents(
  facts: ReceiptFacts,
  payer: Identity,
  wording: ReceiptWording,
): Contents {
  const {t, format, operator} = wording;
  const {payment, booking, therapistLeft} = facts;
  const {therapistName, license, paidAt, createdAt} = payment;
  const number = payment.receiptNumber ?? t('payments.numberPending');
  const unknown = t('receipt.unknown');

  return {
    ...letterheadOf(t, {name: therapistName, ...license}),
    title: t('receipt.title'),
    subject: number,
    blocks: [
      {kind: 'title', text: t('receipt.title')},
      {kind: 'text', text: t('receipt.notInvoice')},
      ...onlyIf(isTestMoney(payment), {
        kind: 'notice',
        text: t('receipt.test'),
      }),
      factsBlock(
        [t('payments.receipt'), number],
        [t('payments.paidOn'), format.date(paidAt ?? createdAt, 'withYear')],
        [
          t('documents.columns.state'),
          t(`payments.statuses.${receiptStatusOf(payment)}`),
        ],
      ),
      {kind: 'section', text: t('receipt.provider')},
      factsBlock(
        [t('documents.person.fullName'), therapistName],
        [t('receipt.license'), license?.licenseNumber ?? unknown],
        [
          t('receipt.licenseCountry'),
          license ? t(`labels.countries.${license.licenseCountry}`) : unknown,
        ],
      ),
      ...onlyIf(therapistLeft, {kind: 'small', text: t('receipt.left')}),
      {kind: 'section', text: t('receipt.payer')},
      factsBlock(
        [t('documents.person.fullName'), payer.name],
        [t('documents.person.documentNumber'), payer.documentNumber],
        [t('receipt.patient'), booking.patientName],
      ),
      {kind: 'small', text: t('receipt.declared')},
      {kind: 'section', text: t('receipt.service')},
      chargesIn(facts, wording),
      {
        kind: 'notice',
        text: t(`receipt.outcomes.${serviceOutcomeOf(booking)}`),
      },
      {kind: 'small', text: t('receipt.collected', operator)},
    ],
  };
}
