import {HOUR, MINUTE} from '../../../domain/core/time';
import {checkIn} from '../../../functions/src/call/checkIn';
import {sayImHere} from '../../../functions/src/call/sayImHere';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const startAt = START + HOUR;
const SUBJECT = 'Te esperan en la sala';

let elena, sara, bookingId;
beforeEach(async () => {
  [elena, sara] = await Promise.all([world.patient(), world.therapist()]);
  ({id: bookingId} = await world.session(elena, sara, startAt));
});

function at(minute, endpoint, user, input?) {
  world.clock.now = startAt + minute * MINUTE;
  return world.call(endpoint, user, {bookingId, ...input});
}
const says = (user, minute) => at(minute, sayImHere, user);
const isInRoom = (user, minute) =>
  at(minute, checkIn, user, {visitId: 'visit', connectedMs: 0, present: true});
const notices = async () =>
  (await world.list('notifications')).filter(({kind}) => kind === 'awaited');

async function mailedBy(minute) {
  world.clock.now = startAt + minute * MINUTE;
  await mailUnreadNotices.run(world.context);
  return world.standIns.mail.state.inbox
    .filter(({subject}) => subject === SUBJECT)
    .map(({to}) => to);
}

test('only the two can say it, and only while the room is open', async () => {
  await expect(says(elena, -11)).rejects.toThrow('roomNotOpenYet');
  await expect(says(await world.patient(), 0)).rejects.toThrow('notFound');
  await expect(says(sara, 50)).rejects.toThrow('roomClosed');
  expect(await notices()).toEqual([]);
});

test('the other has one notice of ids and times, renewed at most every five minutes', async () => {
  expect(await says(elena, 0)).toEqual({toldAt: startAt});
  const [{id, userId, params}] = await notices();
  expect([userId, params]).toEqual([sara.id, {bookingId, startAt}]);
  await world.context.db.doc(`notifications/${id}`).update({read: true});

  expect(await says(elena, 4)).toEqual({toldAt: startAt});
  expect(await notices()).toMatchObject([{createdAt: startAt, read: true}]);
  const {toldAt} = await says(elena, 5);
  expect(await notices()).toMatchObject([{createdAt: toldAt, read: false}]);
  expect(await world.list('checkIns')).toEqual([]);
});

test('it is e-mailed while the wait goes on', async () => {
  await isInRoom(sara, 0);
  await says(sara, 0);
  expect(await mailedBy(1)).toEqual([]);
  expect(await mailedBy(2)).toEqual([elena.email]);
});

test.each([
  ['the other has come', () => isInRoom(elena, 1), 2],
  ['whoever waited has gone', () => {}, 3],
])('it is withdrawn once %s', async (_, meanwhile, minute) => {
  await isInRoom(sara, 0);
  await says(sara, 0);
  await meanwhile();
  expect(await mailedBy(minute)).toEqual([]);
  expect(await notices()).toMatchObject([{read: true}]);
});
