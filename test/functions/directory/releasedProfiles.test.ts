import {
  awaitsLicenseChoice,
  hasUnsentChanges,
  presentForm,
} from '../../../domain/verification/profile';
import {browseTherapists} from '../../../functions/src/directory/browseTherapists';
import {runMigrations} from '../../../functions/src/migrations/runMigrations';
import {decideProfile} from '../../../functions/src/verification/review';
import {
  revertProfile,
  submitProfile,
} from '../../../functions/src/verification/submit';
import {readReleased, restoreDatabase} from '../../support/released';
import {worldPerTest} from '../../support/world';

const {capturedAt, documents} = readReleased('v1/server');
const sara = documents['users/sara'];
const training = [{title: 'Maestría', school: 'Instituto', year: '2017'}];

const world = worldPerTest();
beforeEach(() => {
  world.clock.now = capturedAt;
  return restoreDatabase(world.context, documents);
});

const profile = () => world.read('therapistProfiles/sara');
const listing = () => world.read('therapistListings/sara');
const submit = async (changes = {}) =>
  world.call(submitProfile, sara, {
    ...presentForm(await profile(), sara),
    ...changes,
  });
const found = async filters =>
  (await world.call(browseTherapists, {id: 'ana'}, filters)).offers.map(
    offer => offer.listing.id,
  );

test('version 1’s rows are found by price at once, and by country once migrated', async () => {
  expect(await found({budget: 2})).toContain('sara');
  expect(await found({budget: 1})).not.toContain('sara');

  await runMigrations.run(world.context);
  expect(await found({country: 'CO', budget: 2})).toContain('sara');
});

test('version 1’s licence number stays hidden until its owner shows it', async () => {
  expect(hasUnsentChanges(await profile())).toBe(false);
  expect(awaitsLicenseChoice(await profile())).toBe(true);

  expect(await submit()).toEqual({inReview: false});
  expect(awaitsLicenseChoice(await profile())).toBe(false);
  expect(await listing()).toMatchObject({
    ...documents['therapistListings/sara'],
    licenseNumber: null,
  });

  await submit({showsLicense: true});
  expect((await listing()).licenseNumber).toBe(
    (await profile()).approved.licenseNumber,
  );
});

test('training added to version 1’s profile waits for review, while the rest shows at once', async () => {
  const rest = {approaches: ['emdr'], firstSession: 'Solo conversamos.'};
  expect(await submit({...rest, practisingSince: ' 2018', training})).toEqual({
    inReview: true,
  });
  expect(await listing()).toMatchObject({
    ...rest,
    practisingSince: 2018,
    training: [],
  });
  expect((await world.call(revertProfile, sara)).training).toEqual([]);

  await submit({training});
  await world.call(decideProfile, await world.account('verifier'), {
    therapistId: 'sara',
    revision: (await profile()).revision,
    verdict: 'approve',
    reason: '',
  });
  expect((await listing()).training).toEqual(training);
  expect(await submit({bio: 'Nueva.'})).toEqual({inReview: false});
});
