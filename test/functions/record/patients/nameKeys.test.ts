import {runMigrations} from '../../../../functions/src/migrations/runMigrations';
import {worldPerTest} from '../../../support/world';

const world = worldPerTest();

test('names stored with a key for each word alone are also found as one word', async () => {
  const {id} = await world.therapist({displayName: "Sara D'Angelo de la Cruz"});
  const profile = world.context.db.doc(`therapistProfiles/${id}`);
  await profile.update({nameKeys: {d: true}});
  await runMigrations.run(world.context);

  expect(await world.read(profile.path)).toMatchObject({
    nameKeys: {dangelo: true, angelo: true, delacruz: true, cruz: true},
  });
});
