import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {createHold} from '../../../functions/src/booking/holds';
import {announcePlan} from '../../../functions/src/notices/plans';
import {acceptInvitation} from '../../../functions/src/record/patients/acceptInvitation';
import {blockPatient} from '../../../functions/src/record/patients/block';
import {advancePlans} from '../../../functions/src/plans/advancePlans';
import {continuingIn} from '../../support/continuing';
import {invite} from '../../support/invitations';
import {ownBookIn} from '../../support/ownBook';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const book = ownBookIn(world);
const refused = (work, code) => expect(work).rejects.toMatchObject({code});
const care = continuingIn(world);

let elena, sara;
beforeEach(async () => {
  [elena, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.call(acceptInvitation, elena, {code: await invite(world, sara)});
});

const SLOT = START + 3 * HOUR;

async function unreadAbout({planId}) {
  await announcePlan.run(world.context, planId);
  return (await world.list('notifications'))
    .filter(({read, params}) => !read && params.planId === planId)
    .map(({kind, userId}) => [kind, userId]);
}

test.each([12_000_000, 6_000_000, 0])(
  'an offer at %i is kept for its patient, and becomes an ordinary session',
  async priceMinor => {
    await book.setHours(sara, {noticeHours: 24});
    const offer = await book.offer(sara, elena, SLOT, {priceMinor});
    await book.offer(sara, elena, SLOT, offer);
    expect(await unreadAbout(offer)).toEqual([['sessionOffered', elena.id]]);
    await refused(
      pay.hold(await world.patient(), sara, SLOT, offer),
      'notFound',
    );
    await refused(care.accept(elena, offer), 'planClosed');

    const session = await pay.book(elena, sara, SLOT, 'accepted', offer);
    const booking = await pay.booking(session);
    expect(booking).toMatchObject({
      status: 'confirmed',
      priceMinor,
      durationMin: 50,
    });
    expect(booking.plan).toBeUndefined();
    expect(pay.intents().map(({amount}) => amount)).toEqual(
      priceMinor ? [priceMinor] : [],
    );
    expect(await unreadAbout(offer)).toEqual([]);

    await pay.cancel(sara, session);
    expect(await care.plan(offer)).toMatchObject({
      status: 'finished',
      hours: [{at: SLOT}],
    });
    expect(await world.read(`schedules/${sara.id}`)).toEqual({
      taken: [],
      reserved: {},
    });
    await refused(pay.hold(elena, sara, SLOT, offer), 'planHourPaid');
  },
);

test('it needs a patient, a free hour and no more than the listed price', async () => {
  await refused(book.offer(sara, await world.patient(), SLOT), 'notFound');
  await refused(book.offer(sara, elena, SLOT + MINUTE), 'planHoursChanged');
  await refused(
    book.offer(sara, elena, SLOT, {priceMinor: 12_000_001}),
    'planPriceChanged',
  );
  await refused(
    book.offer(sara, elena, SLOT, {priceMinor: 1}),
    'planPriceChanged',
  );
});

test.each([
  ['is declined', offer => care.end(elena, offer)],
  [
    'expires',
    () => {
      world.clock.now += 3 * DAY + HOUR;
      return advancePlans.run(world.context);
    },
  ],
])(
  'an offer that %s frees its hour and tells the therapist',
  async (_, end) => {
    const startAt = SLOT + 5 * DAY;
    const offer = await book.offer(sara, elena, startAt);
    expect(await pay.isFree(sara, startAt)).toBe(false);
    await end(offer);
    expect(await pay.isFree(sara, startAt)).toBe(true);
    expect(await unreadAbout(offer)).toEqual([['offerLapsed', sara.id]]);
    await refused(pay.hold(elena, sara, startAt, offer), 'planHourGone');
  },
);

test.each([
  ['withdrawn', offer => care.end(sara, offer)],
  [
    'ended by a block',
    () => world.call(blockPatient, sara, {patientId: elena.id}),
  ],
])('a free offer that is %s during checkout books nothing', async (_, end) => {
  const offer = await book.offer(sara, elena, SLOT, {priceMinor: 0});
  const held = await pay.hold(elena, sara, SLOT, offer);
  await end(offer);
  await expect(pay.confirm(held)).rejects.toThrow();
  expect(await world.list('bookings')).toEqual([]);
});

test('it cannot be accepted over the hour of the patient’s plan with someone else', async () => {
  const other = await world.therapist();
  await world.call(acceptInvitation, elena, {code: await invite(world, other)});
  const startAt = SLOT + 3 * DAY;
  await care.agree(other, elena, startAt);
  const offer = await book.offer(sara, elena, startAt);
  await refused(pay.hold(elena, sara, startAt, offer), 'ownSessionOverlaps');
});

test('it cannot be taken as a free first meeting', async () => {
  await book.setHours(sara, {firstMeeting: true});
  const {planId, startAt} = await book.offer(sara, elena, SLOT);
  await refused(
    world.call(createHold, elena, {
      therapistId: sara.id,
      startAt,
      planId,
      firstMeeting: true,
    }),
    'firstMeetingNotOffered',
  );
});
