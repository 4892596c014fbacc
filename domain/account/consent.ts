import {z} from 'zod';
import {languageSchema, type Language} from '../language';
import {defineCall} from '../serverCall';

/** Raise a purpose's version whenever its text changes: everyone is then asked again. */
export const CONSENT_VERSIONS = {healthData: 1, remoteCare: 1, assistant: 1};

export type ConsentPurpose = keyof typeof CONSENT_VERSIONS;
const PURPOSES = Object.keys(CONSENT_VERSIONS) as ConsentPurpose[];

export const REQUIRED_CONSENTS: ConsentPurpose[] = ['healthData', 'remoteCare'];

export interface ConsentGrant {
  purpose: ConsentPurpose;
  version: number;
  /** The language that the text was read in. */
  language: Language;
  grantedAt: number;
}

/** `consents/{userId}`. Grants of earlier versions stay, as proof. */
export interface Consents {
  grants: ConsentGrant[];
}

export const missingConsents = (
  consents: Consents | null | undefined,
  needed: readonly ConsentPurpose[],
): ConsentPurpose[] =>
  needed.filter(
    purpose =>
      !consents?.grants.some(
        grant =>
          grant.purpose === purpose &&
          grant.version === CONSENT_VERSIONS[purpose],
      ),
  );

export const grantConsentsCall = defineCall()({
  name: 'grantConsents',
  roles: ['patient'],
  input: z.strictObject({
    /** The version of each text that the patient was shown. */
    versions: z.partialRecord(z.enum(PURPOSES), z.int()),
    language: languageSchema,
  }),
});
