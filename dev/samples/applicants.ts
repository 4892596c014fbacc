import {randomUUID} from 'node:crypto';
import type {User} from '../../domain/account/user';
import {DAY, HOUR} from '../../domain/core/time';
import {chunksOf} from '../../domain/verification/documents';
import {blankForm, type ProfileForm} from '../../domain/verification/form';
import type {Context} from '../../functions/src/core/context';
import {uploadDocumentChunk} from '../../functions/src/verification/documents';
import {submitProfile} from '../../functions/src/verification/submit';
import {createAccount, type SampleAccount} from './accounts';
import {asOf} from './clock';
import {samplePdf} from './documents';
import {sampleLicense} from './therapists';

/** Uploads a file as the app does, and returns its id. */
export async function addDocument(
  context: Context,
  therapistId: string,
  name: string,
  bytes: Buffer,
): Promise<string> {
  const id = randomUUID();
  for (const chunk of chunksOf(id, {name, base64: bytes.toString('base64')})) {
    await uploadDocumentChunk.run(context, therapistId, chunk);
  }
  return id;
}

/** A therapist whose profile waits in the queue, with a licence and a degree. */
export async function createApplicant(
  context: Context,
  {
    form,
    ...account
  }: Omit<SampleAccount, 'role'> & {form?: Partial<ProfileForm>},
): Promise<User> {
  const applicant = await createAccount(context, {
    ...account,
    role: 'therapist',
  });
  const {id, displayName} = applicant;
  const licenseNumber = form?.licenseNumber ?? sampleLicense(id);
  await addDocument(
    context,
    id,
    'licencia.pdf',
    samplePdf('Licencia profesional', displayName, `N.º ${licenseNumber}`),
  );
  await addDocument(
    context,
    id,
    'título.pdf',
    samplePdf('Título de Psicología', displayName),
  );
  await submitProfile.run(context, id, {
    ...blankForm(applicant),
    bio: 'Acompaño duelos y cambios de etapa, con calma y a tu ritmo.',
    specialties: ['grief', 'personalGrowth'],
    price: '110.000',
    licenseNumber,
    ...form,
  });
  return applicant;
}

/** A verifier and a queue of two. The second claims Camila Restrepo's licence, to show the warning. */
export async function seedQueue(context: Context): Promise<void> {
  const ago = (time: number) => asOf(context, context.now() - time);
  await createAccount(context, {role: 'verifier', displayName: 'Vera Molina'});
  await createApplicant(ago(2 * DAY), {
    displayName: 'Paloma Iturbe',
    country: 'ES',
    form: {
      gender: 'female',
      price: '55',
      licenseNumber: 'M-34127',
      training: [
        {
          title: 'Título de Psicología',
          school: 'Universidad de la Meseta',
          year: '2019',
        },
      ],
    },
  });
  await createApplicant(ago(3 * HOUR), {
    displayName: 'Esteban Cárdenas',
    form: {
      gender: 'male',
      bio: 'Trabajo con parejas y familias desde un enfoque sistémico.',
      specialties: ['couples', 'family'],
      licenseNumber: sampleLicense('camila-restrepo'),
    },
  });
}
