import {weekly} from '../../../dev/samples/therapists';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {STARTING_RATES} from '../../../domain/directory/rates';
import {withdrawListing} from '../../../functions/src/directory/rows';
import {matchTherapists} from '../../../functions/src/directory/matchTherapists';
import {reopenMatches} from '../../../functions/src/directory/reopenMatches';
import {closeThread} from '../../../functions/src/messages/closeThread';
import {saveAnswers} from '../../support/answers';
import {
  bestScores,
  readEveryone,
  sampleAnswers,
  seedTherapists,
} from '../../support/population';
import {countReads} from '../../support/reads';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const MONDAYS_AT_8 = weekly([1], 8, 9);

async function patientWhoAnswered(sample?) {
  const patient = await world.patient(sample);
  await saveAnswers(world.context, patient);
  return patient;
}

/** Puts today's 08:00 on hold, with no trigger to tell the directory. */
const hold = ({id}) =>
  world.context.db.doc(`schedules/${id}`).set({
    taken: [
      {
        bookingId: 'held',
        start: START + HOUR,
        end: START + 110 * MINUTE,
        expiresAt: world.clock.now + 10 * MINUTE,
      },
    ],
  });

test('gives the five scores of ranking everyone in at most 75 reads, also from rows two days old', async () => {
  await seedTherapists(world.context, 120, 7);
  const patient = await world.patient();

  for (const now of [START, START + 2 * DAY]) {
    world.clock.now = now;
    const everyone = await readEveryone(world.context);
    for (const answers of sampleAnswers(4, now)) {
      await saveAnswers(world.context, patient, answers);
      const {result, reads} = await countReads(() =>
        world.call(matchTherapists, patient),
      );

      expect(result.matches.map(({score}) => score)).toEqual(
        bestScores(everyone, answers),
      );
      expect(reads).toBeGreaterThan(30);
      expect(reads).toBeLessThanOrEqual(75);
    }
  }
});

test('the next slot follows a hold, its lapse, the minimum notice and the clock, with no job having run', async () => {
  const patient = await patientWhoAnswered();
  world.clock.now = START - HOUR;
  await hold(await world.therapist({rules: MONDAYS_AT_8}));
  const today = {nextSlot: START + HOUR, score: 1};
  const nextMonday = START + HOUR + 7 * DAY;

  for (const [elapsed, expected] of [
    [-HOUR, {nextSlot: nextMonday, score: 0.85}],
    [-50 * MINUTE + 1, today],
    [1, {nextSlot: nextMonday, score: 0.85}],
    [2 * HOUR, {nextSlot: nextMonday, score: 1}],
    [70 * DAY, {nextSlot: START + HOUR + 70 * DAY, score: 1}],
  ]) {
    world.clock.now = START + elapsed;
    expect((await world.call(matchTherapists, patient)).matches).toMatchObject([
      expected,
    ]);
  }
});

test('finds the best match behind ten rows that a hold flatters', async () => {
  const patient = await patientWhoAnswered();
  await Promise.all(
    Array.from({length: 10}, async () =>
      hold(await world.therapist({rules: MONDAYS_AT_8})),
    ),
  );
  const dearer = await world.therapist({listing: {priceMinor: 19_000_000}});

  const {matches} = await world.call(matchTherapists, patient);

  expect(matches.map(({score}) => score)).toEqual([
    0.925, 0.85, 0.85, 0.85, 0.85,
  ]);
  expect(matches[0].listing.id).toBe(dearer.id);
});

test('reopened matches are the same people as they stand today', async () => {
  const patient = await patientWhoAnswered();
  const [steady, busy, suspended] = [
    await world.therapist(),
    await world.therapist(),
    await world.therapist(),
  ];
  expect(await world.call(reopenMatches, patient)).toBeNull();
  const first = await world.call(matchTherapists, patient);
  expect(await world.call(reopenMatches, patient)).toEqual(first);

  const {picks} = await world.read(`matches/${patient.id}`);
  await world.context.db.doc(`matches/${patient.id}`).update({
    summary: 'Resumen',
    picks: picks.map(pick => ({...pick, reason: 'Tiene horas'})),
  });
  await world.therapist();
  await withdrawListing(world.context, suspended.id);
  await world.context.db.doc(`availability/${busy.id}`).update({rules: []});
  world.clock.now += DAY;

  expect(await world.call(reopenMatches, patient)).toMatchObject({
    summary: 'Resumen',
    matches: [
      {
        listing: {id: steady.id},
        nextSlot: START + DAY + HOUR,
        score: 1,
        reason: 'Tiene horas',
      },
      {listing: {id: busy.id}, nextSlot: null, score: 0.85, reason: ''},
    ],
  });
});

