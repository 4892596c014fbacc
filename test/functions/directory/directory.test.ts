import {weekly} from '../../../dev/samples/therapists';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {browseTherapists} from '../../../functions/src/directory/browseTherapists';
import {readRows, withdrawListing} from '../../../functions/src/directory/rows';
import {
  refreshOnAvailability,
  refreshOnBooking,
  renewDirectory,
} from '../../../functions/src/directory/refresh';
import {readEveryone, seedTherapists} from '../../support/population';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const rows = () => readRows(world.context.db, world.clock.now);
const setRules = ({id}, rules) =>
  world.context.db.doc(`availability/${id}`).update({rules});

test('browsing searches names as people type them, and combines filters', async () => {
  const patient = await world.patient();
  await world.therapist({id: 'maria', displayName: 'María José Núñez'});
  await world.therapist({
    id: 'joao',
    displayName: 'João D’Ávila',
    rules: weekly([2], 9, 12),
    listing: {
      languages: ['pt', 'es'],
      specialties: ['grief'],
      priceMinor: 14_000_001,
      licenseCountry: 'BR',
      gender: 'male',
      approaches: ['gestalt', 'emdr'],
    },
  });
  await world.therapist({id: 'mario', displayName: 'Mario Paz', rules: []});

  for (const [filters, ids] of [
    [{}, 'maria joao mario'],
    [{search: '  NUNEZ,  maria-jose '}, 'maria'],
    [{search: "joao d'avila"}, 'joao'],
    [{search: 'marí'}, 'maria mario'],
    [{search: '(.*'}, ''],
    [{specialty: 'grief'}, 'joao'],
    [{language: 'pt'}, 'joao'],
    [{country: 'CO'}, 'maria mario'],
    [{gender: 'male'}, 'joao'],
    [{approach: 'emdr'}, 'joao'],
    [{approach: 'emdr', country: 'CO'}, ''],
    [{budget: 2}, 'maria mario'],
    [{freeThisWeek: true}, 'maria joao'],
    [{search: 'mari', freeThisWeek: true, budget: 3}, 'maria'],
  ]) {
    const {offers} = await world.call(browseTherapists, patient, filters);
    expect([filters, offers.map(({listing}) => listing.id).join(' ')]).toEqual([
      filters,
      ids,
    ]);
  }
});

test('pages show everyone once, while slots pass between them', async () => {
  await seedTherapists(world.context, 25, 3);
  const patient = await world.patient();
  const pages = [];

  for (let after; after !== null; world.clock.now += 5 * HOUR) {
    const {offers, next} = await world.call(browseTherapists, patient, {after});
    expect(
      offers.filter(({nextSlot}) => nextSlot && nextSlot <= world.clock.now),
    ).toEqual([]);
    pages.push(offers.map(({listing}) => listing.id));
    after = next;
  }

  expect(pages.map(page => page.length)).toEqual([10, 10, 5]);
  expect(new Set(pages.flat()).size).toBe(25);
});

test('a row that is behind shows no one who is unlisted or not free', async () => {
  const [unlisted, closed, open] = [
    await world.therapist(),
    await world.therapist(),
    await world.therapist(),
  ];
  await world.context.db.doc(`therapistListings/${unlisted.id}`).delete();
  await setRules(closed, []);

  expect(
    await world.call(browseTherapists, await world.patient(), {
      freeThisWeek: true,
    }),
  ).toMatchObject({
    offers: [{listing: {id: open.id}}],
    next: null,
  });
});

test('a row follows hours, bookings and withdrawal, and a late trigger revives none', async () => {
  const therapist = await world.therapist();
  const tuesdayAt9 = START + DAY + 2 * HOUR;
  const nextSlots = async () => (await rows()).map(({slots}) => slots[0]);

  await setRules(therapist, weekly([2], 9, 11));
  await refreshOnAvailability.run(world.context, therapist.id);
  expect(await nextSlots()).toEqual([tuesdayAt9]);

  const booking = await world.session(
    await world.patient(),
    therapist,
    tuesdayAt9,
  );
  await refreshOnBooking.run(world.context, booking.id);
  expect(await nextSlots()).toEqual([tuesdayAt9 + HOUR]);

  await withdrawListing(world.context, therapist.id);
  expect(await rows()).toEqual([]);
  await refreshOnBooking.run(world.context, booking.id);
  await refreshOnBooking.run(world.context, 'a-released-hold');
  expect(await rows()).toEqual([]);
});

test('a refresh that is overtaken by a newer one leaves the newer hours', async () => {
  const therapist = await world.therapist();
  const {db} = world.context;
  jest.spyOn(db, 'getAll').mockImplementationOnce(async (...references) => {
    const outdated = await db.getAll(...references);
    await setRules(therapist, []);
    await refreshOnAvailability.run(world.context, therapist.id);
    return outdated;
  });

  await refreshOnAvailability.run(world.context, therapist.id);

  expect(await rows()).toMatchObject([{slots: []}]);
});

test('the daily job carries on where it stopped, and its next run renews every row', async () => {
  await seedTherapists(world.context, 30, 5);
  world.clock.now += 40 * DAY + MINUTE;
  const free = (await readEveryone(world.context))
    .filter(({slotsThisWeek}) => slotsThisWeek.length > 0)
    .map(({id}) => id);
  const renewed = async () => {
    await renewDirectory.run(world.context);
    return (await rows())
      .filter(({slots}) => slots.length > 0)
      .map(({id}) => id)
      .sort();
  };

  await world.context.db.doc('jobCursors/renewDirectory').set({after: 't3'});
  expect(await renewed()).toEqual(free.filter(id => id > 't3'));
  expect(await renewed()).toEqual(free);
});
