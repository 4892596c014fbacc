import {randomUUID} from 'node:crypto';
import {sampleEnding} from '../../dev/samples/attendance';
import {endSession} from '../../functions/src/booking/endSession';
import {decideCase} from '../../functions/src/support/desk/decideCase';
import {readCase} from '../../functions/src/support/desk/readCase';
import {replyToCase} from '../../functions/src/support/desk/replyToCase';
import {reportProblem} from '../../functions/src/support/cases/askForHelp';

export const remedy = (amounts = {}) => ({
  refundMinor: 0,
  coverMinor: 0,
  retryRefund: false,
  returnedMinor: 0,
  ...amounts,
});

/** The steps of a case, against the handlers of a world or of the browser tests' server. */
export const deskIn = world => ({
  async endedSession(patient, therapist, startAt, minutes?) {
    const {id} = await world.session(patient, therapist, startAt);
    await endSession(world.context, id, () => sampleEnding(startAt, minutes));
    return world.read(`payments/${id}`);
  },
  report: async (user, {bookingId}, text = 'Se cortó la llamada.') =>
    (
      await world.call(reportProblem, user, {
        messageId: randomUUID(),
        bookingId,
        reason: 'callFailed',
        text,
      })
    ).caseId,
  read: (agent, caseId) => world.call(readCase, agent, {caseId}),
  reply: (agent, caseId, message = {}) =>
    world.call(replyToCase, agent, {
      caseId,
      messageId: 'message',
      party: 'opener',
      purpose: 'answer',
      text: 'Lo estamos revisando.',
      ...message,
    }),
  decide: (agent, caseId, decision = {}) =>
    world.call(decideCase, agent, {
      caseId,
      outcome: 'resolved',
      reason: 'La llamada duró poco.',
      reply: '',
      seenMessages: 0,
      ...decision,
    }),
});

export async function lookUpOn(phone, search) {
  await phone.tab('Buscar').click();
  await phone.field('Número de recibo o correo').fill(search);
  await phone.button('Buscar').click();
}

/** Gives the app the whole of a wide window, which the preview otherwise shares with its panel. */
export async function widen(page, size = {width: 1280, height: 800}) {
  await page.addStyleTag({
    content:
      '#panel {display: none !important} #root {width: 100% !important; height: 100% !important; border-radius: 0 !important}',
  });
  await page.setViewportSize(size);
}
