import type {Context} from '../../functions/src/core/context';
import {seedQueue} from './applicants';
import {createPatient} from './patients';
import {ROSTER} from './roster';
import {createTherapist} from './therapists';

/** Fills an empty project, and leaves one that has accounts alone. */
export async function seedSamples(context: Context): Promise<void> {
  if ((await context.auth.listUsers(1)).users.length > 0) {
    return;
  }
  for (const therapist of ROSTER) {
    await createTherapist(context, therapist);
  }
  await seedQueue(context);
  await createPatient(context, {displayName: 'Lucía Mora'});
  await createPatient(context, {displayName: 'Tomás Vidal', country: 'ES'});
}
