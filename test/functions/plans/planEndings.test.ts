import {DAY, HOUR} from '../../../domain/core/time';
import {acceptInvitation} from '../../../functions/src/record/patients/acceptInvitation';
import {closeAccount} from '../../../functions/src/privacy/closeAccount';
import {archivePatient} from '../../../functions/src/record/patients/archive';
import {closeThread} from '../../../functions/src/messages/closeThread';
import {decideProfile} from '../../../functions/src/verification/review';
import {continuingIn} from '../../support/continuing';
import {overtakenBy} from '../../support/interleave';
import {invite} from '../../support/invitations';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

const FIRST = START + 3 * DAY + 3 * HOUR;

const world = worldPerTest();
let ana, sara;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.call(acceptInvitation, ana, {code: await invite(world, sara)});
});

const propose = within => continuingIn(within).propose(sara, ana, FIRST);

const OF_THREAD = Object.entries({
  'closing the thread': ({call}) =>
    call(closeThread, ana, {therapistId: sara.id}),
  archiving: ({call}) => call(archivePatient, sara, {patientId: ana.id}),
});
const OF_ACCOUNT = Object.entries({
  'the patient’s closing': ({call}) => call(closeAccount, ana, {forfeited: []}),
  'the therapist’s closing': ({call}) =>
    call(closeAccount, sara, {forfeited: []}),
  'a suspension': async ({call, account, read}) =>
    call(decideProfile, await account('verifier'), {
      therapistId: sara.id,
      revision: (await read(`therapistProfiles/${sara.id}`)).revision,
      verdict: 'suspend',
      reason: 'Quejas repetidas.',
    }),
});

test.each([...OF_THREAD, ...OF_ACCOUNT])(
  'a plan on its way is refused after %s',
  async (_, end) => {
    await expect(
      propose(overtakenBy(world, () => end(world))),
    ).rejects.toMatchObject({name: 'Refusal'});

    expect(await world.list('carePlans')).toEqual([]);
  },
);

test.each(OF_THREAD)('a plan that overtakes %s ends', async (_, end) => {
  await end(overtakenBy(world, () => propose(world)));

  expect(await world.list('carePlans')).toMatchObject([{status: 'ended'}]);
  expect(await payingIn(world).isFree(sara, FIRST)).toBe(true);
});
