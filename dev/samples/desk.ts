import {Timestamp} from 'firebase-admin/firestore';
import type {User} from '../../domain/account/user';
import type {Side} from '../../domain/booking/booking';
import {outcomeAtEnd, type Visit} from '../../domain/call/visits';
import {DAY, HOUR, MINUTE} from '../../domain/core/time';
import {endSession} from '../../functions/src/booking/endSession';
import {checkIns} from '../../functions/src/collections';
import type {Context} from '../../functions/src/core/context';
import type {Endpoint} from '../../functions/src/core/endpoint';
import {decideCase} from '../../functions/src/support/desk/decideCase';
import {replyToCase} from '../../functions/src/support/desk/replyToCase';
import {
  askTeam,
  reportProblem,
} from '../../functions/src/support/cases/askForHelp';
import {answerCase} from '../../functions/src/support/cases/ownCases';
import {flagReply} from '../../functions/src/support/cases/reports';
import type {TestCard} from '../standIns/cards/testCards';
import {asOf} from './clock';
import {createPatient} from './patients';
import {bookSession} from './sessions';

type Stretch = [Side, from: number, to: number, connected?: number];

const BROKEN_CALL: Stretch[] = [
  ['therapist', 0, 50],
  ['patient', 1, 9, 7],
  ['patient', 16, 27, 9],
];
const MISSED_BY_BOTH: Stretch[] = [['therapist', 0, 8]];

interface Pair {
  patientId: string;
  therapistId: string;
  startAt: number;
  card?: TestCard;
}

/** A session that ended after these minutes in its room. */
async function endedSession(
  context: Context,
  pair: Pair,
  stretches: Stretch[],
) {
  const {patientId, therapistId, startAt} = pair;
  const booking = await bookSession(context, pair);
  const visits = stretches.map(
    ([side, from, to, connected = 0], turn): Visit => ({
      id: `visit-${turn}`,
      side,
      start: startAt + from * MINUTE,
      end: startAt + to * MINUTE,
      connectedMs: connected * MINUTE,
    }),
  );
  await checkIns(context.db)
    .doc(booking.id)
    .set({
      patientId,
      therapistId,
      roomName: booking.roomName,
      visits,
      discardAt: Timestamp.fromMillis(context.now() + 30 * DAY),
    });
  await endSession(context, booking.id, () => outcomeAtEnd(booking, visits));
  return booking.id;
}

/**
 * A queue with a broken call, a therapist who went unpaid, a flagged reply and
 * an earlier case. The refund of the missed session fails, which opens one more.
 */
export async function seedDesk(
  context: Context,
  {agentId, therapistId}: {agentId: string; therapistId: string},
): Promise<User> {
  const ago = (hours: number) =>
    Math.floor(context.now() / HOUR - hours) * HOUR;
  const call = <Output>(
    hours: number,
    endpoint: Endpoint<Output>,
    userId: string,
    input: object,
  ) =>
    endpoint.run(asOf(context, ago(hours) + 7 * MINUTE), userId, input, {
      signInProvider: 'google.com',
    });
  const admit = (displayName: string) =>
    createPatient(asOf(context, ago(40 * 24)), {displayName});
  const [irene, bruno] = await Promise.all([
    admit('Irene Solano'),
    admit('Bruno Acosta'),
  ]);

  const question = await call(300, askTeam, irene.id, {
    messageId: 'question',
    reason: 'paying',
    text: '¿Puedo pagar con una tarjeta de otro país?',
  });
  await call(298, decideCase, agentId, {
    ...question,
    outcome: 'answered',
    reason: 'Duda general sobre tarjetas.',
    reply: 'Sí. Tu banco hace el cambio de moneda.',
    seenMessages: 0,
  });

  const broken = await call(28, reportProblem, irene.id, {
    messageId: 'broken',
    bookingId: await endedSession(
      context,
      {patientId: irene.id, therapistId, startAt: ago(29)},
      BROKEN_CALL,
    ),
    reason: 'callFailed',
    text: 'La llamada se cayó dos veces y ya no pude volver a entrar. Hablamos un cuarto de hora, como mucho.',
  });
  await call(24, replyToCase, agentId, {
    ...broken,
    messageId: 'asking',
    party: 'other',
    purpose: 'ask',
    text: 'Hola. Nos cuentan que esta llamada se cortó. ¿Cómo fue de tu lado?',
  });
  await call(20, answerCase, therapistId, {
    ...broken,
    messageId: 'answer',
    text: 'Es cierto, se congelaba todo el rato. Me quedé en la sala hasta el final por si volvía.',
  });

  await call(5, reportProblem, therapistId, {
    messageId: 'unpaid',
    bookingId: await endedSession(
      context,
      {patientId: bruno.id, therapistId, startAt: ago(7), card: 'failedRefund'},
      MISSED_BY_BOTH,
    ),
    reason: 'wronglyAbsent',
    text: 'Esperé veinte minutos y nadie entró, pero la app dice que estuve ocho y no me pagó la sesión.',
  });
  await call(2, flagReply, bruno.id, {
    replyId: 'reply',
    reason: 'untrue',
    text: 'Puedes cancelar una sesión sin costo hasta una hora antes.',
  });
  return irene;
}
