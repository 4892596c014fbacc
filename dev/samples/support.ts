import {endOf} from '../../domain/booking/booking';
import {DAY, HOUR} from '../../domain/core/time';
import {supportCases} from '../../functions/src/collections';
import type {Context} from '../../functions/src/core/context';
import {announceCase} from '../../functions/src/notices/cases';
import {
  askTeam,
  reportProblem,
} from '../../functions/src/support/cases/askForHelp';
import {closeCase} from '../../functions/src/support/cases/closeCase';
import {addMessage} from '../../functions/src/support/cases/messages';
import {readOwnCase} from '../../functions/src/support/cases/ownCases';
import {asOf} from './clock';
import type {EndedSession} from './pastSessions';

const LUCIA = 'lucia-mora';
const staff = {id: 'sol-aguirre', name: 'Sol Aguirre'};

/** Lucía has a question that was answered, and a problem about which staff have asked both her and Camila. */
export async function writeCases(context: Context, ended: EndedSession[]) {
  const now = context.now();
  const asked = now - 20 * DAY;
  const question = await askTeam.run(asOf(context, asked), LUCIA, {
    messageId: 'insurer',
    reason: 'paying',
    text: 'Mi seguro me pide un recibo con la licencia de mi psicóloga. ¿Dónde lo consigo?',
  });
  await closeCase(asOf(context, asked + 3 * HOUR), question.caseId, {
    staff,
    outcome: 'answered',
    note: 'Le expliqué dónde está el recibo en PDF.',
    reply:
      'Hola, Lucía. Abre la sesión y crea ahí el recibo en PDF: lleva el nombre y la licencia de tu psicóloga.',
  });
  await readOwnCase.run(context, LUCIA, question);

  const last = ended
    .map(({booking}) => booking)
    .filter(
      ({patientId, status}) => patientId === LUCIA && status === 'completed',
    )
    .at(-1)!;
  const reportedAt = endOf(last.startAt);
  const {caseId} = await reportProblem.run(asOf(context, reportedAt), LUCIA, {
    messageId: 'sound',
    bookingId: last.id,
    reason: 'callFailed',
    text: 'La segunda mitad casi no se oía, y tuvimos que repetir cada frase.',
  });
  const later = asOf(context, Math.min(now, reportedAt + 2 * HOUR));
  for (const [party, text] of [
    [
      'opener',
      'Lo sentimos, Lucía. ¿Recuerdas si estabas con wifi o con datos?',
    ],
    ['other', 'Hola, Camila. ¿Notaste problemas de sonido en esta sesión?'],
  ] as const) {
    await addMessage(later, caseId, {party, staff, messageId: party, text});
  }
  await supportCases(context.db)
    .doc(caseId)
    .update({takenBy: {...staff, at: later.now()}});
  await announceCase.run(context, caseId);
}