test('a tie that arises later also goes to the patient’s own country', async () => {
  const patient = await patientWhoAnswered({country: 'MX'});
  const abroad = await world.therapist();
  const local = await world.therapist({
    listing: {licenseCountry: 'MX'},
    rules: MONDAYS_AT_8,
  });
  const idsFrom = async call =>
    (await world.call(call, patient)).matches.map(({listing}) => listing.id);
  world.clock.now = START - HOUR;
  await hold(local);
  expect(await idsFrom(matchTherapists)).toEqual([abroad.id, local.id]);

  world.clock.now += 11 * MINUTE;
  expect(await idsFrom(reopenMatches)).toEqual([local.id, abroad.id]);
});

test('a match says what it meets and misses, and new rates move its band at once', async () => {
  const patient = await world.patient({country: 'MX'});
  await saveAnswers(world.context, patient, {
    language: 'en',
    secondConcern: 'grief',
    timeOfDay: 'morning',
  });
  await world.therapist({
    listing: {specialties: ['grief', 'career', 'anxiety']},
  });
  const grounds = {
    needs: ['anxiety', 'grief'],
    language: 'en',
    withinBudget: true,
    freeAt: 'morning',
  };
  expect((await world.call(matchTherapists, patient)).matches).toMatchObject([
    {score: 0.8, grounds},
  ]);

  await world.context.db.doc('rates/current').set({
    date: '2027-02-01',
    perDollar: {...STARTING_RATES.perDollar, COP: 3000},
  });
  expect((await world.call(reopenMatches, patient)).matches).toMatchObject([
    {score: 0.725, grounds: {withinBudget: false}},
  ]);
});

test('a retake that was never matched keeps the old matches, and says so', async () => {
  const patient = await patientWhoAnswered();
  await world.therapist();
  const first = await world.call(matchTherapists, patient);
  world.clock.now += 1;
  await saveAnswers(world.context, patient, {mainConcern: 'grief'});

  expect(await world.call(reopenMatches, patient)).toMatchObject({
    matches: [{listing: first.matches[0].listing, score: 1}],
    fromEarlierAnswers: true,
  });
  const second = await world.call(matchTherapists, patient);
  expect(await world.call(reopenMatches, patient)).toEqual(second);
});

test('with no approved therapist the list is empty', async () => {
  expect(await world.call(matchTherapists, await patientWhoAnswered())).toEqual(
    {summary: '', matches: []},
  );
});

test('refuses without consents, without answers, for a therapist and with extra input', async () => {
  for (const [caller, input, code] of [
    [
      await patientWhoAnswered({consents: ['remoteCare']}),
      {},
      'consentMissing',
    ],
    [await world.patient(), {}, 'notFound'],
    [await world.therapist(), {}, 'notAllowed'],
    [await patientWhoAnswered(), {selfHarm: 'yes'}, 'invalidInput'],
  ]) {
    await expect(
      world.call(matchTherapists, caller, input),
    ).rejects.toMatchObject({code});
  }
  expect(await world.list('matches')).toEqual([]);
});

test('a therapist whose conversation the patient closed is not suggested again', async () => {
  const patient = await patientWhoAnswered();
  const [left, other] = [await world.therapist(), await world.therapist()];
  await world.session(patient, left, START + DAY);
  await world.call(matchTherapists, patient);
  await world.call(closeThread, patient, {therapistId: left.id});

  for (const call of [reopenMatches, matchTherapists]) {
    const {matches} = await world.call(call, patient);
    expect(matches.map(({listing}) => listing.id)).toEqual([other.id]);
  }
});
