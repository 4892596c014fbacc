import {plainAmount} from '../core/money';
import type {Country} from '../core/places';
import type {Listing} from '../directory/listing';
import {parsePrice} from '../directory/price';
import type {CredentialDocument} from './documents';
import {profileFormSchema, type ProfileForm} from './form';

export type ProfileStatus =
  'draft' | 'pending' | 'approved' | 'rejected' | 'suspended';

/** What a verifier vouches for. A change to any of it waits for review. */
export interface Credentials {
  name: string;
  licenseNumber: string;
  licenseCountry: Country;
  documents: CredentialDocument[];
}

export type Submission = Credentials & Omit<Listing, 'id'>;

/** `therapistProfiles/{id}`. The therapist writes `draft`, and the server all the rest. */
export interface TherapistProfile {
  id: string;
  /** The form as it was left, which need not be valid. */
  draft?: ProfileForm;
  /** The documents in the form. */
  documents: CredentialDocument[];
  status: ProfileStatus;
  /** Rises with each submission and each decision. */
  revision: number;
  submitted: Submission | null;
  approved: Credentials | null;
  /** Set while a first submission or a change of credentials is in the queue. */
  waitingSince: number | null;
  rejectReason: string | null;
  suspendReason: string | null;
}

/** Until the server first writes, a stored profile holds a draft at most. */
export const profileFrom = (
  id: string,
  stored: Partial<TherapistProfile> | null | undefined,
): TherapistProfile => ({
  id,
  documents: [],
  status: 'draft',
  revision: 0,
  submitted: null,
  approved: null,
  waitingSince: null,
  rejectReason: null,
  suspendReason: null,
  ...stored,
});

/** Null while the form has no readable price or no country. */
export function submissionOf(
  {price, licenseCountry, ...form}: ProfileForm,
  documents: CredentialDocument[],
): Submission | null {
  const priceMinor = parsePrice(price, form.currency);
  return priceMinor && licenseCountry
    ? {...form, priceMinor, licenseCountry, documents}
    : null;
}

export const formOf = ({
  name,
  photo,
  bio,
  gender,
  specialties,
  languages,
  priceMinor,
  currency,
  licenseCountry,
  licenseNumber,
}: Submission): ProfileForm => ({
  name,
  photo,
  bio,
  gender,
  specialties,
  languages,
  price: plainAmount(priceMinor, currency).replace('.00', ''),
  currency,
  licenseCountry,
  licenseNumber,
});

/** Names each public field, so that a licence number or a document can never reach patients. */
export const listingOf = (
  id: string,
  {
    name,
    photo,
    bio,
    gender,
    specialties,
    languages,
    priceMinor,
    currency,
    licenseCountry,
  }: Submission,
): Listing => ({
  id,
  name,
  photo,
  bio,
  gender,
  specialties,
  languages,
  priceMinor,
  currency,
  licenseCountry,
});

/** What patients see: the latest submission, under the credentials that were approved. */
export const publicListing = ({
  id,
  status,
  submitted,
  approved,
}: TherapistProfile): Listing | null =>
  status === 'approved' && submitted && approved
    ? listingOf(id, {...submitted, ...approved})
    : null;

export const credentialsOf = ({
  name,
  licenseNumber,
  licenseCountry,
  documents,
}: Credentials): Credentials => ({
  name,
  licenseNumber,
  licenseCountry,
  documents,
});

const documentIds = ({documents}: Credentials) =>
  documents
    .map(({id}) => id)
    .sort()
    .join();

export const sameCredentials = (a: Credentials, b: Credentials): boolean =>
  a.name === b.name &&
  a.licenseNumber === b.licenseNumber &&
  a.licenseCountry === b.licenseCountry &&
  documentIds(a) === documentIds(b);

export const sameSubmission = (a: Submission, b: Submission): boolean =>
  sameCredentials(a, b) &&
  JSON.stringify(formOf(a)) === JSON.stringify(formOf(b));

/** Whether the form has moved on from what was last submitted. */
export function hasUnsentChanges({
  draft,
  documents,
  submitted,
}: TherapistProfile): boolean {
  if (!submitted) {
    return false;
  }
  const form = profileFormSchema.safeParse(draft ?? formOf(submitted)).data;
  const present = form && submissionOf(form, documents);
  return !present || !sameSubmission(present, submitted);
}

/** Only the digits count, since one licence is written `T.P. 123.456` or `0123456`. */
export const licenseKeyOf = ({
  licenseCountry,
  licenseNumber,
}: Credentials): string =>
  `${licenseCountry}:${licenseNumber.replace(/\D/g, '').replace(/^0+/, '')}`;

export function afterSubmitting(
  profile: TherapistProfile,
  submitted: Submission,
  now: number,
): TherapistProfile {
  const {approved, status, waitingSince} = profile;
  const needsReview = !approved || !sameCredentials(approved, submitted);
  return {
    ...profile,
    submitted,
    documents: submitted.documents,
    status: approved ? status : 'pending',
    revision: profile.revision + 1,
    // A correction keeps its place in the queue.
    waitingSince: needsReview ? (waitingSince ?? now) : null,
    rejectReason: null,
  };
}
