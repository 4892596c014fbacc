import {Timestamp} from 'firebase-admin/firestore';
import {createApplicant} from '../../../dev/samples/applicants';
import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {announceDecision} from '../../../functions/src/notices/decisions';
import {
  readAllNotices,
  readNotices,
} from '../../../functions/src/notices/inbox';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {
  announceMessage,
  dropReadNotices,
} from '../../../functions/src/notices/messages';
import {sendReminders} from '../../../functions/src/notices/reminders';
import {
  announceBooking,
  announceRefund,
} from '../../../functions/src/notices/sessions';
import {decideProfile} from '../../../functions/src/verification/review';
import {payingIn} from '../../support/paying';
import {START, worldPerTest} from '../../support/world';

// The mail server fails on purpose below.
jest.mock('firebase-functions/logger');

/** Wednesday at 19:00 in Bogotá, which is Thursday in Madrid. */
const SLOT = Date.parse('2027-02-04T00:00:00Z');

const world = worldPerTest();
const pay = payingIn(world);
let ana, sara, bookingId;
beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await at(`users/${ana.id}`).update({
    language: 'en',
    timezone: 'Europe/Madrid',
  });
  bookingId = (await world.session(ana, sara, SLOT)).id;
});

const at = path => world.context.db.doc(path);
/** Triggers and jobs can come twice, and at once. */
const twice = (work, ...args) =>
  Promise.all([1, 2].map(() => work.run(world.context, ...args)));
async function runJobsAt(instant) {
  world.clock.now = instant;
  await twice(sendReminders);
  await twice(mailUnreadNotices);
}
const noticesOf = async ({id}) =>
  (await world.list('notifications')).filter(({userId}) => userId === id);
const unreadOf = async user =>
  (await noticesOf(user)).filter(({read}) => !read).map(({kind}) => kind);
const mailTo = ({email}) =>
  world.standIns.mail.state.inbox.filter(({to}) => to === email);
const subjectsTo = user => mailTo(user).map(({subject}) => subject);

describe('a session', () => {
  test('is announced once to each, and mailed to a therapist who has not seen it', async () => {
    await twice(announceBooking, bookingId);
    await runJobsAt(START + 14 * MINUTE);
    expect([await unreadOf(ana), await unreadOf(sara)]).toEqual([
      ['booked'],
      ['booked'],
    ]);
    expect(mailTo(sara)).toEqual([]);

    await runJobsAt(START + 15 * MINUTE);
    await runJobsAt(START + HOUR);
    expect([subjectsTo(ana), subjectsTo(sara)]).toEqual([
      [],
      ['Sesión reservada'],
    ]);
  });

  test('that is cancelled is mailed at once, in each language and zone, with mail turned off too', async () => {
    await at(`noticePreferences/${ana.id}`).set({mail: false});
    await twice(announceBooking, bookingId);
    await pay.cancel(sara, {bookingId});
    await twice(announceBooking, bookingId);
    await twice(announceRefund, bookingId);

    expect(mailTo(ana)).toMatchObject([
      {
        text: expect.stringContaining(
          'Thursday, February 4, at 01:00 (Madrid time)',
        ),
      },
    ]);
    expect(mailTo(sara)).toMatchObject([
      {
        text: expect.stringContaining(
          'miércoles, 3 de febrero, a las 19:00 (hora de Bogotá)',
        ),
      },
    ]);
    expect([await unreadOf(ana), await unreadOf(sara)]).toEqual([
      ['cancelled', 'refunded'],
      [],
    ]);
    expect(
      JSON.stringify([await world.list('notifications'), mailTo(ana)[0].text]),
    ).not.toMatch(/Sara|Elena|therap/);
  });

  test('that is cancelled while mail is down is mailed later, once, and not to a closed account', async () => {
    await pay.cancel(ana, {bookingId});
    await at(`users/${ana.id}`).update({deletedAt: START});
    world.standIns.broken.add('mailDown');
    await twice(announceBooking, bookingId);
    world.standIns.broken.clear();
    await runJobsAt(START + 5 * MINUTE);
    await runJobsAt(START + HOUR);

    expect(subjectsTo(sara)).toEqual(['Sesión cancelada']);
    expect([...mailTo(ana), ...(await noticesOf(ana))]).toEqual([]);
  });

  test.each([
    ['slowRefund', [], ['refunded']],
    ['failedRefund', ['refunded'], ['refundFailed']],
  ])(
    'paid with the card %s has its refund told as the processor tells it',
    async (card, before, after) => {
      const session = await pay.book(
        ana,
        sara,
        START + 3 * DAY + 3 * HOUR,
        card,
      );
      await pay.cancel(ana, session);
      await twice(announceRefund, session.bookingId);
      expect(await unreadOf(ana)).toEqual(before);

      world.standIns.cards.finishRefunds();
      await pay.deliverWebhooks();
      await twice(announceRefund, session.bookingId);
      expect(await unreadOf(ana)).toEqual(after);
    },
  );
});

