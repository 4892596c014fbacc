import {writeSealed} from '../../../../dev/samples/sealed';
import {answerTo, giveTask, storeInThread} from '../../../../dev/samples/tasks';
import {DAY} from '../../../../domain/core/time';
import {TASK_LIBRARY, notesOn} from '../../../../domain/sealing/lists';
import {worksheetOf} from '../../../../domain/record/tasks/exercises';
import {closeAccount} from '../../../../functions/src/privacy/closeAccount';
import {readExportPage} from '../../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../../functions/src/privacy/purge';
import {filingOf} from '../../../../src/services/record/intake/filing';
import {eventually, phonesIn} from '../../../support/nodePhone';
import {collectionsNaming} from '../../../support/rights';
import {startSyncing} from '../../../support/syncing';
import {START, worldPerTest} from '../../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
let ana, sara, pair, threadId, given;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  pair = {patientId: ana.id, therapistId: sara.id};
  threadId = `${sara.id}_${ana.id}`;
  await world.session(ana, sara, START + 2 * DAY);
  given = await giveTask(
    world.context.db,
    pair,
    worksheetOf('weeklyCheckIn', 'es'),
  );
});

const send = (answers, changed = {}) =>
  storeInThread(world.context.db, pair, 'taskAnswers', {
    ...answerTo(given, answers),
    ...changed,
  });
const filingIn = phone => filingOf(phone.vault).byThread.get()[threadId];

async function open(phone = newPhone()) {
  await startSyncing(phone, sara);
  filingOf(phone.vault).start();
  return phone;
}

/** The record's answers, oldest first, once the phone has gone through that many. */
async function filedOn(phone, count) {
  const record = phone.show(notesOn(ana.id));
  await eventually(async () => {
    expect(filingIn(phone)?.answers?.count).toBe(count);
    expect(phone.vault.queue.changes.get()).toEqual([]);
    expect(record.items()).toHaveLength(
      (await world.list('clinicalNotes')).length,
    );
  });
  return record
    .items()
    .map(({content}) => content.answers)
    .reverse();
}

test('two phones file each true answer once, locked and at one size, also after its task ended', async () => {
  const phones = await Promise.all([open(), open()]);
  await send({mood: '3'});
  await send(
    {mood: '9'},
    {form: {...given.task.wordings[0].form, title: 'Otra'}},
  );
  await send({mood: '9'}, {versionId: 'a/b'});
  await storeInThread(world.context.db, pair, 'tasks', {
    kind: 'end',
    taskId: given.task.taskId,
  });
  await send({helped: 'Caminar por el parque con mi hermana'});

  for (const phone of phones) {
    expect(await filedOn(phone, 4)).toEqual([
      {mood: '3'},
      {helped: 'Caminar por el parque con mi hermana'},
    ]);
  }
  const [one, other] = await world.list('clinicalNotes');
  expect(one).toMatchObject({size: other.size, lockedAt: expect.anything()});
});

test('each answer that may speak of a risk is marked, and one that was read stays read', async () => {
  await send({topic: 'Me quiero morir'});
  const phone = await open();
  await filedOn(phone, 1);
  await filingOf(phone.vault).markRead(
    threadId,
    filingIn(phone).arrivals[0].entryId,
  );
  await send({topic: 'El trabajo'});
  await send({topic: 'Quiero quitarme la vida'});
  await filedOn(phone, 3);

  expect(filingIn(phone).arrivals.map(({kind, read}) => [kind, read])).toEqual([
    ['answerRisk', undefined],
    ['answerRisk', true],
  ]);
});

test('tasks and answers are exported, are filed even after the patient’s purge, and go with the therapist’s', async () => {
  const {db} = world.context;
  const exported = async (user, source) =>
    (await world.call(readExportPage, user, {source, after: null})).documents
      .length;
  const purge = () => {
    world.clock.now += 30 * DAY;
    return purgeAccounts.run(world.context);
  };
  const leftOfTasks = async () =>
    (await collectionsNaming(db, sara.id)).filter(name =>
      /^task|clinicalNotes/.test(name),
    );
  await send({mood: '6'});
  await writeSealed(db, sara.id, TASK_LIBRARY, {
    kind: 'instruction',
    title: 'Ir',
    text: '',
    questions: [],
  });
  expect([
    await exported(ana, {section: 'tasks', threadId}),
    await exported(ana, {section: 'taskAnswers', threadId}),
    await exported(sara, {section: 'taskLibrary'}),
    await exported(ana, {section: 'taskLibrary'}),
  ]).toEqual([1, 1, 1, 0]);

  await world.call(closeAccount, ana, {forfeited: []});
  await purge();
  const phone = await open();
  expect(await filedOn(phone, 1)).toEqual([{mood: '6'}]);
  expect(await leftOfTasks()).toHaveLength(4);

  await phone.stop();
  await db.doc(`users/${sara.id}`).update({deletedAt: world.clock.now});
  await purge();
  expect(await leftOfTasks()).toEqual([]);
});
