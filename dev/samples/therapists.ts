import type {User} from '../../domain/account/user';
import {COUNTRIES} from '../../domain/places';
import type {
  Availability,
  AvailabilityRule,
} from '../../domain/scheduling/availability';
import type {Listing} from '../../domain/therapist/listing';
import type {Context} from '../../functions/src/core/context';
import {publishListing} from '../../functions/src/directory/publish';
import {availability} from '../../functions/src/scheduling/hours';
import {createAccount, type SampleAccount} from './accounts';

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

/** An approved therapist with published hours, by default 08:00 to 20:00 every day. */
export async function createTherapist(
  context: Context,
  {
    listing,
    rules = weekly([0, 1, 2, 3, 4, 5, 6], 8, 20),
    exceptions = [],
    country = 'CO',
    ...account
  }: SampleTherapist,
): Promise<User> {
  const therapist = await createAccount(context, {
    ...account,
    country,
    role: 'therapist',
  });
  await availability(context.db)
    .doc(therapist.id)
    .set({timezone: therapist.timezone, rules, exceptions});
  await publishListing(context, {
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
