import {sampleNote} from '../../../dev/samples/notes';
import {DAY} from '../../../domain/core/time';
import {notesOn} from '../../../domain/sealing/lists';
import {keptSessionsOf} from '../../../src/services/booking/keptSessions';
import {
  allSessionsWith,
  readPatients,
  readRecord,
} from '../../../src/services/record/clinicalRecord';
import {eventually, phonesIn} from '../../support/nodePhone';
import {finalEntries, storeRecord} from '../../support/record';
import {keychainEntryOf, startSyncing} from '../../support/syncing';
import {START, worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);

test('offline, a record is read whole with what is queued, or not at all', async () => {
  const [ana, sara] = [await world.patient(), await world.therapist()];
  const {id} = await world.session(ana, sara, START + DAY);
  const patient = {patientId: ana.id, patientName: ana.displayName};
  await world.context.db.doc(`threads/${sara.id}_${ana.id}`).set({
    ...patient,
    therapistId: sara.id,
    createdAt: START,
    changedAt: new Date(),
  });
  await storeRecord(world.context.db, sara, ana, 'Texto');
  const phone = newPhone();
  phone.keychain.entries.set(sara.id, keychainEntryOf(sara.id));
  await phone.start(sara);
  await phone.until({status: 'ready'});
  await startSyncing(phone, sara, {offline: true});
  const read = () => readRecord(phone.services, patient);
  const refusal = {code: 'recordIncomplete'};
  await expect(read()).rejects.toMatchObject(refusal);
  await expect(readPatients(phone.services)).rejects.toMatchObject(refusal);

  await phone.setOnline(true);
  const stored = finalEntries('').length;
  expect((await read()).entries).toHaveLength(stored);
  await eventually(async () =>
    expect(
      await keptSessionsOf(phone.vault).freshnessOf(allSessionsWith(ana.id)),
    ).toMatchObject({isHeld: true}),
  );

  await phone.setOnline(false);
  await phone.show(notesOn(ana.id)).save(sampleNote('free', {text: 'Nueva'}));
  const {entries, ...rest} = await read();
  expect(entries).toHaveLength(stored + 1);
  expect(rest).toMatchObject({locked: 0, isCurrent: false, sessions: [{id}]});
  expect(await readPatients(phone.services)).toMatchObject([patient]);
});
