import type {User} from '../account/user';
import {plainAmount} from '../core/money';
import type {Country} from '../core/places';
import type {Listing, Training} from '../directory/listing';
import {parsePrice} from '../directory/price';
import type {CredentialDocument} from './documents';
import {changesBetween, isSameValue, type ProfileDraft} from './draft';
import {blankForm, profileFormSchema, type ProfileForm} from './form';

export type ProfileStatus =
  'draft' | 'pending' | 'approved' | 'rejected' | 'suspended';

/** What a verifier vouches for. A change to any of it waits for review. */
export interface Credentials {
  name: string;
  licenseNumber: string;
  licenseCountry: Country;
  training?: Training[];
  documents: CredentialDocument[];
}

export type SubmittedProfile = Credentials &
  Omit<Listing, 'id' | keyof Credentials> & {
    /** Version 1 promised that only verifiers would see the number, and stored no choice. */
    showsLicense?: boolean;
  };

/** `therapistProfiles/{id}`. The therapist writes `draft`, and the server all the rest. */
export interface TherapistProfile {
  id: string;
  /** Written field by field, so that two phones can edit it. */
  draft?: ProfileDraft;
  /** The documents in the form. */
  documents: CredentialDocument[];
  status: ProfileStatus;
  /** Rises with each submission and each decision. */
  revision: number;
  submitted: SubmittedProfile | null;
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
export function submittedProfileOf(
  {price, licenseCountry, practisingSince, ...form}: ProfileForm,
  documents: CredentialDocument[],
): SubmittedProfile | null {
  const priceMinor = parsePrice(price, form.currency);
  return priceMinor && licenseCountry
    ? {
        ...form,
        priceMinor,
        licenseCountry,
        practisingSince: Number(practisingSince) || null,
        documents,
      }
    : null;
}

/** Names each field that is the same in a form and a listing, so that nothing else can reach patients. */
const publicFieldsOf = ({
  name,
  photo,
  bio,
  gender,
  specialties,
  languages,
  approaches = [],
  firstSession = '',
  currency,
  licenseCountry,
  training = [],
}: SubmittedProfile) => ({
  name,
  photo,
  bio,
  gender,
  specialties,
  languages,
  approaches,
  firstSession,
  currency,
  licenseCountry,
  training,
});

export const formOf = (submission: SubmittedProfile): ProfileForm => ({
  ...publicFieldsOf(submission),
  practisingSince: String(submission.practisingSince ?? ''),
  price: plainAmount(submission.priceMinor, submission.currency).replace(
    '.00',
    '',
  ),
  licenseNumber: submission.licenseNumber,
  showsLicense: submission.showsLicense ?? false,
});

/** The form as it was left. */
export const presentForm = (
  {draft, submitted}: TherapistProfile,
  user: User,
): ProfileForm => ({
  ...(submitted ? formOf(submitted) : blankForm(user)),
  ...draft,
});

export const listingOf = (
  id: string,
  submission: SubmittedProfile,
): Listing => ({
  id,
  ...publicFieldsOf(submission),
  practisingSince: submission.practisingSince ?? null,
  priceMinor: submission.priceMinor,
  licenseNumber: submission.showsLicense ? submission.licenseNumber : null,
});

export const credentialsOf = ({
  name,
  licenseNumber,
  licenseCountry,
  training = [],
  documents,
}: Credentials): Credentials => ({
  name,
  licenseNumber,
  licenseCountry,
  training,
  documents,
});

/** The latest submission, under the credentials that were approved. */
export const approvedSubmission = ({
  submitted,
  approved,
}: TherapistProfile): SubmittedProfile | null =>
  submitted && approved && {...submitted, ...credentialsOf(approved)};

/** What patients see. */
export function publicListing(profile: TherapistProfile): Listing | null {
  const submission = approvedSubmission(profile);
  return profile.status === 'approved' && submission
    ? listingOf(profile.id, submission)
    : null;
}

export const awaitsLicenseChoice = ({
  submitted,
}: Partial<Pick<TherapistProfile, 'submitted'>>): boolean =>
  !!submitted && submitted.showsLicense === undefined;

const documentIds = ({documents}: Credentials) =>
  documents
    .map(({id}) => id)
    .sort()
    .join();

export const sameCredentials = (a: Credentials, b: Credentials): boolean =>
  a.name === b.name &&
  a.licenseNumber === b.licenseNumber &&
  a.licenseCountry === b.licenseCountry &&
  isSameValue(a.training ?? [], b.training ?? []) &&
  documentIds(a) === documentIds(b);

export const sameSubmission = (
  a: SubmittedProfile,
  b: SubmittedProfile,
): boolean =>
  sameCredentials(a, b) &&
  Object.keys(changesBetween(formOf(a), formOf(b))).length === 0;

/** Whether the form has moved on from what was last submitted. */
export function hasUnsentChanges({
  draft,
  documents,
  submitted,
}: TherapistProfile): boolean {
  if (!submitted) {
    return false;
  }
  const form = profileFormSchema.safeParse({
    ...formOf(submitted),
    ...draft,
  }).data;
  const present = form && submittedProfileOf(form, documents);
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
  submitted: SubmittedProfile,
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
