import {addDocument, createApplicant} from '../../../dev/samples/applicants';
import {samplePdf} from '../../../dev/samples/documents';
import {DAY, HOUR} from '../../../domain/core/time';
import {createHold} from '../../../functions/src/booking/holds';
import {browseTherapists} from '../../../functions/src/directory/browseTherapists';
import {
  decideProfile,
  openReview,
} from '../../../functions/src/verification/review';
import {sweepProfiles} from '../../../functions/src/verification/applyRevision';
import {
  revertProfile,
  submitProfile,
} from '../../../functions/src/verification/submit';
import {START, worldPerTest} from '../../support/world';

// The crashes below are on purpose, and their logs would read as failures.
jest.mock('firebase-functions/logger');

const world = worldPerTest();
let olga, vera, patient;
beforeEach(async () => {
  [olga, vera, patient] = await Promise.all([
    createApplicant(world.context, {
      displayName: 'Olga Serna',
      form: {licenseNumber: 'T.P. 123.456'},
    }),
    world.account('verifier', {displayName: 'Vera Molina'}),
    world.patient(),
  ]);
});

const profile = ({id} = olga) => world.read(`therapistProfiles/${id}`);
const listing = () => world.read(`therapistListings/${olga.id}`);
const review = () => world.call(openReview, vera, {therapistId: olga.id});
const found = async () => (await world.call(browseTherapists, patient)).offers;
const submit = async (changes = {}) =>
  world.call(submitProfile, olga, {...(await profile()).draft, ...changes});
const decide = async (verdict, {therapist = olga, ...given} = {}) =>
  world.call(decideProfile, vera, {
    therapistId: therapist.id,
    revision: (await profile(therapist)).revision,
    verdict,
    reason: 'No se lee.',
    ...given,
  });

test('a profile is listed only once approved, with no document, and each decision is on record', async () => {
  expect(await profile()).toMatchObject({
    status: 'pending',
    waitingSince: START,
  });
  await expect(decide('reject', {reason: ' '})).rejects.toThrow('invalidInput');
  await decide('reject');
  expect(await profile()).toMatchObject({
    status: 'rejected',
    rejectReason: 'No se lee.',
    waitingSince: null,
  });

  await submit();
  expect(await profile()).toMatchObject({
    status: 'pending',
    rejectReason: null,
  });
  expect(await found()).toEqual([]);

  await decide('approve', {reason: ''});
  expect(await found()).toHaveLength(1);
  expect(await listing()).toMatchObject({
    name: 'Olga Serna',
    priceMinor: 11_000_000,
    licenseNumber: 'T.P. 123.456',
  });
  expect(JSON.stringify(await listing())).not.toMatch(/\.pdf/);
  expect((await review()).decisions).toMatchObject([
    {verdict: 'approve', revision: 3, verifierName: 'Vera Molina'},
    {verdict: 'reject', revision: 1, reason: 'No se lee.', at: START},
  ]);
});

test('the server holds a submission to the form’s rules', async () => {
  for (const wrong of [
    {bio: 'a'.repeat(1001)},
    {specialties: []},
    {specialties: ['grief', 'grief']},
    {price: '120'},
    {price: '1.000.000'},
    {licenseCountry: null},
    {licenseNumber: 'none'},
    {practisingSince: '9'},
    {approaches: ['emdr', 'emdr']},
    {firstSession: 'a'.repeat(501)},
    {training: [{title: ' ', school: 'Instituto', year: '2017'}]},
    {photo: 'PHN2Zz4='},
    {status: 'approved'},
  ]) {
    await expect(submit(wrong)).rejects.toThrow('invalidInput');
  }
  await expect(submit({bio: '🌱'.repeat(1000)})).resolves.toEqual({
    inReview: true,
  });
});

test('a decision applies only to the revision that was shown, and a correction keeps its place', async () => {
  const {revision} = (await review()).profile;
  world.clock.now += HOUR;
  await submit();
  expect((await profile()).revision).toBe(revision);

  await submit({licenseNumber: '999'});
  await expect(decide('approve', {revision})).rejects.toThrow(
    'revisionChanged',
  );
  await expect(decide('reinstate')).rejects.toThrow('revisionChanged');
  expect(await profile()).toMatchObject({
    status: 'pending',
    waitingSince: START,
  });

  await decide('reject', {revision: revision + 1});
  await expect(decide('approve', {revision: revision + 1})).rejects.toThrow(
    'revisionChanged',
  );
  expect(await world.list('auditLog')).toHaveLength(1);
});

test('a therapist cannot approve themselves, and a closed account is not listed', async () => {
  await expect(
    world.call(decideProfile, olga, {
      therapistId: olga.id,
      revision: 1,
      verdict: 'approve',
      reason: '',
    }),
  ).rejects.toThrow('notAllowed');
  await world.context.db.doc(`users/${olga.id}`).update({deletedAt: START});
  await expect(decide('approve')).rejects.toThrow('therapistUnavailable');
});

