import {Timestamp} from 'firebase-admin/firestore';
import {seedRates} from '../../../../dev/samples/rates';
import {DAY, HOUR, MINUTE} from '../../../../domain/core/time';
import {troublesOf} from '../../../../domain/support/health/troubles';
import {jobs} from '../../../../functions/src/areas';
import {runJob} from '../../../../functions/src/core/runJob';
import {createFunctions} from '../../../../functions/src/createFunctions';
import {announceBooking} from '../../../../functions/src/notices/sessions';
import {askTeam} from '../../../../functions/src/support/cases/askForHelp';
import {continuingIn} from '../../../support/continuing';
import {healthIn} from '../../../support/health';
import {payingIn} from '../../../support/paying';
import {readReleased, restoreDatabase} from '../../../support/released';
import {START, worldPerTest} from '../../../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();
const pay = payingIn(world);
const health = healthIn(world);
const store = (path, fields) =>
  world.context.db.doc(path).set(fields, {merge: true});
const subjects = () => health.mail().map(({subject}) => subject);

/** Time passes while every job but the named ones does its work. */
function pass(time, ...except) {
  const now = (world.clock.now += time);
  return Promise.all(
    jobs
      .filter(({name}) => !except.includes(name))
      .map(({name}) =>
        store(`jobRuns/${name}`, {startedAt: now, succeededAt: now}),
      ),
  );
}

beforeEach(() => seedRates(world.context));

test('every deployed job is listed, and one that fails, stops or never ran shows as such', async () => {
  const failing = {
    name: 'sweepPayments',
    run: () => Promise.reject(Object.assign(new Error('Elena'), {code: 9})),
  };
  const fail = () => expect(runJob(world.context, failing)).rejects.toThrow();
  const jobNamed = async wanted =>
    (await health.read()).jobs.find(({name}) => name === wanted);
  await createFunctions(() => world.context).proveKey.run({});
  await fail();

  const first = await health.read();
  expect(first.jobs.map(({name}) => name)).toEqual(jobs.map(({name}) => name));
  expect(Object.keys(first.backlogs).sort()).toEqual(
    jobs.flatMap(({name, backlog}) => (backlog ? name : [])).sort(),
  );
  expect(troublesOf(first)).toEqual([]);
  expect(await jobNamed('proveKey')).toMatchObject({
    state: 'working',
    succeededAt: START,
  });
  expect(await jobNamed('sweepPayments')).toMatchObject({
    state: 'retrying',
    failure: '9',
  });

  await pass(HOUR, 'proveKey', 'sweepPayments', 'clearRooms');
  await fail();
  expect(troublesOf(await health.read())).toEqual([
    {kind: 'failing', jobs: ['sweepPayments']},
    {kind: 'stopped', jobs: ['proveKey']},
    {kind: 'neverRan', jobs: ['clearRooms']},
  ]);
  await pass(MINUTE);
  expect(await jobNamed('sweepPayments')).toMatchObject({
    state: 'working',
    failure: null,
  });
});

test('a backlog is what waits now, for a sweep and for a scan that was cut short', async () => {
  const [ana, sara] = [await world.patient(), await world.therapist()];
  await world.session(ana, sara, START + HOUR);
  await store('jobCursors/renewDirectory', {after: '!'});
  world.clock.now += 3 * HOUR;
  const waiting = count => ({onBookingEnd: count, renewDirectory: count});
  expect((await health.read()).backlogs).toMatchObject(waiting(1));

  await health.run('onBookingEnd');
  await health.run('renewDirectory');
  expect((await health.read()).backlogs).toMatchObject(waiting(0));
});

test('on a healthy service, no job has a backlog once each has run', async () => {
  // Version 1 left sessions, a checkout, a plan, a calendar and a closed account.
  const {capturedAt, documents, standIns} = readReleased('v1/server');
  world.clock.now = capturedAt;
  world.standIns.restore(standIns);
  await restoreDatabase(world.context, documents);
  const [ana, sara] = [await world.patient(), await world.therapist()];
  const startAt = Date.parse('2027-02-09T15:00Z');
  const session = await pay.book(ana, sara, startAt);
  await continuingIn(world).proposeTime(sara, session, startAt + 2 * DAY);
  // These clear what the others leave.
  const mailers = ['mailUnreadNotices', 'alertOperator'];

  for (const now of [startAt + 2 * HOUR, capturedAt + 40 * DAY]) {
    world.clock.now = now;
    await store('journalEntries/today', {
      patientId: ana.id,
      changedAt: Timestamp.fromMillis(now - 1),
      size: 1,
    });
    for (const name of [...jobs.map(job => job.name), ...mailers]) {
      await health.run(name);
    }
    const {backlogs} = await health.read();
    expect(Object.entries(backlogs).filter(([, count]) => count)).toEqual([]);
  }

  world.clock.now += HOUR + 1;
  expect((await health.read()).backlogs.countWeeks).toBeGreaterThan(0);
});

