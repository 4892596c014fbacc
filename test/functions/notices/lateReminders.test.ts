import {DAY, HOUR, MINUTE} from '../../../domain/core/time';
import {mailUnreadNotices} from '../../../functions/src/notices/mail';
import {sendReminders} from '../../../functions/src/notices/reminders';
import {countReads} from '../../support/reads';
import {START, worldPerTest} from '../../support/world';

jest.mock('firebase-functions/logger');

const SLOT = START + 2 * DAY + HOUR;
const world = worldPerTest();
let ana;

function runAt(instant) {
  world.clock.now = instant;
  return sendReminders.run(world.context);
}
const reminded = async () =>
  (await world.list('notifications'))
    .filter(({userId}) => userId === ana.id)
    .map(({kind}) => kind);

beforeEach(async () => {
  ana = await world.patient();
  await world.session(ana, await world.therapist(), SLOT);
  await runAt(START);
});

test.each([
  ['10 hours before the session', SLOT - 10 * HOUR, ['reminderDay']],
  ['5 minutes before it', SLOT - 5 * MINUTE, ['reminderSoon']],
  ['while Join is open', SLOT + 14 * MINUTE, ['reminderSoon']],
  ['after it', SLOT + 50 * MINUTE, []],
])(
  'after an outage that ends %s, the reminder that is still true is sent and mailed',
  async (_, instant, kinds) => {
    const {inbox} = world.standIns.mail.state;
    inbox.length = 0;
    await runAt(instant);
    await mailUnreadNotices.run(world.context);

    expect(await reminded()).toEqual(kinds);
    expect(inbox.filter(({to}) => to === ana.email)).toHaveLength(kinds.length);
  },
);

test('a reminder that could not be stored fails the job, and is sent hours later', async () => {
  jest
    .spyOn(world.context.push, 'send')
    .mockRejectedValueOnce(new Error('outage'));
  await expect(runAt(SLOT - DAY)).rejects.toThrow('outage');
  expect(await world.list('notifications')).toHaveLength(1);

  await runAt(SLOT - 20 * HOUR);
  expect(await reminded()).toEqual(['reminderDay']);
});

test('a run does not go over what earlier ones sent', async () => {
  await runAt(SLOT - 20 * HOUR);
  const {reads} = await countReads(() => runAt(SLOT - 20 * HOUR + MINUTE));
  // The cursor, and an empty query for each kind.
  expect(reads).toBe(3);
});