test('a review warns of another account with that licence, however it is written', async () => {
  await createApplicant(world.context, {
    displayName: 'Otra Persona',
    form: {licenseNumber: '0123456'},
  });
  await createApplicant(world.context, {
    displayName: 'Otro País',
    form: {licenseNumber: '123456', licenseCountry: 'MX'},
  });
  expect((await review()).sameLicense).toEqual([
    {id: 'otra-persona', name: 'Otra Persona', status: 'pending'},
  ]);
});

describe('once approved', () => {
  beforeEach(() => decide('approve'));

  test('a new price is published at once, while a new name or licence waits', async () => {
    expect(await submit({price: '90 mil'})).toEqual({inReview: false});
    expect(
      await submit({name: 'Olga Paz', licenseCountry: 'ES', bio: 'Nueva.'}),
    ).toEqual({inReview: true});
    const meanwhile = {
      name: 'Olga Serna',
      licenseCountry: 'CO',
      bio: 'Nueva.',
      priceMinor: 9_000_000,
    };
    expect(await listing()).toMatchObject(meanwhile);

    await decide('reject');
    expect(await listing()).toMatchObject(meanwhile);

    await submit();
    await decide('approve');
    expect(await listing()).toMatchObject({
      name: 'Olga Paz',
      licenseCountry: 'ES',
    });
    expect((await world.read(`users/${olga.id}`)).displayName).toBe('Olga Paz');
  });

  test('only an approved number shows, and only while its owner wants', async () => {
    await submit({licenseNumber: '555'});
    expect((await listing()).licenseNumber).toBe('T.P. 123.456');

    await submit({showsLicense: false});
    expect((await listing()).licenseNumber).toBeNull();
  });

  test('a new document waits too, and discarding the change deletes it', async () => {
    await addDocument(
      world.context,
      olga.id,
      'máster.pdf',
      samplePdf('Máster'),
    );
    expect(await submit()).toEqual({inReview: true});

    await world.call(revertProfile, olga);
    expect(await profile()).toMatchObject({
      status: 'approved',
      waitingSince: null,
    });
    expect(await world.list('credentialFiles')).toHaveLength(2);
  });

  test('only reinstating lifts a suspension, and it publishes no unreviewed name', async () => {
    await decide('suspend');
    await submit({licenseNumber: '555'});
    await decide('approve');
    await submit({name: 'Olga Paz'});
    expect(await listing()).toBeUndefined();
    expect(await found()).toEqual([]);

    await decide('reinstate');
    expect((await listing()).name).toBe('Olga Serna');
    expect(await found()).toHaveLength(1);
  });
});

describe('a suspension', () => {
  let sara, session;
  beforeEach(async () => {
    sara = await world.therapist();
    session = await world.session(patient, sara, START + 2 * HOUR);
  });

  const outcome = async () => [
    (await world.read(`bookings/${session.id}`)).status,
    (await world.read(`payments/${session.paymentId}`)).status,
  ];
  const hold = () =>
    world.call(createHold, patient, {
      therapistId: sara.id,
      startAt: START + DAY + 2 * HOUR,
    });

  /** The server fails as it reaches for the bookings, after the decision is stored. */
  async function suspendAndCrash() {
    const {db} = world.context;
    const collection = db.collection.bind(db);
    const crash = jest.spyOn(db, 'collection').mockImplementation(path => {
      if (path === 'bookings') {
        throw new Error('Crashed');
      }
      return collection(path);
    });
    await decide('suspend', {therapist: sara});
    crash.mockRestore();
  }

  test('unlists the therapist, and cancels and refunds their future sessions', async () => {
    await decide('suspend', {therapist: sara});

    expect(await outcome()).toEqual(['refunded', 'refunded']);
    expect(await found()).toEqual([]);
    await expect(hold()).rejects.toThrow('therapistUnavailable');
  });

  test('that crashes halfway stops bookings at once, and is finished by the job', async () => {
    await suspendAndCrash();
    expect(await outcome()).toEqual(['confirmed', 'succeeded']);
    await expect(hold()).rejects.toThrow('therapistUnavailable');

    await sweepProfiles.run(world.context);
    expect(await outcome()).toEqual(['refunded', 'refunded']);
    expect((await profile(sara)).unsettled).toBe(false);
  });

  test('that crashes halfway is finished before it is lifted', async () => {
    await suspendAndCrash();
    await decide('reinstate', {therapist: sara});

    expect(await outcome()).toEqual(['refunded', 'refunded']);
    expect(await found()).toHaveLength(1);
  });
});

test('a licence number keeps its ordinal marks, and wide digits become plain', async () => {
  await submit({licenseNumber: ' Col. nº １２３４ '});
  expect((await profile()).submitted.licenseNumber).toBe('Col. nº 1234');
});
