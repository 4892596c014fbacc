import {CASELOAD} from '../../../../dev/samples/caseload';
import {answersOf} from '../../../../dev/samples/intakeAnswers';
import {
  consentTo,
  intakeTo,
  storeOffer,
  storeSubmission,
} from '../../../../dev/samples/intakes';
import {writeSealed} from '../../../../dev/samples/sealed';
import {DAY} from '../../../../domain/core/time';
import {STARTING_INTAKE_OFFER} from '../../../../domain/record/intake/offer';
import {listIn, notesOn} from '../../../../domain/sealing/lists';
import {closeAccount} from '../../../../functions/src/privacy/closeAccount';
import {readExportPage} from '../../../../functions/src/privacy/exportData';
import {purgeAccounts} from '../../../../functions/src/privacy/purge';
import {filingOf} from '../../../../src/services/record/intake/filing';
import {publishIntakeOffer} from '../../../../src/services/record/intake/offers';
import {eventually, phonesIn} from '../../../support/nodePhone';
import {collectionsNaming} from '../../../support/rights';
import {startSyncing} from '../../../support/syncing';
import {START, worldPerTest} from '../../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
const ANSWERS = answersOf(CASELOAD[0]);
let ana, sara, pair, threadId;

beforeEach(async () => {
  [ana, sara] = await Promise.all([world.patient(), world.therapist()]);
  pair = {patientId: ana.id, therapistId: sara.id};
  threadId = `${sara.id}_${ana.id}`;
  await world.session(ana, sara, START + 2 * DAY);
});

const send = content => storeSubmission(world.context.db, pair, content);
const filingIn = phone => filingOf(phone.vault).byThread.get()[threadId];

async function open(phone = newPhone(), options = {}) {
  await startSyncing(phone, sara, options);
  filingOf(phone.vault).start();
  return phone;
}

/** The record, oldest first, once the phone has filed that many submissions. */
async function recordOn(phone, count) {
  const record = phone.show(notesOn(ana.id));
  await eventually(async () => {
    expect(filingIn(phone)?.version).toMatch(new RegExp(`^${count},`));
    expect(phone.vault.queue.changes.get()).toEqual([]);
    expect(record.items()).toHaveLength(
      (await world.list('clinicalNotes')).length,
    );
  });
  return record
    .items()
    .map(({content}) => content)
    .reverse();
}

test('two phones at once, and a third later, file each submission once and locked', async () => {
  const phones = await Promise.all([open(), open()]);
  const sent = [
    await send(intakeTo(STARTING_INTAKE_OFFER, ANSWERS)),
    await send(consentTo(STARTING_INTAKE_OFFER, 'Elena Paz')),
    await send({kind: 'withdrawal'}),
  ];
  const expected = sent.map(({at, content}) => ({
    ...content,
    source: undefined,
    filledBy: content.kind === 'intake' ? 'patient' : undefined,
    sentAt: at,
  }));

  for (const phone of phones) {
    expect(await recordOn(phone, 3)).toEqual(expected);
  }
  expect(await recordOn(await open(), 3)).toEqual(expected);
  expect(
    (await world.list('clinicalNotes')).filter(({lockedAt}) => lockedAt),
  ).toHaveLength(3);
});

test('a copy that one phone was refused leaves its queue once another phone has filed it', async () => {
  const account = world.context.db.doc(`users/${sara.id}`);
  await account.update({storageFull: true});
  await send(consentTo(STARTING_INTAKE_OFFER, 'Elena Paz'));
  const phone = await open();
  await eventually(() =>
    expect(phone.vault.queue.changes.get()).toMatchObject([{refused: true}]),
  );

  await account.update({storageFull: false});
  await open();
  expect(await recordOn(phone, 1)).toHaveLength(1);
});

test('only a text that was on offer to this patient reaches the record', async () => {
  const {db} = world.context;
  const offers = ['Antiguo', 'Al conocerse', 'Nuevo', 'Inventado'].map(
    (es, at) => ({
      version: at + 1,
      consent: {es},
      questions: [],
    }),
  );
  await storeOffer(db, sara.id, offers[0], START - 2 * DAY);
  await storeOffer(db, sara.id, offers[1], START - DAY);
  await storeOffer(db, sara.id, offers[2], START + DAY);
  for (const offer of [
    STARTING_INTAKE_OFFER,
    ...offers,
    {...offers[3], version: 3},
  ]) {
    await send(consentTo(offer, 'Elena Paz'));
  }
  await writeSealed(
    db,
    sara.id,
    listIn('submissions', pair, sara.id),
    consentTo(offers[2], 'Por ella'),
  );

  const record = await recordOn(await open(), 6);
  expect(record.map(({form}) => form.text)).toEqual(['Al conocerse', 'Nuevo']);
});

test('an intake that may speak of a risk is marked, and stays read across a restart', async () => {
  await send(
    intakeTo(STARTING_INTAKE_OFFER, {...ANSWERS, reason: 'Me quiero morir'}),
  );
  const phone = await open();
  await recordOn(phone, 1);
  await filingOf(phone.vault).markRead(
    threadId,
    filingIn(phone).arrivals[0].entryId,
  );
  await send({kind: 'withdrawal'});
  await recordOn(phone, 2);

  await open(phone, {offline: true});
  await eventually(() =>
    expect(
      filingIn(phone)?.arrivals.map(({kind, read}) => [kind, read]),
    ).toEqual([
      ['risk', true],
      ['withdrawal', undefined],
    ]),
  );
});

test('what a patient sent is exported, is filed even after their purge, and goes with the therapist’s', async () => {
  const {db} = world.context;
  const exported = async (user, source) =>
    (await world.call(readExportPage, user, {source, after: null})).documents;
  const purge = () => {
    world.clock.now += 30 * DAY;
    return purgeAccounts.run(world.context);
  };
  const offer = {version: 1, consent: {es: 'Mis términos'}, questions: []};
  const phone = await startSyncing(newPhone(), sara);
  await publishIntakeOffer(phone.services, offer);
  await phone.stop();
  await send(consentTo(offer, 'Elena Paz'));
  expect(await exported(ana, {section: 'submissions', threadId})).toHaveLength(
    1,
  );
  expect(await exported(sara, {section: 'intakeOffers'})).toMatchObject([
    {consent: offer.consent},
  ]);

  await world.call(closeAccount, ana, {forfeited: []});
  await purge();
  expect(await world.read(`users/${ana.id}`)).toBeUndefined();
  expect(await recordOn(await open(phone), 1)).toMatchObject([
    {form: {text: 'Mis términos'}, answers: {name: 'Elena Paz'}},
  ]);

  await phone.stop();
  await db.doc(`users/${sara.id}`).update({deletedAt: world.clock.now});
  await purge();
  expect((await collectionsNaming(db, sara.id)).join()).not.toMatch(
    /submissions|intakeOffers|clinicalNotes/,
  );
});
