import {FieldValue} from 'firebase-admin/firestore';
import {DAY} from '../../../domain/core/time';
import {readCase} from '../../../functions/src/support/desk/readCase';
import {runMigrations} from '../../../functions/src/migrations/runMigrations';
import {closeOnRequest} from '../../../functions/src/privacy/closeOnRequest';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {openSystemCase} from '../../../functions/src/support/cases/openCase';
import {listOwnCases} from '../../../functions/src/support/cases/ownCases';
import {
  flagReply,
  reportPatient,
} from '../../../functions/src/support/cases/reports';
import {healthIn} from '../../support/health';
import {staffIn} from '../../support/help';
import {storeNote} from '../../support/rights';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const REPLY = 'Deja la sertralina';
const REPORT = 'Me insultó\n\u001b[2Jdos veces';
let ana, sara, flagged, reported;

const run = (command, ...args) => command.run(world.context, args);
const readAtDesk = async ({id}) =>
  world.call(readCase, await world.account('support'), {caseId: id});
const flag = text =>
  world.call(flagReply, ana, {replyId: 'reply', reason: 'harmful', text});
const report = () =>
  world.call(reportPatient, sara, {
    reportId: 'report',
    patientId: ana.id,
    reason: 'harassment',
    text: REPORT,
  });

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  await world.session(ana, sara, START + 2 * DAY);
  await flag(REPLY);
  world.clock.now += 1;
  await report();
  [flagged, reported] = (await world.list('supportCases')).sort(
    (a, b) => a.createdAt - b.createdAt,
  );
});

test('support reads a report with both names, and a flagged reply with none', async () => {
  await report();
  expect(await world.list('supportCases')).toHaveLength(2);
  expect(flagged.encryptedText.includes(REPLY)).toBe(false);

  expect(await readAtDesk(reported)).toMatchObject({
    text: REPORT,
    sides: {
      opener: {who: {email: sara.email}},
      other: {who: {email: ana.email}, isTold: false},
    },
    otherCases: [],
  });
  const file = await readAtDesk(flagged);
  expect(file.text).toBe(REPLY);
  expect(JSON.stringify(file)).not.toMatch(new RegExp(`Elena|${ana.id}`));
});

test('flagging a reply again without its text takes the text back', async () => {
  await flag('');

  expect((await readAtDesk(flagged)).text).toBe('');
});

test('the operator is mailed once, after an outage too, and the mail holds no text or name', async () => {
  const health = healthIn(world);
  world.standIns.broken.add('mailDown');
  await expect(health.run('alertOperator')).rejects.toThrow();
  world.standIns.broken.delete('mailDown');
  await health.run('alertOperator');
  await health.run('alertOperator');

  const mail = health.mail().filter(({subject}) => /New cases/.test(subject));
  expect(mail).toHaveLength(1);
  expect(mail[0].text).toContain(flagged.id);
  expect(mail[0].text).toContain(reported.id);
  expect(JSON.stringify(health.mail())).not.toMatch(
    new RegExp(`sertralina|insultó|Elena|Sara|harassment|${ana.id}|${sara.id}`),
  );
});

test('a text that comes after its flag was closed opens another case, and is taken back from both', async () => {
  const open = async () =>
    (await world.list('supportCases')).filter(
      ({kind, status}) => kind === 'flaggedReply' && status === 'open',
    );
  await staffIn(world).decide(flagged.id);
  await flag(REPLY);
  expect(await open()).toEqual([]);

  await flag('Otro texto');
  const [again] = await open();
  expect((await readAtDesk(again)).text).toBe('Otro texto');

  await flag('');
  expect((await readAtDesk(again)).text).toBe('');
  expect((await readAtDesk(flagged)).text).toBe('');
});

test('a report stored without its readers is listed to its author alone, once migrated', async () => {
  const {db} = world.context;
  const casesOf = user => world.call(listOwnCases, user, {count: 10});
  for (const {id} of [flagged, reported]) {
    await db.doc(`supportCases/${id}`).update({shownTo: FieldValue.delete()});
  }
  await openSystemCase(world.context, {
    userId: ana.id,
    occasion: 'untold',
    subject: {kind: 'outreach', reason: null, aboutId: null},
  });
  expect(await casesOf(ana)).toEqual([]);

  await runMigrations.run(world.context);

  expect(await casesOf(ana)).toMatchObject([{id: flagged.id, unread: false}]);
  expect(await casesOf(sara)).toMatchObject([{id: reported.id}]);
});

test('a case is in its author’s export alone, and goes with the purge of either person', async () => {
  const exportOf = async user =>
    (
      await world.call(readExportPage, user, {
        source: {section: 'supportCases'},
        after: null,
      })
    ).documents;
  const hidden = {
    encryptedText: undefined,
    announced: undefined,
    conversations: undefined,
    shownTo: undefined,
    unreadAt: undefined,
    result: null,
  };
  expect(await exportOf(ana)).toEqual([{...flagged, ...hidden, text: REPLY}]);
  expect(await exportOf(sara)).toEqual([
    {...reported, ...hidden, text: REPORT},
  ]);

  await world.context.db
    .doc(`supportCases/${flagged.id}`)
    .update({encryptedText: reported.encryptedText});
  expect(await exportOf(ana)).toMatchObject([{text: null}]);

  await run(closeOnRequest, ana.email.toUpperCase());
  world.clock.now += 30 * DAY;
  await run(purgeAccounts);

  expect(await world.list('supportCases')).toEqual([]);
});

test('closing an account on request names what stands in the way', async () => {
  await storeNote(world.context, sara, ana, 'Primera sesión');
  world.clock.now += 1.5 * DAY;

  await expect(run(closeOnRequest, sara.email)).rejects.toThrow('first export');
  await expect(run(closeOnRequest, ana.email)).rejects.toThrow('too near');
  expect(await world.read(`users/${ana.id}`)).not.toHaveProperty('deletedAt');
});
