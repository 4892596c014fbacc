import {HOUR} from '../../../domain/core/time';
import {runMigrations} from '../../../functions/src/migrations/runMigrations';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();

test('names stored with a key for each word alone are also found as one word', async () => {
  const patient = await world.patient({displayName: "Ana D'Angelo"});
  const therapist = await world.therapist({displayName: 'Sara de la Cruz'});
  await world.session(patient, therapist, START + HOUR);
  const paths = [
    `threads/${therapist.id}_${patient.id}`,
    `therapistProfiles/${therapist.id}`,
  ];
  for (const path of paths) {
    await world.context.db.doc(path).update({nameKeys: {d: true}});
  }
  await runMigrations.run(world.context);

  expect(await Promise.all(paths.map(world.read))).toMatchObject([
    {nameKeys: {dangelo: true, angelo: true}},
    {nameKeys: {delacruz: true, cruz: true}},
  ]);
});
