import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {nextSessionOf} from '../../../domain/messages/nextSession';
import {isOutdated, remindersOf} from '../../../domain/notices/reminders';
import {onBookingEnd} from '../../../functions/src/booking/onBookingEnd';
import {issueVideoToken} from '../../../functions/src/call/issueVideoToken';
import {browseTherapists} from '../../../functions/src/directory/browseTherapists';
import {updateSessionSummary} from '../../../functions/src/messages/sessionSummary';
import {announceBooking} from '../../../functions/src/notices/sessions';
import {quoteAccountClosure} from '../../../functions/src/privacy/accountClosureTerms';
import {closeAccount} from '../../../functions/src/privacy/closeAccount';
import {checkAvailability} from '../../../functions/src/scheduling/slots/checkAvailability';
import {publishAvailability} from '../../../functions/src/scheduling/slots/publish';
import {
  sweepWaitingList,
  waitForHour,
} from '../../../functions/src/scheduling/slots/waitingList';
import {MEETING, THERAPISTS_WAIT, attend} from '../../support/attending';
import {calendarPerTest} from '../../support/calendar';
import {continuingIn} from '../../support/continuing';
import {ownBookIn} from '../../support/ownBook';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const book = ownBookIn(world);
const refused = (work, code) => expect(work).rejects.toMatchObject({code});

const SLOT = START + 3 * HOUR;
const generous = () => world.therapist({firstMeeting: true});

let elena, sara;
beforeEach(async () => {
  [elena, sara] = await Promise.all([world.patient(), generous()]);
});

test('after its 20 minutes it is no longer the next session, and its notices are outdated', async () => {
  const held = await book.holdMeeting(elena, sara, SLOT);
  await pay.start(held);
  await pay.confirm(held);
  await updateSessionSummary.run(world.context, held.bookingId);
  await announceBooking.run(world.context, held.bookingId);
  const [thread] = await world.list('threads');
  const notices = [
    ...(await world.list('notifications')),
    ...remindersOf(await pay.booking(held), elena.id),
  ];
  const stateAt = now => [
    nextSessionOf(thread, now),
    notices.map(notice => isOutdated(notice, now)),
  ];

  expect(stateAt(SLOT + 19 * MINUTE)).toEqual([SLOT, [false, false, false]]);
  expect(stateAt(SLOT + 20 * MINUTE)).toEqual([null, [true, true, true]]);
});

test('a first meeting takes a whole slot, and no card, receipt or earnings', async () => {
  expect((await book.bookable(elena, sara)).firstMeeting).toBe(true);
  const held = await book.holdMeeting(elena, sara, SLOT);
  expect(await pay.start(held)).toBeNull();
  expect((await pay.booking(held)).status).toBe('held');
  await Promise.all([pay.confirm(held), pay.confirm(held)]);

  expect(await pay.booking(held)).toMatchObject({
    status: 'confirmed',
    durationMin: 20,
    priceMinor: 0,
  });
  expect(await pay.isFree(sara, SLOT)).toBe(false);
  await attend(world, held.bookingId, MEETING);
  world.clock.now = SLOT + 20 * MINUTE;
  await onBookingEnd.run(world.context);
  await pay.sweep();

  expect((await pay.booking(held)).status).toBe('completed');
  expect(await pay.payment(held)).toMatchObject({
    paidAt: null,
    share: null,
    receiptNumber: null,
    settleAt: null,
  });
  expect([
    ...pay.intents(),
    ...(await world.list('earnings')),
    ...(await world.list('checkouts')),
  ]).toEqual([]);
});

test('a hold that the patient never confirms lapses', async () => {
  const held = await book.holdMeeting(elena, sara, SLOT);
  world.clock.now += 11 * MINUTE;
  await pay.sweep();
  await refused(pay.confirm(held), 'holdExpired');
  expect(await pay.isFree(sara, SLOT)).toBe(true);
});

test('its room closes after 20 minutes, and missing it uses it up', async () => {
  const {bookingId} = await book.meet(elena, sara, SLOT);
  await attend(world, bookingId, THERAPISTS_WAIT);
  world.clock.now = SLOT + 20 * MINUTE;
  await refused(world.call(issueVideoToken, elena, {bookingId}), 'roomClosed');
  await onBookingEnd.run(world.context);

  expect((await pay.booking({bookingId})).status).toBe('no_show');
  expect((await book.bookable(elena, sara)).firstMeeting).toBeUndefined();
  await refused(book.meet(elena, sara, SLOT + DAY), 'firstMeetingUsed');
});

