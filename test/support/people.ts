import {randomUUID} from 'node:crypto';
import {createAccount} from '../../dev/samples/accounts';
import {createPatient} from '../../dev/samples/patients';
import {bookSession} from '../../dev/samples/sessions';
import {createTherapist} from '../../dev/samples/therapists';

/** Makes people and sessions that belong to one test alone, and calls handlers as them. */
export const peopleIn = context => ({
  context,
  call: (endpoint, user, input = {}, origin = {signInProvider: 'google.com'}) =>
    endpoint.run(context, user?.id, input, origin),
  read: async path => (await context.db.doc(path).get()).data(),
  patient: (sample = {}) =>
    createPatient(context, {
      id: randomUUID(),
      displayName: 'Elena Paz',
      ...sample,
    }),
  therapist: (sample = {}) =>
    createTherapist(context, {
      id: randomUUID(),
      displayName: 'Sara Quintero',
      ...sample,
    }),
  account: (role, sample = {}) =>
    createAccount(context, {
      id: randomUUID(),
      displayName: 'Noa Ríos',
      role,
      ...sample,
    }),
  session: (patient, therapist, startAt) =>
    bookSession(context, {
      patientId: patient.id,
      therapistId: therapist.id,
      startAt,
    }),
});
