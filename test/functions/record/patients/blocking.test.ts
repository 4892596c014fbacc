import {DAY, HOUR} from '../../../../domain/core/time';
import {isOpen} from '../../../../domain/messages/thread';
import {readFormerTherapists} from '../../../../functions/src/directory/matchInputs';
import {reopenThread} from '../../../../functions/src/messages/closeThread';
import {acceptInvitation} from '../../../../functions/src/record/patients/acceptInvitation';
import {
  blockPatient,
  unblockPatient,
} from '../../../../functions/src/record/patients/block';
import {
  closeAccount,
  restoreAccount,
} from '../../../../functions/src/privacy/closeAccount';
import {waitForHour} from '../../../../functions/src/scheduling/slots/waitingList';
import {continuingIn} from '../../../support/continuing';
import {invite} from '../../../support/invitations';
import {payingIn} from '../../../support/paying';
import {START, worldPerTest} from '../../../support/world';

const world = worldPerTest();
const pay = payingIn(world);
const SLOT = START + DAY + HOUR;
let ana, sara;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.session(ana, sara, START + 2 * DAY);
});

const thread = () => world.read(`threads/${sara.id}_${ana.id}`);
const block = () => world.call(blockPatient, sara, {patientId: ana.id});

test('a block stops one patient’s new bookings until it is lifted, and leaves a paid session alone', async () => {
  await block();

  await expect(pay.hold(ana, sara, SLOT)).rejects.toThrow('blockedByTherapist');
  expect(await world.list('bookings')).toMatchObject([{status: 'confirmed'}]);
  expect(await readFormerTherapists(world.context.db, ana.id)).toEqual([
    sara.id,
  ]);
  await pay.hold(await world.patient(), sara, SLOT + HOUR);

  await world.call(unblockPatient, sara, {patientId: ana.id});
  expect(isOpen(await thread())).toBe(true);
  await pay.hold(ana, sara, SLOT);
});

test('a checkout that a block overtakes charges nothing', async () => {
  const hold = await pay.authorise(ana, sara, SLOT);
  await block();

  await expect(pay.confirm(hold)).rejects.toThrow('blockedByTherapist');

  expect(pay.intents().at(-1).status).toBe('canceled');
  expect(await pay.isFree(sara, SLOT)).toBe(true);
});

test('a block ends the plan, the shares and the wait for an hour', async () => {
  const {agree, plan} = continuingIn(world);
  const agreed = await agree(sara, ana, START + 3 * DAY + 3 * HOUR);
  const paths = ['waitingList', 'emergencyDetails'].map(
    name => `${name}/${sara.id}_${ana.id}`,
  );
  await Promise.all(paths.map(path => world.context.db.doc(path).set({})));

  await block();

  expect(await plan(agreed)).toMatchObject({endedBy: 'therapist'});
  expect(await Promise.all(paths.map(world.read))).toEqual([
    undefined,
    undefined,
  ]);
});

test('nothing that the patient does lifts it', async () => {
  const code = await invite(world, sara);
  const therapistId = sara.id;
  await block();

  await expect(world.call(acceptInvitation, ana, {code})).rejects.toThrow(
    'blockedByTherapist',
  );
  await expect(
    world.call(waitForHour, ana, {therapistId, waiting: true}),
  ).rejects.toThrow('blockedByTherapist');
  await world.call(reopenThread, ana, {therapistId});
  await world.call(closeAccount, ana, {forfeited: []});
  await world.call(restoreAccount, ana);

  expect(await thread()).toMatchObject({blockedAt: START});
  expect(isOpen(await thread())).toBe(false);
});
