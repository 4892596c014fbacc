import {DAY} from '../../../domain/core/time';
import {closeOnRequest} from '../../../functions/src/privacy/closeOnRequest';
import {readExportPage} from '../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../functions/src/privacy/purge';
import {
  closeCaseCommand,
  listCases,
  readCase,
} from '../../../functions/src/support/commands';
import {flagReply, reportPatient} from '../../../functions/src/support/reports';
import {storeNote} from '../../support/rights';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const REPLY = 'Deja la sertralina';
const REPORT = 'Me insultó\n\u001b[2Jdos veces';
let ana, sara, flagged, reported;

const run = (command, ...args) => command.run(world.context, args);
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

test('the operator lists, reads and closes a case, on the record', async () => {
  await report();
  expect((await run(listCases)).split('\n')).toEqual([
    expect.stringMatching(`^${flagged.id} .* flaggedReply: harmful`),
    expect.stringMatching(`^${reported.id} .* reportedPatient: harassment`),
  ]);
  expect(flagged.encryptedText.includes(REPLY)).toBe(false);

  expect(await run(readCase, flagged.id)).toMatch(
    new RegExp(`open\\)\n\n${REPLY}$`),
  );
  expect(await run(readCase, reported.id)).toContain(
    `About: Elena Paz <${ana.email}>\n\nMe insultó\n [2Jdos veces`,
  );
  for (const {id} of [flagged, reported, reported]) {
    await run(closeCaseCommand, id);
  }

  expect(await run(listCases)).toBe('No case is open.');
  await expect(run(readCase, 'a/b')).rejects.toThrow('Give the id of a case');
  expect(
    (await world.list('auditLog')).map(({action}) => action).sort(),
  ).toEqual(['caseClosed', 'caseClosed', 'caseRead', 'caseRead']);
});

test('flagging a reply again without its text takes the text back', async () => {
  await flag('');

  expect(await run(readCase, flagged.id)).toMatch(/No text was sent\.$/);
});

test('a case is in its author’s export alone, and goes with the purge of either person', async () => {
  const exportOf = async user =>
    (
      await world.call(readExportPage, user, {
        source: {section: 'supportCases'},
        after: null,
      })
    ).documents;
  const hidden = {encryptedText: undefined, announced: undefined};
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
