import {readFileSync} from 'node:fs';
import {WEEK} from '../../domain/core/time';
import type {Context} from '../../functions/src/core/context';
import {createAccount, sampleId} from './accounts';
import {seedQueue} from './applicants';
import {seedDesk} from './desk';
import {seedHealth} from './health';
import {seedPractice} from './practice';
import {seedRates} from './rates';
import {ROSTER, portraitFileOf} from './roster';
import {seedScales} from './scales';
import {createTherapist, sampleLicense} from './therapists';

/** Fills an empty project, and leaves one that has accounts alone. Tests make their own patients, so theirs is not `livedIn`. */
export async function seedSamples(
  context: Context,
  {livedIn}: {livedIn?: boolean} = {},
): Promise<void> {
  if ((await context.auth.listUsers(1)).users.length > 0) {
    return;
  }
  const [camila, ...others] = ROSTER.map((therapist, turn) => ({
    ...therapist,
    // One joined each week, and Camila before her first session.
    ...(livedIn && {createdAt: context.now() - (24 - turn) * WEEK}),
    listing: {
      ...therapist.listing,
      photo: readFileSync(portraitFileOf(therapist), 'base64'),
      licenseNumber: sampleLicense(sampleId(therapist.displayName)),
    },
  }));
  async function seedOthers() {
    for (const therapist of others) {
      await createTherapist(context, therapist);
    }
    await seedQueue(context);
    await createAccount(context, {role: 'support', displayName: 'Sol Aguirre'});
  }
  await createTherapist(context, camila!);
  await Promise.all([
    seedOthers(),
    seedRates(context),
    seedScales(context),
    livedIn && seedPractice(context),
  ]);
  if (livedIn) {
    await seedDesk(context, {
      agentId: 'sol-aguirre',
      therapistId: 'andres-ferrer',
    });
    await seedHealth(context);
  }
}
