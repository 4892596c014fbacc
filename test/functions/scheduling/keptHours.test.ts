import {DAY, HOUR} from '../../../domain/core/time';
import {writePlanToCalendar} from '../../../functions/src/scheduling/calendar/events';
import {listBusyTime} from '../../../functions/src/scheduling/slots/listSlots';
import {SLOT, calendarPerTest} from '../../support/calendar';
import {continuingIn} from '../../support/continuing';
import {payingIn} from '../../support/paying';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const care = continuingIn(world);
const {sara, connect, sync, follow, written, beBusyAt, book, interrupting} =
  calendarPerTest(world);
const week = number => SLOT + DAY + number * 7 * DAY;

const startsOf = title =>
  written()
    .filter(({summary}) => summary === title)
    .map(({start}) => Date.parse(start.dateTime))
    .sort();
const onCalendar = () => ({
  sessions: startsOf('Sesión en Amaina'),
  kept: startsOf('Hora reservada en Amaina'),
});

test('a plan’s unpaid hours are on the calendar until they are paid, lapse or are given up', async () => {
  const patient = await world.patient();
  await world.session(patient, sara, SLOT);
  await connect();
  const plan = await care.agree(sara, patient, week(0), {sessions: 8});
  const followPlan = () => writePlanToCalendar.run(world.context, plan.planId);
  await followPlan();
  expect(onCalendar().kept).toEqual([0, 1, 2, 3, 4, 5].map(week));
  expect(JSON.stringify(written())).not.toContain(patient.displayName);

  await follow(
    await payingIn(world).book(patient, sara, week(0), 'accepted', plan),
  );
  await followPlan();
  expect(onCalendar()).toEqual({
    sessions: [SLOT, week(0)],
    kept: [1, 2, 3, 4, 5].map(week),
  });

  world.clock.now = week(1) - HOUR;
  await sync();
  expect(onCalendar().kept).toEqual([2, 3, 4, 5, 6, 7].map(week));

  await care.end(sara, plan);
  await followPlan();
  expect(onCalendar().kept).toEqual([]);
});

test('a proposed time is on the calendar until it is withdrawn or accepted', async () => {
  await connect();
  const session = await book();
  const after = async step => {
    await step;
    await follow(session);
    return onCalendar();
  };

  expect(await after(care.proposeTime(sara, session, week(0)))).toEqual({
    sessions: [SLOT],
    kept: [week(0)],
  });
  expect((await after(care.withdraw(sara, session))).kept).toEqual([]);
  await after(care.proposeTime(sara, session, week(1)));
  expect(await after(care.move(session.patient, session, week(1)))).toEqual({
    sessions: [week(1)],
    kept: [],
  });
});

test.each([
  ['withdrawn', session => care.withdraw(sara, session)],
  ['accepted', session => care.move(session.patient, session, week(0))],
])(
  'long after a proposal was %s, a change to its session writes only its own event',
  async (_, answer) => {
    await connect();
    const session = await book();
    await care.proposeTime(sara, session, week(0));
    await answer(session);
    await follow(session);
    world.clock.now += HOUR;
    await world.context.db
      .doc(`bookings/${session.bookingId}`)
      .update({status: 'refunded'});
    const listEvents = jest.fn(send => send());

    await follow(session, interrupting('listEvents', listEvents));

    expect(listEvents).not.toHaveBeenCalled();
    expect(onCalendar()).toEqual({sessions: [], kept: []});
  },
);

test('the therapist’s own events are told apart from the hours that are kept', async () => {
  const patient = await world.patient();
  await world.session(patient, sara, SLOT);
  await connect();
  await care.agree(sara, patient, week(0));
  await sync();
  beBusyAt(week(1));
  await sync();

  expect((await world.call(listBusyTime, sara)).calendar).toEqual([
    {start: week(1), end: week(1) + HOUR},
  ]);
});