describe('reminders', () => {
  test('come 24 hours and 10 minutes before, once, and only unread ones are mailed', async () => {
    await runJobsAt(SLOT - DAY - 1);
    expect(await unreadOf(ana)).toEqual([]);
    await runJobsAt(SLOT - DAY);
    const ids = (await world.list('notifications'))
      .filter(({userId}) => userId === sara.id)
      .map(({id}) => id);
    await world.call(readNotices, sara, {ids: [...ids, `${sara.id}_missing`]});
    for (const before of [
      DAY - MINUTE,
      20 * HOUR,
      10 * MINUTE,
      5 * MINUTE,
      0,
    ]) {
      await runJobsAt(SLOT - before);
    }

    expect(await unreadOf(ana)).toEqual(['reminderDay', 'reminderSoon']);
    expect(subjectsTo(ana)).toEqual([
      'A reminder of your session',
      'Your session is about to start',
    ]);
    expect(subjectsTo(sara)).toEqual(['Tu sesión está por empezar']);

    await world.call(readAllNotices, ana, {upTo: SLOT - DAY});
    expect([await unreadOf(ana), await unreadOf(sara)]).toEqual([
      ['reminderSoon'],
      ['reminderSoon'],
    ]);
  });

  test('cancel, then run the reminder job: no reminder', async () => {
    await pay.cancel(ana, {bookingId});
    await runJobsAt(SLOT - DAY);
    await runJobsAt(SLOT - 10 * MINUTE);
    expect(await world.list('notifications')).toEqual([]);
  });

  test('that came before a cancellation are not mailed after it', async () => {
    await runJobsAt(SLOT - DAY);
    await pay.cancel(ana, {bookingId});
    await runJobsAt(SLOT - HOUR);
    expect([...mailTo(ana), ...mailTo(sara)]).toEqual([]);
  });

  test('follow each person’s preferences', async () => {
    await at(`noticePreferences/${ana.id}`).set({
      reminderDay: false,
      mail: false,
    });
    await runJobsAt(SLOT - DAY);
    await runJobsAt(SLOT - MINUTE);
    expect([await unreadOf(ana), mailTo(ana)]).toEqual([['reminderSoon'], []]);
    expect(await unreadOf(sara)).toEqual(['reminderDay', 'reminderSoon']);
  });
});

describe('messages', () => {
  async function write(part, id, data) {
    const threadId = `${sara.id}_${ana.id}`;
    await at(`threads/${threadId}/${part}/${id}`).set(data);
    await twice(announceMessage, id, {threadId, part});
    await twice(dropReadNotices, id, {threadId, part});
  }
  const sendAt = instant =>
    write('messages', `m${instant}`, {
      senderId: sara.id,
      sentAt: Timestamp.fromMillis(instant),
      sealed: 'secret',
    });
  const readUpTo = instant => write('readMarkers', ana.id, {readUpTo: instant});

  test('unread for 15 minutes send one e-mail with no content, and another only after they were read', async () => {
    await sendAt(START);
    await sendAt(START + 10 * MINUTE);
    await runJobsAt(START + 15 * MINUTE - 1);
    expect(await noticesOf(ana)).toMatchObject([
      {kind: 'message', createdAt: START + 10 * MINUTE},
    ]);
    expect([...mailTo(ana), ...(await noticesOf(sara))]).toEqual([]);

    await runJobsAt(START + 15 * MINUTE);
    await sendAt(START + 20 * MINUTE);
    await runJobsAt(START + HOUR);
    expect(subjectsTo(ana)).toEqual(['You have a new message']);
    expect(mailTo(ana)[0].text).not.toMatch(/secret|Sara/);

    await readUpTo(START + 20 * MINUTE);
    await sendAt(START + HOUR);
    await runJobsAt(START + 2 * HOUR);
    expect(mailTo(ana)).toHaveLength(2);
  });

  test('read in time leave no notice and no e-mail, in whatever order the triggers come', async () => {
    await sendAt(START);
    await readUpTo(START);
    await sendAt(START);
    await runJobsAt(START + HOUR);
    expect([...mailTo(ana), ...(await noticesOf(ana))]).toEqual([]);
  });
});

test.each([
  [['reject'], ['profileRejected']],
  [
    ['approve', 'suspend', 'reinstate'],
    ['profileApproved', 'profileReinstated'],
  ],
])(
  'of the decisions %j, those that stand are told once, without the reason',
  async (verdicts, kinds) => {
    const olga = await createApplicant(world.context, {
      displayName: 'Olga Serna',
    });
    const vera = await world.account('verifier');
    for (const verdict of verdicts) {
      const {revision} = await world.read(`therapistProfiles/${olga.id}`);
      await world.call(decideProfile, vera, {
        therapistId: olga.id,
        revision,
        verdict,
        reason: 'No se lee.',
      });
    }
    for (const {id} of await world.context.db
      .collection('auditLog')
      .listDocuments()) {
      await twice(announceDecision, id);
    }
    expect(await unreadOf(olga)).toEqual(kinds);
    expect(JSON.stringify(await noticesOf(olga))).not.toContain('No se lee');
  },
);
