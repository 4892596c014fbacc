import type {User} from '../../../../domain/account/user';
import {SESSION_MINUTES} from '../../../../domain/booking/booking';
import {
  formatDate,
  formatTime,
  zoneCity,
} from '../../../../domain/core/formatTime';
import {formatMoney} from '../../../../domain/core/money';
import {localDate} from '../../../../domain/core/time';
import {isTestMoney} from '../../../../domain/payments/payment';
import type {Mail} from '../../core/gateways';
import type {PaidPayment} from './receiptNumbers';

const WORDS = {
  es: {
    subject: 'Tu recibo de Amaina',
    thanks: 'Recibimos tu pago. Gracias.',
    test: 'Fue un pago de prueba: no se cobró dinero real.',
    number: 'Recibo',
    payer: 'A nombre de',
    paidOn: 'Fecha de pago',
    session: `Sesión por video de ${SESSION_MINUTES} minutos`,
    total: 'Total pagado',
    more: 'Los detalles y cualquier reembolso están en la app, en Pagos.',
  },
  en: {
    subject: 'Your Amaina receipt',
    thanks: 'We received your payment. Thank you.',
    test: 'This was a test payment: no real money was charged.',
    number: 'Receipt',
    payer: 'Issued to',
    paidOn: 'Date paid',
    session: `${SESSION_MINUTES}-minute video session`,
    total: 'Total paid',
    more: 'The details and any refund are in the app, under Payments.',
  },
  pt: {
    subject: 'Seu recibo da Amaina',
    thanks: 'Recebemos seu pagamento. Agradecemos.',
    test: 'Foi um pagamento de teste: nenhum dinheiro real foi cobrado.',
    number: 'Recibo',
    payer: 'Em nome de',
    paidOn: 'Data do pagamento',
    session: `Sessão por vídeo de ${SESSION_MINUTES} minutos`,
    total: 'Total pago',
    more: 'Os detalhes e qualquer reembolso estão no app, em Pagamentos.',
  },
};

/** An inbox may be shared, so the mail names neither the therapist nor the kind of care. */
export function receiptMail(
  {email, displayName, language, timezone}: User,
  payment: PaidPayment,
): Mail {
  const words = WORDS[language];
  const {receiptNumber, paidAt, startAt, amountMinor, currency} = payment;
  const date = (instant: number) =>
    formatDate(localDate(instant, timezone), 'withYear', language);

  return {
    to: email,
    subject: `${words.subject} ${receiptNumber}`,
    text: [
      isTestMoney(payment) ? words.test : words.thanks,
      '',
      `${words.number}: ${receiptNumber}`,
      `${words.payer}: ${displayName}`,
      `${words.paidOn}: ${date(paidAt)}`,
      `${words.session}: ${date(startAt)}, ${formatTime(startAt, timezone)} (${zoneCity(timezone, language)})`,
      `${words.total}: ${formatMoney(amountMinor, currency, language)}`,
      '',
      words.more,
    ].join('\n'),
  };
}
