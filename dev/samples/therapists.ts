import {createHash, randomUUID} from 'node:crypto';
import type {User} from '../../domain/account/user';
import {COUNTRIES} from '../../domain/core/places';
import type {Listing} from '../../domain/directory/listing';
import type {
  Availability,
  AvailabilityRule,
} from '../../domain/scheduling/availability';
import {afterSubmitting, profileFrom} from '../../domain/verification/profile';
import {afterVerdict} from '../../domain/verification/review';
import {availabilities, listings} from '../../functions/src/collections';
import type {Context} from '../../functions/src/core/context';
import {encrypt} from '../../functions/src/core/encryption';
import {refreshDirectoryRow} from '../../functions/src/scheduling/slots/publish';
import {chunkOf, fileOf} from '../../functions/src/verification/files';
import {writeProfile} from '../../functions/src/verification/profiles';
import {createAccount, type SampleAccount} from './accounts';
import {samplePdf} from './documents';

export type SampleTherapist = Omit<SampleAccount, 'role'> &
  Partial<Availability> & {listing?: Partial<Listing>};

export const weekly = (
  weekdays: number[],
  fromHour: number,
  toHour: number,
): AvailabilityRule[] =>
  weekdays.map(weekday => ({
    weekday,
    startMinute: fromHour * 60,
    endMinute: toHour * 60,
  }));

export const sampleLicense = (therapistId: string): string =>
  String(createHash('sha256').update(therapistId).digest().readUIntBE(0, 3));

/** In one write and with no call, because nearly every test starts from an approved therapist. */
async function approveAndPublish(context: Context, listing: Listing) {
  const {db, settings, now} = context;
  const {id, ...shown} = listing;
  const licenseNumber = shown.licenseNumber ?? sampleLicense(id);
  const pdf = samplePdf(
    'Licencia profesional',
    shown.name,
    `N.º ${licenseNumber}`,
  );
  const document = {
    id: randomUUID(),
    name: 'licencia.pdf',
    type: 'pdf' as const,
    size: pdf.length,
  };
  const file = fileOf(db, id, document.id);
  const chunk = chunkOf(file, 0);
  const blank = profileFrom(id, null);
  const pending = afterSubmitting(
    blank,
    {
      ...shown,
      licenseNumber,
      showsLicense: !!shown.licenseNumber,
      documents: [document],
    },
    now(),
  );
  await db.runTransaction(async transaction => {
    transaction.set(file, {
      ownerId: id,
      document,
      chunksReceived: 1,
      discardAt: null,
    });
    transaction.set(chunk, {encrypted: encrypt(settings, chunk.path, pdf)});
    writeProfile(
      context,
      transaction,
      blank,
      afterVerdict(pending, 'approve', ''),
    );
  });
  await listings(db).doc(id).set(listing);
  await refreshDirectoryRow(context, id);
}

/** An approved therapist with published hours, by default 08:00 to 20:00 every day. */
export async function createTherapist(
  context: Context,
  {
    listing,
    rules = weekly([0, 1, 2, 3, 4, 5, 6], 8, 20),
    exceptions = [],
    firstMeeting,
    notTakingNew,
    country = 'CO',
    ...account
  }: SampleTherapist,
): Promise<User> {
  const therapist = await createAccount(context, {
    ...account,
    country,
    role: 'therapist',
  });
  await availabilities(context.db)
    .doc(therapist.id)
    .set({
      timezone: therapist.timezone,
      rules,
      exceptions,
      ...(firstMeeting && {firstMeeting}),
      ...(notTakingNew && {notTakingNew}),
    });
  await approveAndPublish(context, {
    id: therapist.id,
    name: therapist.displayName,
    photo: null,
    bio: 'Acompaño a personas adultas con un enfoque cercano y basado en la evidencia.',
    specialties: ['anxiety'],
    languages: ['es'],
    gender: null,
    priceMinor: 12_000_000,
    currency: COUNTRIES[country].currency,
    licenseCountry: country,
    ...listing,
  });
  return therapist;
}
