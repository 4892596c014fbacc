import {z} from 'zod';
import {languageSchema, type Language} from '../core/language';
import {defineCall} from '../core/serverCall';

/** Raise a purpose's version whenever its text changes: everyone is then asked again. */
export const CONSENT_VERSIONS = {healthData: 1, remoteCare: 1, assistant: 1};

export type ConsentPurpose = keyof typeof CONSENT_VERSIONS;
export const PURPOSES = Object.keys(CONSENT_VERSIONS) as ConsentPurpose[];

export const REQUIRED_CONSENTS: ConsentPurpose[] = ['healthData', 'remoteCare'];

interface ConsentGrant {
  purpose: ConsentPurpose;
  version: number;
  /** The language that the text was read in. */
  language: Language;
  grantedAt: number;
  withdrawnAt?: number;
}

/** `consents/{userId}`. Withdrawn grants and those of earlier versions stay, as proof. */
export interface Consents {
  grants: ConsentGrant[];
  /** The purposes with a grant that stands, for the security rules, which cannot search `grants`. */
  inForce: ConsentPurpose[];
}

/** Whether a purpose was last given or withdrawn, in any version. Null if it was never given. */
export function consentStatusOf(
  consents: Pick<Consents, 'grants'> | null | undefined,
  purpose: ConsentPurpose,
): {state: 'given' | 'withdrawn'; since: number} | null {
  const last = consents?.grants
    .filter(grant => grant.purpose === purpose)
    .pop();
  if (!last) {
    return null;
  }
  return last.withdrawnAt === undefined
    ? {state: 'given', since: last.grantedAt}
    : {state: 'withdrawn', since: last.withdrawnAt};
}

export const consentsOf = (grants: ConsentGrant[]): Consents => ({
  grants,
  inForce: PURPOSES.filter(
    purpose => consentStatusOf({grants}, purpose)?.state === 'given',
  ),
});

/** The grant that stands for a purpose's present text. */
export const grantOf = (
  consents: Consents | null | undefined,
  purpose: ConsentPurpose,
): ConsentGrant | undefined =>
  consents?.grants.find(
    grant =>
      grant.purpose === purpose &&
      grant.withdrawnAt === undefined &&
      grant.version === CONSENT_VERSIONS[purpose],
  );

export const missingConsents = (
  consents: Consents | null | undefined,
  needed: readonly ConsentPurpose[],
): ConsentPurpose[] => needed.filter(purpose => !grantOf(consents, purpose));

export const grantConsentsCall = defineCall<Consents>()({
  name: 'grantConsents',
  roles: ['patient'],
  hourlyLimit: 30,
  input: z.strictObject({
    /** The version of each text that the patient was shown. */
    versions: z.partialRecord(z.enum(PURPOSES), z.int()),
    language: languageSchema,
  }),
});

/** It has no hourly limit, because a withdrawal is never refused. */
export const withdrawConsentCall = defineCall()({
  name: 'withdrawConsent',
  roles: ['patient'],
  input: z.strictObject({purpose: z.enum(PURPOSES)}),
});
