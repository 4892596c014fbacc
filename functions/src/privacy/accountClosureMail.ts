import type {User} from '../../../domain/account/user';
import {FREE_CANCELLATION_HOURS} from '../../../domain/booking/cancellation';
import {
  formatDate,
  formatTime,
  zoneCity,
} from '../../../domain/core/formatTime';
import {formatMoney} from '../../../domain/core/money';
import {localDate} from '../../../domain/core/time';
import type {Payment} from '../../../domain/payments/payment';
import {purgeTimeOf} from '../../../domain/privacy/accountClosure';
import {LONGEST_UNFINISHED} from '../booking/cancel';
import {bookings, payments} from '../collections';
import type {Context} from '../core/context';
import type {Mail} from '../core/gateways';
import {readDocument} from '../core/readDocument';

const WORDS = {
  es: {
    subject: 'Cerramos tu cuenta de Amaina',
    closed: (date: string) =>
      `Tu cuenta está cerrada y la eliminaremos el ${date}.`,
    cancelled: 'Se cancelaron estas sesiones:',
    refunded:
      'se devuelve a tu tarjeta. Tu banco puede tardar de 5 a 10 días hábiles en mostrarlo.',
    failed:
      'tu banco no aceptó el reembolso. Te lo seguimos debiendo: escríbenos desde Ayuda, en la app.',
    kept: `sin reembolso, porque faltaban menos de ${FREE_CANCELLATION_HOURS} horas.`,
    toPayer: 'se devuelve a quien pagó.',
    restore:
      'Si cambias de idea, o si no lo pediste tú, entra en la app antes de ese día y elige «Recuperar mi cuenta».',
  },
  en: {
    subject: 'Your Amaina account is closed',
    closed: (date: string) =>
      `Your account is closed and we will delete it on ${date}.`,
    cancelled: 'These sessions were cancelled:',
    refunded:
      'refunded to your card. Your bank may take 5 to 10 working days to show it.',
    failed:
      'your bank didn’t accept the refund. We still owe it to you: write to us from Help, in the app.',
    kept: `not refunded, because it was less than ${FREE_CANCELLATION_HOURS} hours away.`,
    toPayer: 'refunded to whoever paid.',
    restore:
      'If you change your mind, or didn’t ask for this, sign in to the app before that day and choose “Restore my account”.',
  },
  pt: {
    subject: 'Sua conta da Amaina foi encerrada',
    closed: (date: string) =>
      `Sua conta está encerrada e será excluída em ${date}.`,
    cancelled: 'Estas sessões foram canceladas:',
    refunded:
      'volta para o seu cartão. Seu banco pode levar de 5 a 10 dias úteis para mostrar.',
    failed:
      'seu banco não aceitou o reembolso. Continuamos devendo esse valor: escreva para nós em Ajuda, no app.',
    kept: `sem reembolso, porque faltavam menos de ${FREE_CANCELLATION_HOURS} horas.`,
    toPayer: 'volta para quem pagou.',
    restore:
      'Se mudar de ideia, ou se não foi você quem pediu, entre no app antes desse dia e escolha “Recuperar minha conta”.',
  },
};

/** The payments of the sessions that were cancelled since the closing, of which a closed account gets no notice. */
async function readCancelled({db}: Context, {id, role}: User, since: number) {
  const {docs} = await bookings(db)
    .where(`${role}Id`, '==', id)
    .where('status', 'in', ['cancelled', 'refunded'])
    .where('startAt', '>', since - LONGEST_UNFINISHED)
    .get();
  const paid = await Promise.all(
    docs
      .filter(booking => (booking.data().cancellation?.at ?? 0) >= since)
      .map(booking => readDocument(payments(db).doc(booking.id))),
  );
  return paid.flatMap(payment => payment.data() ?? []);
}

function fateOf({patientId, refund}: Payment, readerId: string) {
  if (!refund) {
    return 'kept';
  }
  if (patientId !== readerId) {
    return 'toPayer';
  }
  return refund.status === 'failed' ? 'failed' : 'refunded';
}

/** An inbox may be shared, so the mail names no other person. */
export async function accountClosureMail(
  context: Context,
  user: User,
  deletedAt: number,
): Promise<Mail> {
  const {id, email, language, timezone} = user;
  const words = WORDS[language];
  const date = (instant: number) =>
    formatDate(localDate(instant, timezone), 'withYear', language);
  const sessions = (await readCancelled(context, user, deletedAt)).map(
    payment => {
      const {startAt, amountMinor, currency} = payment;
      const when = `- ${date(startAt)}, ${formatTime(startAt, timezone)} (${zoneCity(timezone, language)})`;
      return amountMinor === 0
        ? when
        : `${when}, ${formatMoney(amountMinor, currency, language)}: ${words[fateOf(payment, id)]}`;
    },
  );

  return {
    to: email,
    subject: words.subject,
    text: [
      words.closed(date(purgeTimeOf(deletedAt))),
      '',
      words.restore,
      ...(sessions.length > 0 ? ['', words.cancelled, ...sessions] : []),
    ].join('\n'),
  };
}
