import {DAY} from '../../../domain/core/time';
import {readNotices} from '../../../functions/src/notices/inbox';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {announceSummary} from '../../../functions/src/safety/announceSummary';
import {DETAILS, storePlan, storeShared} from '../../support/safety';
import {START, worldPerTest} from '../../support/world';

const SECTIONS = ['safetyPlans', 'emergencyDetails', 'moodSummaries'];
const world = worldPerTest();
let ana, sara;

const sendSummary = () =>
  storeShared(world.context, ana, sara, 'moodSummaries', {days: []});

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await Promise.all([
    world.session(ana, sara, START + 2 * DAY),
    storePlan(world.context, ana),
    storeShared(world.context, ana, sara, 'emergencyDetails', DETAILS),
    sendSummary(),
  ]);
});

test('each summary rings once and is never mailed, and a withdrawal takes its notice back', async () => {
  const threadId = `${sara.id}_${ana.id}`;
  const follow = async () => {
    await announceSummary.run(world.context, threadId);
    return world.list('notifications');
  };
  const [notice] = await follow();
  expect(notice).toMatchObject({
    userId: sara.id,
    kind: 'summaryShared',
    params: {patientId: ana.id},
    read: false,
    mailAt: null,
  });

  await world.call(readNotices, sara, {ids: [notice.id]});
  expect(await follow()).toMatchObject([{read: true}]);
  await sendSummary();
  expect(await follow()).toMatchObject([{read: false}]);
  await world.context.db.doc(`moodSummaries/${threadId}`).delete();
  expect(await follow()).toEqual([]);
});

test('both export what is shared, and only the patient the plan', async () => {
  const countsFor = user =>
    Promise.all(
      SECTIONS.map(async section => {
        const input = {source: {section}, after: null};
        return (await world.call(readExportPage, user, input)).documents.length;
      }),
    );
  expect(await countsFor(ana)).toEqual([1, 1, 1]);
  expect(await countsFor(sara)).toEqual([0, 1, 1]);
  expect(await countsFor(await world.therapist())).toEqual([0, 0, 0]);
});

test.each([
  ['patient', [0, 0, 0]],
  ['therapist', [1, 0, 0]],
])('the %s’s purge erases what was shared', async (role, left) => {
  const {id} = role === 'patient' ? ana : sara;
  await world.context.db.doc(`users/${id}`).update({deletedAt: START});
  world.clock.now += 30 * DAY;
  await purgeAccounts.run(world.context);

  const lists = await Promise.all(SECTIONS.map(world.list));
  expect(lists.map(({length}) => length)).toEqual(left);
});
