import {sampleNote} from '../../../dev/samples/notes';
import {revisionOf} from '../../../domain/sealing/changes';
import {notesOn} from '../../../domain/sealing/lists';
import {eventually, phonesIn} from '../../support/nodePhone';
import {SIGNATURE} from '../../support/record';
import {startSyncing} from '../../support/syncing';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);
const noteOf = (text, more?) => sampleNote('free', {text}, more);

/** Two phones have one unsigned note. One goes offline, and the other signs it. */
async function signedMeanwhile() {
  const [ana, sara] = [await world.patient(), await world.therapist()];
  await world.context.db
    .doc(`threads/${sara.id}_${ana.id}`)
    .set({patientId: ana.id, therapistId: sara.id});
  const [signer, stale] = [
    await startSyncing(newPhone(), sara),
    await startSyncing(newPhone(), sara),
  ];
  const [here, there] = [signer, stale].map(phone =>
    phone.show(notesOn(ana.id)),
  );
  await here.save(noteOf('Borrador'));
  await eventually(() => expect(there.texts()).toEqual(['Borrador']));
  await stale.setOnline(false);
  await here.save(noteOf('Firmada', {signature: SIGNATURE}), here.items()[0]);
  await eventually(() => expect(here.items()[0].lockedAt).toBeGreaterThan(0));
  return {here, there, stale, signed: here.items()[0]};
}

test('a stale edit of a note that was signed meanwhile becomes a note of its own', async () => {
  const {here, there, stale, signed} = await signedMeanwhile();
  await there.save(noteOf('Editada sin saberlo'), there.items()[0]);
  await stale.setOnline(true);
  await here.save(noteOf('Editada a sabiendas'), signed);

  for (const list of [here, there]) {
    await eventually(() => {
      expect(list.texts().sort()).toEqual([
        'Editada a sabiendas',
        'Editada sin saberlo',
        'Firmada',
      ]);
      expect(list.items()).toContainEqual(signed);
      expect(
        list
          .items()
          .filter(
            ({copyOf, state}) => copyOf === signed.id && state === 'sent',
          ),
      ).toHaveLength(2);
    });
  }
});

test('a stale deletion leaves the signed note, however often it is tried', async () => {
  const {here, there, stale, signed} = await signedMeanwhile();
  const expectKept = () =>
    eventually(() =>
      expect(there.items()).toMatchObject([
        {state: 'undeleted', lockedAt: signed.lockedAt},
      ]),
    );
  await there.save(null, there.items()[0]);
  await stale.setOnline(true);
  await expectKept();
  await stale.vault.queue.retry(revisionOf(there.items()[0]));
  await expectKept();
  expect(here.items()).toEqual([signed]);
});
