import {EXPORT_SECTIONS} from '../../domain/privacy/export';
import {DAY, HOUR, MINUTE} from '../../domain/core/time';
import {patientPaymentOf} from '../../domain/payments/payment';
import {endpoints, jobs, triggers} from '../../functions/src/areas';
import {refreshThreads} from '../../functions/src/migrations/refreshThreads';
import {continuingIn} from '../support/continuing';
import {BANK_ACCOUNT, payingIn} from '../support/paying';
import {readReleased, restoreDatabase} from '../support/released';
import {worldPerTest} from '../support/world';

const {capturedAt, documents, standIns, bookings, planId, invitation} =
  readReleased('v1/server');
const [ana, beto, clara, sara, mateo] = [
  'ana',
  'beto',
  'clara',
  'sara',
  'mateo',
].map(id => documents[`users/${id}`]);
const session = name => ({
  bookingId: bookings[name],
  patient: ana,
  ...documents[`bookings/${bookings[name]}`],
});

const world = worldPerTest();
const pay = payingIn(world);
const care = continuingIn(world);
const call = (name, user, input) =>
  world.call(
    endpoints.find(endpoint => endpoint.call.name === name),
    user,
    input,
  );

async function runJobsAndTriggers() {
  for (const job of jobs) {
    await job.run(world.context);
  }
  for (const path of Object.keys(documents)) {
    const [collection, id] = path.split('/');
    for (const trigger of triggers) {
      if (trigger.collection === collection) {
        await trigger.run(world.context, id);
      }
    }
  }
}

describe('data stored by version 1 opens whole', () => {
  beforeEach(() => {
    world.clock.now = capturedAt;
    world.standIns.restore(structuredClone(standIns));
    return restoreDatabase(world.context, documents);
  });

  test('its records are exported, and what the server encrypted opens', async () => {
    const exported = [];
    for (const user of [ana, beto, sara, mateo]) {
      await Promise.all(
        EXPORT_SECTIONS.map(async section => {
          const page = await call('readExportPage', user, {
            source: {section},
            after: null,
          });
          exported.push(...page.documents.map(({id}) => `${section}/${id}`));
        }),
      );
    }
    const records = Object.keys(documents).filter(path =>
      /^(bookings|payments|earnings|payouts|carePlans|clinicalNotes|matches)\//.test(
        path,
      ),
    );
    expect(records).toHaveLength(22);
    expect(exported).toEqual(expect.arrayContaining(records));

    expect(await call('readPayoutDetails', sara)).toMatchObject({
      account: BANK_ACCOUNT,
    });
    const {base64} = await call('readDocumentChunk', sara, {
      therapistId: sara.id,
      documentId: documents['therapistProfiles/sara'].documents[0].id,
      index: 0,
    });
    expect(atob(base64)).toMatch(/^%PDF/);
    await call('syncCalendar', sara);
    expect((await world.read('calendarLinks/sara')).state).toBe('ok');
  });

  test('a checkout and a call that were under way end as they would have', async () => {
    await pay.confirm(session('authorised'));
    world.clock.now += 30 * MINUTE;
    await runJobsAndTriggers();

    const statuses = {};
    for (const name of Object.keys(bookings)) {
      statuses[name] = [
        (await pay.booking(session(name))).status,
        (await pay.payment(session(name))).status,
      ];
    }
    expect(statuses).toEqual({
      completed: ['completed', 'succeeded'],
      underWay: ['completed', 'succeeded'],
      upcoming: ['confirmed', 'succeeded'],
      proposed: ['confirmed', 'succeeded'],
      authorised: ['confirmed', 'succeeded'],
    });
    expect(await world.read('earnings/sara_2027-02_COP')).toMatchObject({
      sessions: 6,
      owedMinor: 2 * 10_200_000,
    });
    expect(await world.list('patientPayments')).toEqual(
      (await world.list('payments')).map(patientPaymentOf),
    );
  });

  test('a message that a reply had hidden is marked unread, and its thread’s search keys go', async () => {
    const {db} = world.context;
    await db
      .doc('threads/mateo_ana/messages/reply')
      .set({senderId: 'mateo', sentAt: new Date(capturedAt)});
    await db.doc('threads/mateo_ana').update({unreadBy: 'ana'});
    await refreshThreads(world.context);

    const {unread, unreadBy, sortName, nameKeys} =
      await world.read('threads/mateo_ana');
    expect(Object.keys(unread).sort()).toEqual(['ana', 'mateo']);
    expect(unreadBy ?? sortName ?? nameKeys).toBeUndefined();
  });

  test('its hours stay taken, and its sessions, plan, invitation and closed account go on', async () => {
    const upcoming = session('upcoming');
    const planHour = Date.parse('2027-02-11T15:00Z');
    const colleague = await world.therapist();
    for (const startAt of [upcoming.startAt, planHour]) {
      expect(await pay.isFree(sara, startAt)).toBe(false);
      await expect(pay.hold(ana, colleague, startAt)).rejects.toThrow(
        'ownSessionOverlaps',
      );
    }

    expect(await pay.cancel(ana, upcoming)).toBe(upcoming.priceMinor);
    expect((await pay.payment(upcoming)).status).toBe('refunded');
    const proposed = session('proposed');
    await care.move(beto, proposed, proposed.startAt + 3 * HOUR);
    expect(await pay.isFree(sara, proposed.startAt)).toBe(true);
    const paid = await pay.book(ana, sara, planHour, 'accepted', {planId});
    expect((await pay.booking(paid)).status).toBe('confirmed');

    const invited = await world.patient();
    await call('acceptInvitation', invited, {code: invitation});
    expect(await world.read(`threads/sara_${invited.id}`)).toBeDefined();
    world.clock.now += DAY;
    await call('restoreAccount', clara);
    expect(await world.read('users/clara')).not.toHaveProperty('deletedAt');
  });
});
