import fc from 'fast-check';
import {weekly} from '../../dev/samples/therapists';
import {BANDS, bandsIn, ceilingOf} from '../../domain/directory/bands';
import {STARTING_RATES} from '../../domain/directory/rates';
import {packRow, rowOf} from '../../domain/directory/row';
import {
  SCALE,
  TIMES_OF_DAY,
} from '../../domain/directory/matching/questionnaire';
import {WIDEST_MARKET} from '../../domain/core/market';
import {COUNTRIES} from '../../domain/core/places';
import {busyAt} from '../../domain/scheduling/schedule';
import {noticeHoursOf} from '../../domain/scheduling/availability';
import {listFreeSlots} from '../../domain/scheduling/slots';
import {GENDERS, SPECIALTIES} from '../../domain/directory/listing';
import {DAY, MINUTE} from '../../domain/core/time';
import {shardOf} from '../../functions/src/collections/queries';

const oneOf = values => fc.constantFrom(...values);
const sample = (arbitrary, numRuns, seed) =>
  fc.sample(arbitrary, {numRuns, seed, unbiased: true});

export const sampleAnswers = (count, seed) =>
  sample(
    fc.record({
      mood: oneOf(SCALE),
      anxiety: oneOf(SCALE),
      sleep: oneOf(SCALE),
      mainConcern: oneOf(SPECIALTIES),
      secondConcern: oneOf([...SPECIALTIES, 'none']),
      gender: oneOf([...GENDERS, 'any']),
      language: oneOf(['es', 'en', 'pt']),
      budget: oneOf(BANDS),
      timeOfDay: oneOf(TIMES_OF_DAY),
    }),
    count,
    seed,
  );

const traits = fc.record({
  country: oneOf(WIDEST_MARKET.therapistCountries),
  specialties: fc.subarray([...SPECIALTIES], {minLength: 1, maxLength: 4}),
  languages: oneOf([
    ['es'],
    ['es'],
    ['es'],
    ['es', 'en'],
    ['pt'],
    ['pt', 'es'],
  ]),
  gender: oneOf([...GENDERS, null]),
  pricePercent: fc.integer({min: 15, max: 120}),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  fromHour: fc.integer({min: 7, max: 15}),
  hours: fc.integer({min: 1, max: 8}),
  bookedDays: oneOf([0, 0, 0, 1, 3, 10]),
  hasHold: oneOf([true, false, false, false, false]),
});

function documentsOf(id, trait, now) {
  const {country, specialties, languages, gender, fromHour} = trait;
  const {currency, zones} = COUNTRIES[country];
  const listing = {
    id,
    name: `Terapeuta Número ${id}`,
    photo: null,
    bio: 'Acompaño a personas adultas.',
    specialties,
    languages,
    gender,
    priceMinor:
      (ceilingOf(4, currency, STARTING_RATES) * trait.pricePercent) / 100,
    currency,
    licenseCountry: country,
  };
  const availability = {
    timezone: zones[0],
    rules: weekly(trait.weekdays, fromHour, fromHour + trait.hours),
    exceptions: [],
  };
  const taken = [
    {
      bookingId: 'booked',
      start: now,
      end: now + trait.bookedDays * DAY,
      expiresAt: null,
    },
  ];
  const slots = listFreeSlots({
    ...availability,
    now,
    from: now,
    to: now + 30 * DAY,
    busy: taken,
  });
  if (trait.hasHold && slots.length > 0) {
    const [start] = slots;
    taken.push({
      bookingId: 'held',
      start,
      end: start + 50 * MINUTE,
      expiresAt: now + 10 * MINUTE,
    });
  }
  return {
    listing,
    availability,
    taken,
    row: packRow(rowOf(listing, slots), now, noticeHoursOf(availability)),
  };
}

/** Stores approved therapists in bulk: some with no hours, some booked up, some with a slot on hold. */
export async function seedTherapists({db, now}, count, seed) {
  const shards = {};
  const people = [...sample(traits, count, seed).entries()];
  while (people.length > 0) {
    const batch = db.batch();
    for (const [index, trait] of people.splice(0, 150)) {
      const id = `t${index}`;
      const {listing, availability, taken, row} = documentsOf(id, trait, now());
      batch.set(db.doc(`therapistListings/${id}`), listing);
      batch.set(db.doc(`availability/${id}`), availability);
      batch.set(db.doc(`schedules/${id}`), {taken});
      (shards[shardOf(db, id).path] ??= {})[id] = row;
    }
    await batch.commit();
  }
  await Promise.all(
    Object.entries(shards).map(([path, rows]) =>
      db.doc(path).set(rows, {merge: true}),
    ),
  );
}

/** Every therapist, from their own three documents and not from the directory. */
export async function readEveryone({db, now}) {
  const [listings, hours, schedules] = await Promise.all(
    ['therapistListings', 'availability', 'schedules'].map(async path => {
      const {docs} = await db.collection(path).get();
      return new Map(docs.map(document => [document.id, document.data()]));
    }),
  );
  return [...listings.values()].map(listing => ({
    ...listing,
    slotsThisWeek: listFreeSlots({
      ...hours.get(listing.id),
      now: now(),
      from: now(),
      to: now() + 7 * DAY,
      busy: busyAt(schedules.get(listing.id), now()),
    }),
  }));
}

/** The five best scores for a patient in Colombia, by a second writing of the formula that shares no code with the first. */
export function bestScores(
  everyone,
  {mainConcern, secondConcern, anxiety, mood, language, budget},
) {
  const lesser = [
    secondConcern,
    anxiety > 3 && 'anxiety',
    mood < 3 && 'depression',
  ].filter(need => SPECIALTIES.includes(need) && need !== mainConcern);
  const bandOf = bandsIn('COP', STARTING_RATES);
  const needs = [mainConcern, mainConcern, mainConcern, ...new Set(lesser)];
  return everyone
    .map(({specialties, languages, priceMinor, currency, slotsThisWeek}) => {
      const over = bandOf({priceMinor, currency}) - budget;
      return (
        (0.5 * needs.filter(need => specialties.includes(need)).length) /
          needs.length +
        (languages.includes(language) ? 0.2 : 0) +
        (over <= 0 ? 0.15 : 0) +
        (over === 1 ? 0.075 : 0) +
        (slotsThisWeek.length > 0 ? 0.15 : 0)
      );
    })
    .sort((a, b) => b - a)
    .slice(0, 5)
    .map(score => Number(score.toFixed(6)));
}
