import {deleteApp, initializeApp} from 'firebase/app';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
import {giveTask} from '../../../dev/samples/tasks';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {worksheetOf} from '../../../domain/record/tasks/exercises';
import {sendReminders} from '../../../functions/src/notices/reminders';
import {announceBooking} from '../../../functions/src/notices/sessions';
import {announceTasks} from '../../../functions/src/notices/tasks';
import {clockOffset} from '../../../src/services/core/clock';
import {createPushGateway} from '../../../src/services/notices/push';
import {loadAppRules} from '../../support/appRules';
import {payingIn} from '../../support/paying';
import {worldPerTest} from '../../support/world';

// The phone's gateway with no screen mounted: the real SDK and handlers, and a tray in memory.

const world = worldPerTest();
const pay = payingIn(world);
let ana, sara, session, phone;

function phoneOf({id}) {
  const {projectId} = world.context.db;
  const app = initializeApp({projectId}, projectId);
  const db = getFirestore(app);
  const [host, port] = process.env.FIRESTORE_EMULATOR_HOST.split(':');
  connectFirestoreEmulator(db, host, Number(port), {mockUserToken: {sub: id}});

  const [shown, scheduled, stored] = [new Map(), new Map(), new Map()];
  const auth = {
    currentUser: {uid: id},
    authStateReady: async () => {},
    onAuthStateChanged: jest.fn(),
  };
  const tray = {
    permission: jest.fn(async () => 'granted'),
    askPermission: jest.fn(),
    show: jest.fn(async worded => shown.set(worded.notice.id, worded)),
    schedule: jest.fn(async worded => scheduled.set(worded.notice.id, worded)),
    scheduled: async () => [...scheduled.values()],
    remove: async key => [shown, scheduled].forEach(held => held.delete(key)),
    clear: async () => [shown, scheduled].forEach(held => held.clear()),
    onOpen: () => () => {},
  };
  const services = {
    backend: {auth, db},
    storage: {
      getItem: async key => stored.get(key) ?? null,
      setItem: async (key, value) => stored.set(key, value),
    },
    reportCrash: jest.fn(),
  };
  /** The system starts the app anew for each run, so only storage and the tray carry over. */
  const start = () => createPushGateway(services, tray);
  return {
    app,
    auth,
    tray,
    shown,
    scheduled,
    services,
    start,
    wake: () => start().refresh(),
  };
}

const kindsIn = held => [...held.values()].map(({notice}) => notice.kind);
const announce = () => announceBooking.run(world.context, session.id);
function ringFirstAlarm() {
  const [[id, reminder]] = phone.scheduled;
  phone.scheduled.delete(id);
  phone.shown.set(id, reminder);
}

beforeEach(async () => {
  await loadAppRules(world.context.db.projectId);
  world.clock.now = Date.now();
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  session = await world.session(ana, sara, Date.now() + 2 * DAY);
  phone = phoneOf(ana);
});
afterEach(async () => {
  clockOffset.set(0);
  await deleteApp(phone.app);
  expect(phone.services.reportCrash.mock.calls).toEqual([]);
});

test('it shows a booking once, schedules its reminders, and drops them when it is cancelled', async () => {
  await announce();
  await phone.wake();
  await phone.wake();
  expect(phone.tray.show).toHaveBeenCalledTimes(1);
  expect(
    phone.tray.schedule.mock.calls.map(
      ([{notice}]) => session.startAt - notice.createdAt,
    ),
  ).toEqual([DAY, 10 * MINUTE]);

  ringFirstAlarm();
  await pay.cancel(sara, {bookingId: session.id});
  await announce();
  await phone.wake();
  expect([kindsIn(phone.shown), kindsIn(phone.scheduled)]).toEqual([
    ['cancelled'],
    [],
  ]);
});

test('reminders follow a change of language, zone or preferences', async () => {
  const {db} = world.context;
  await phone.wake();
  await db
    .doc(`users/${ana.id}`)
    .update({language: 'pt', timezone: 'Europe/Lisbon'});
  await db.doc(`noticePreferences/${ana.id}`).set({reminderDay: false});
  await phone.wake();

  expect(await phone.tray.scheduled()).toMatchObject([
    {title: 'Sua sessão vai começar', body: expect.stringContaining('Lisboa')},
  ]);
});

test('a session booked for the same day gets only the last reminder', async () => {
  await pay.cancel(ana, {bookingId: session.id});
  await world.session(ana, sara, Date.now() + 2 * HOUR);
  await phone.wake();
  expect(kindsIn(phone.scheduled)).toEqual(['reminderSoon']);
});

