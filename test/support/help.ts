import {randomUUID} from 'node:crypto';
import {returnedOf} from '../../domain/payments/payment';
import {closeCase} from '../../functions/src/support/cases/closeCase';
import {addMessage} from '../../functions/src/support/cases/messages';

const staff = {id: 'staff-id', name: 'Sol Aguirre'};

/** What staff do with a case. */
export const staffIn = world => ({
  write: (caseId, party, text) =>
    addMessage(world.context, caseId, {
      party,
      staff,
      messageId: randomUUID(),
      text,
    }),

  async decide(caseId, {refundMinor = 0, coverMinor = 0, ...rest} = {}) {
    const {bookingId} = await world.read(`supportCases/${caseId}`);
    const payment = bookingId && (await world.read(`payments/${bookingId}`));
    return closeCase(world.context, caseId, {
      staff,
      outcome: 'answered',
      note: 'Nota interna',
      remedy: payment && {
        refundMinor,
        coverMinor,
        retryRefund: false,
        returnedMinor: returnedOf(payment),
      },
      ...rest,
    });
  },
});

/** A call of twelve minutes, for `endedSession`. The therapist earns it. */
export const SHORT_CALL = {patient: 12, therapist: 20};

export async function tellTeam(phone, reason, text) {
  await phone.radio(reason).click();
  await phone.field('Cuéntanos qué pasó').fill(text);
}

export async function openHelp(phone) {
  await phone.button('Tu cuenta').click();
  await phone.button('Ayuda').click();
}

export const letters = ({page}) =>
  page.getByTestId('letter').filter({visible: true});