test('refused mail shows although its job succeeds between tries, and clears once it goes', async () => {
  const [ana, sara] = [await world.patient(), await world.therapist()];
  world.standIns.broken.add('mailDown');
  const session = await pay.book(ana, sara, START + 2 * DAY + HOUR);
  await announceBooking.run(world.context, session.bookingId);
  await pass(20 * MINUTE);
  await expect(health.run('mailUnreadNotices')).rejects.toThrow();
  await health.run('mailUnreadNotices');
  expect((await health.read()).mail).toEqual({
    count: 2,
    oldestAt: START,
    isStuck: false,
  });
  await pass(20 * MINUTE);
  expect(troublesOf(await health.read())).toEqual([{kind: 'mail'}]);

  world.standIns.broken.delete('mailDown');
  await health.run('mailUnreadNotices');
  await pay.sweep();
  expect((await health.read()).mail).toEqual({
    count: 0,
    oldestAt: null,
    isStuck: false,
  });
});

test('a trouble is mailed once, after an outage too, and again only if it comes back', async () => {
  await pass(0);
  await health.run('alertOperator');
  await pass(HOUR, 'proveKey');
  world.standIns.broken.add('mailDown');
  await expect(health.run('alertOperator')).rejects.toThrow();
  world.standIns.broken.delete('mailDown');
  await health.run('alertOperator');
  await health.run('alertOperator');
  expect(health.mail()).toMatchObject([
    {text: expect.stringContaining('stopped: proveKey')},
  ]);

  await store('payments/p', {refund: {status: 'failed'}});
  await health.run('alertOperator');
  await pass(MINUTE);
  await health.run('alertOperator');
  await pass(HOUR, 'proveKey');
  await health.run('alertOperator');
  expect(subjects()).toEqual([
    'Amaina: A job has stopped',
    'Amaina: A refund has failed',
    'Amaina: A job has stopped',
  ]);
});

test('new cases, long waits and stale rates are mailed with no name or text', async () => {
  const ana = await world.patient();
  const {caseId} = await world.call(askTeam, ana, {
    messageId: 'm1',
    reason: 'privacy',
    text: 'Tomo sertralina',
  });
  await store('therapistProfiles/t', {waitingSince: START + DAY});
  await pass(0);
  await health.run('alertOperator');
  await health.run('alertOperator');
  expect(health.mail()).toMatchObject([
    {text: expect.stringContaining(`${caseId} question`)},
  ]);

  for (const days of [3.5, 1, 11]) {
    await pass(days * DAY);
    await health.run('alertOperator');
  }
  await health.run('mailSummary');
  expect(await health.read()).toMatchObject({
    cases: {count: 1, oldestAt: START},
    applicants: {count: 1, oldestAt: START + DAY},
    ratesAgeDays: 16,
  });
  expect(subjects()).toEqual([
    'Amaina: New cases: 1',
    'Amaina: A case has been open for over 3 days',
    'Amaina: An applicant has waited over 3 days',
    'Amaina: The exchange rates need updating',
    'Amaina today: something needs you',
  ]);
  expect(JSON.stringify(health.mail())).not.toMatch(
    new RegExp(`sertralina|privacy|Elena|${ana.id}`),
  );
});

test('the summary comes once a day, late if mail was down, and tells when the alerts have stopped', async () => {
  await pay.book(
    await world.patient(),
    await world.therapist(),
    START + DAY + HOUR,
  );
  await pay.sweep();
  await pass(0);
  await health.run('countWeeks');
  world.standIns.broken.add('mailDown');
  await expect(health.run('mailSummary')).rejects.toThrow();
  world.standIns.broken.delete('mailDown');
  for (const time of [15 * MINUTE, 23 * HOUR]) {
    await pass(time);
    await health.run('mailSummary');
  }
  expect(subjects()).toEqual(['Amaina today: all is well']);
  expect(health.mail()[0].text).toMatch(/First bookings: 1.*COP charged/s);

  await pass(HOUR, 'alertOperator');
  await health.run('mailSummary');
  expect(health.mail()[1].text).toContain('stopped: alertOperator');
});
