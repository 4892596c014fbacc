import {randomUUID} from 'node:crypto';
import {createApplicant} from '../../dev/samples/applicants';
import {HOUR} from '../../domain/core/time';
import {ALWAYS_OPEN} from './checkout';
import {payingIn} from './paying';
import {toggle} from './practice';

/** A patient, and a therapist who is always open and whose name finds nobody else. */
export const pairOn = server =>
  Promise.all([
    server.patient(),
    server.therapist({
      displayName: `Sara ${randomUUID().slice(0, 8)}`,
      rules: ALWAYS_OPEN,
    }),
  ]);

/** The server carries out the phone's next such call, and its reply never arrives. `lost` resolves at that moment. */
export async function loseReply({page}, name) {
  let lose;
  const lost = new Promise(resolve => (lose = resolve));
  await page.route(
    `**/${name}`,
    route =>
      route
        .fetch()
        .then(() => route.abort())
        .then(lose),
    {times: 1},
  );
  return {lost};
}

/** Earns the therapist a session's share at once. */
export async function cancelLate(server, patient, therapist) {
  const session = await server.session(
    patient,
    therapist,
    Date.now() + 3 * HOUR,
  );
  await payingIn(server).cancel(patient, {bookingId: session.id});
}

/** An applicant who has changed the form since sending it. */
export async function applicantWithEdits({context}) {
  const applicant = await createApplicant(context, {
    id: randomUUID(),
    displayName: 'Olga Serna',
  });
  await context.db
    .doc(`therapistProfiles/${applicant.id}`)
    .update({'draft.name': 'Olga Sin Enviar'});
  return applicant;
}

/** From Home: links Google Calendar, then takes its access away at Google. */
export async function linkAndRevokeCalendar(phone, {email}) {
  await phone.button('Horarios').click();
  await toggle(phone, 'Google Calendar').click();
  await phone.button('Allow').click();
  await phone.text('Última sincronización').waitFor();
  await phone.page.request.delete(
    `/stand-ins/google/accounts/${email}/consent`,
  );
}
