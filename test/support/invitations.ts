import {linkTo} from '../../domain/record/patients/invitationCode';
import {createInvitation} from '../../functions/src/record/patients/issueInvitation';
import {drawCode} from '../../src/services/record/patients/drawCode';

export const invite = async ({context}, therapist, label = '') =>
  (await createInvitation.run(context, therapist.id, {label, code: drawCode()}))
    .id;

/** Taps an invitation's link on a phone. It starts the app if the page has left it. */
export const openLink = (phone, code) => phone.page.goto(`/#${linkTo(code)}`);

export async function enterInvitation(phone, text) {
  await phone.field('Código de invitación').fill(text);
  await phone.button('Usar este código').click();
}

export async function chooseInThread(phone, option) {
  await phone.button('Opciones de la conversación').click();
  await phone.button(option).click();
}