test('it moves or is cancelled until its start, and can then be booked again', async () => {
  const held = await book.meet(elena, sara, SLOT);
  await refused(book.meet(elena, sara, SLOT + DAY), 'firstMeetingUsed');
  await continuingIn(world).move(elena, held, SLOT + HOUR);
  await pay.cancel(elena, held);

  expect(await pay.booking(held)).toMatchObject({
    status: 'refunded',
    durationMin: 20,
  });
  expect((await pay.payment(held)).refund).toBeNull();
  await book.meet(elena, sara, SLOT + DAY);
});

test('only a therapist who offers it gives one, and only before any session', async () => {
  await refused(
    book.meet(elena, await world.therapist(), SLOT),
    'firstMeetingNotOffered',
  );
  await book.holdMeeting(elena, sara, SLOT);
  expect((await pay.book(elena, sara, SLOT)).priceMinor).toBe(12_000_000);
  await refused(book.meet(elena, sara, SLOT + DAY), 'firstMeetingUsed');
});

test('a patient has three in 90 days, counting one dropped at the last moment', async () => {
  const others = await Promise.all([generous(), generous(), generous()]);
  await pay.cancel(elena, await book.meet(elena, others[0], START + HOUR));
  await book.meet(elena, others[1], SLOT);
  await book.meet(elena, others[2], SLOT + HOUR);
  await refused(book.meet(elena, sara, SLOT + DAY), 'tooManyFirstMeetings');

  world.clock.now += 91 * DAY;
  await book.meet(elena, sara, SLOT + 91 * DAY);
});

test('closing an account cancels it with nothing to forfeit', async () => {
  const held = await book.meet(elena, sara, SLOT);
  expect((await world.call(quoteAccountClosure, elena)).sessions).toMatchObject(
    [{refunded: true}],
  );
  await world.call(closeAccount, elena, {forfeited: []});
  expect((await pay.booking(held)).cancellation.by).toBe('patient');
});

describe('with a linked calendar', () => {
  const calendar = calendarPerTest(world);

  test('its event lasts 20 minutes', async () => {
    await book.setHours(calendar.sara, {firstMeeting: true});
    await calendar.connect();
    await calendar.follow(await book.meet(elena, calendar.sara, SLOT));
    expect(calendar.written().map(({end}) => Date.parse(end.dateTime))).toEqual(
      [SLOT + 20 * MINUTE],
    );
  });
});

describe('a therapist who takes no new patients', () => {
  const setClosed = async notTakingNew => {
    await book.setHours(sara, {notTakingNew});
    await publishAvailability(world.context, sara.id);
  };
  const found = async patient =>
    (await world.call(browseTherapists, patient)).offers;
  const notices = async () =>
    (await world.list('notifications')).map(({kind}) => kind);

  test('is booked by their own and by nobody else', async () => {
    await world.session(elena, sara, SLOT + DAY);
    const newcomer = await world.patient();
    expect(await found(newcomer)).toMatchObject([{firstMeeting: true}]);
    // The directory's row has not yet heard of it.
    await book.setHours(sara, {notTakingNew: true});

    expect(await found(newcomer)).toEqual([]);
    expect(await book.bookable(newcomer, sara)).toEqual({
      slots: [],
      notTakingNew: true,
    });
    await refused(pay.hold(newcomer, sara, SLOT), 'notTakingNewPatients');
    await refused(book.meet(newcomer, sara, SLOT), 'notTakingNewPatients');
    expect((await book.bookable(elena, sara)).slots).toContain(SLOT);
    await pay.book(elena, sara, SLOT);
    await checkAvailability.run(world.context);
    expect(await notices()).toEqual([]);
  });

  test('tells a waiting newcomer only once they can book', async () => {
    await setClosed(true);
    await world.call(waitForHour, elena, {therapistId: sara.id, waiting: true});
    world.clock.now += HOUR;
    await sweepWaitingList.run(world.context);
    await publishAvailability(world.context, sara.id);
    expect(await notices()).toEqual([]);

    await setClosed(false);
    expect(await notices()).toEqual(['hourOpened']);
  });
});