test.each([
  ['on time', 0],
  ['late', 1],
])(
  'a reminder rings once when the system’s alarm is %s',
  async (alarm, timesShown) => {
    await phone.wake();
    if (alarm === 'on time') {
      ringFirstAlarm();
    }
    world.clock.now = session.startAt - DAY;
    await sendReminders.run(world.context);
    await phone.wake();
    await phone.wake();

    expect(phone.tray.show).toHaveBeenCalledTimes(timesShown);
    expect([kindsIn(phone.shown), kindsIn(phone.scheduled)]).toEqual([
      ['reminderDay'],
      ['reminderSoon'],
    ]);
  },
);

test('permission is asked once, and without it a notice waits for the app', async () => {
  await phone.wake();
  await announce();
  phone.tray.permission.mockResolvedValue('denied');
  const push = phone.start();
  expect(await push.permission()).toBe('unasked');
  expect([await push.register(), await push.register()]).toEqual([null, null]);
  await push.refresh();

  expect(phone.tray.askPermission).toHaveBeenCalledTimes(1);
  expect(await push.permission()).toBe('denied');
  expect([...phone.shown, ...phone.scheduled]).toEqual([]);
  let stop;
  expect(
    await new Promise(listener => (stop = push.onMessage(listener))),
  ).toMatchObject({event: 'withheld', notice: {kind: 'booked'}});
  stop();
});

test('signing out clears the tray, even of a reminder that was being scheduled', async () => {
  await announce();
  const push = phone.start();
  phone.tray.schedule.mockImplementationOnce(async worded => {
    phone.auth.currentUser = null;
    phone.auth.onAuthStateChanged.mock.lastCall[0](null);
    phone.scheduled.set(worded.notice.id, worded);
  });
  await push.refresh();
  await push.refresh();

  expect(phone.tray.schedule).toHaveBeenCalled();
  expect([...phone.shown, ...phone.scheduled]).toEqual([]);
});

test('reminders move to the true time once the phone’s clock is known to be wrong, and one that is then past never rings', async () => {
  const alarms = () =>
    [...phone.scheduled.values()].map(({ringsAt}) => ringsAt);
  const wakeSlowBy = async offset => {
    await phone.services.storage.setItem('clockOffset.v1', String(offset));
    await phone.wake();
  };
  await phone.wake();
  const [dayBefore, soon] = alarms();
  expect(dayBefore).toBe(session.startAt - DAY);

  await wakeSlowBy(-HOUR);
  expect(alarms()).toEqual([dayBefore + HOUR, soon + HOUR]);
  await wakeSlowBy(25 * HOUR);
  expect(alarms()).toEqual([soon - 25 * HOUR]);
});

test('closing the account clears the tray, even before its sessions are cancelled', async () => {
  await announce();
  await phone.wake();
  expect(phone.scheduled.size).toBe(2);
  await world.context.db.doc(`users/${ana.id}`).update({deletedAt: Date.now()});
  await phone.wake();

  expect([...phone.shown, ...phone.scheduled]).toEqual([]);
});

describe('tasks', () => {
  const pair = () => ({patientId: ana.id, therapistId: sara.id});
  const ofTasks = () =>
    kindsIn(phone.scheduled).filter(kind => kind === 'taskReminder');
  const remindIn = (...days) =>
    phone.start().remindOfTasks({
      ...pair(),
      knownUpTo: world.clock.now - HOUR,
      times: days.map(count => world.clock.now + count * DAY),
    });

  test('the next four reminders are scheduled, a dropped one goes with no word from the server, and a switch stops the rest', async () => {
    await remindIn(1, 2, 3, 4, 5);
    await phone.wake();
    expect(ofTasks()).toHaveLength(4);

    await remindIn(2);
    expect(ofTasks()).toHaveLength(1);

    await world.context.db
      .doc(`noticePreferences/${ana.id}`)
      .set({taskReminder: false});
    await phone.wake();
    expect(kindsIn(phone.scheduled)).toEqual(['reminderDay', 'reminderSoon']);
  });

  test('changes reach a closed app as one notice, which silences reminders that may no longer be true', async () => {
    await remindIn(1);
    await phone.wake();
    for (const name of ['sleepDiary', 'thoughtRecord']) {
      const {versionId} = await giveTask(
        world.context.db,
        pair(),
        worksheetOf(name, 'es'),
      );
      await announceTasks.run(world.context, versionId, {
        threadId: `${sara.id}_${ana.id}`,
        part: 'tasks',
      });
    }
    await phone.wake();

    expect([kindsIn(phone.shown), ofTasks()]).toEqual([['tasksChanged'], []]);
  });
});
