import {
  CONSENT_VERSIONS,
  REQUIRED_CONSENTS,
  type ConsentPurpose,
} from '../../domain/account/consent';
import type {User} from '../../domain/account/user';
import {grantConsents} from '../../functions/src/account/consents';
import type {Context} from '../../functions/src/core/context';
import {createAccount, type SampleAccount} from './accounts';

export type SamplePatient = Omit<SampleAccount, 'role'> & {
  consents?: ConsentPurpose[];
};

export async function createPatient(
  context: Context,
  {consents = REQUIRED_CONSENTS, ...account}: SamplePatient,
): Promise<User> {
  const patient = await createAccount(context, {...account, role: 'patient'});
  const versions = Object.fromEntries(
    consents.map(purpose => [purpose, CONSENT_VERSIONS[purpose]]),
  );
  await grantConsents.run(context, patient.id, {
    versions,
    language: patient.language,
  });
  return patient;
}
