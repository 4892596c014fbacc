import {setTimeout as sleep} from 'node:timers/promises';
import {sealedDocument} from '../../../dev/samples/sealed';
import {DAY} from '../../../domain/core/time';
import {SHARES} from '../../../domain/sealing/collections';
import {listIn, notesOn} from '../../../domain/sealing/lists';
import {
  watchComingSessions,
  watchKeptSession,
  watchShownSessions,
} from '../../../src/services/booking/shownSessions';
import {filingOf} from '../../../src/services/record/intake/filing';
import {recordsOf} from '../../../src/services/record/openRecord';
import {watchUnsignedSessions} from '../../../src/services/record/unsignedSessions';
import {storeAll} from '../../bench/store';
import {eventually, phonesIn} from '../../support/nodePhone';
import {signedNote} from '../../support/record';
import {DETAILS, storeShared} from '../../support/safety';
import {startSyncing} from '../../support/syncing';
import {worldPerTest} from '../../support/world';

const world = worldPerTest();
const newPhone = phonesIn(world);

test('with Home and a record open, nothing goes on asking the phone’s storage', async () => {
  world.clock.now = Date.now();
  const [ana, sara] = [await world.patient(), await world.therapist()];
  const session = await world.session(ana, sara, Date.now() + 3 * DAY);
  await storeShared(world.context, ana, sara, 'emergencyDetails', DETAILS);
  await storeAll(
    world.context.db,
    Array.from({length: 60}, (_, at) =>
      sealedDocument(sara.id, notesOn(ana.id), signedNote({plan: 'Uno'}), at),
    ),
  );

  const phone = newPhone();
  const {services} = phone;
  let requests = 0;
  for (const [name, ask] of Object.entries(services.storage)) {
    services.storage[name] = async (...args) => {
      requests++;
      // So that a loop fails the test, and does not hang it.
      await sleep(0);
      return ask(...args);
    };
  }

  for (const offline of [false, true]) {
    const {vault} = await startSyncing(phone, sara, {offline});
    const record = recordsOf(vault, services)(ana.id);
    const range = {as: 'therapist', from: Date.now(), order: 'asc', count: 9};
    const stops = [
      watchComingSessions(services, range),
      watchShownSessions(services, {...range, patientId: ana.id}),
      watchKeptSession(services, {id: session.id}),
      watchUnsignedSessions(services),
    ].map(watch => watch(jest.fn(), services.reportCrash));
    stops.push(record.subscribe(), filingOf(vault).start());
    SHARES.forEach(name => phone.show(listIn(name, session, sara.id)));

    await eventually(async () => {
      expect(record.state.get().entries).toHaveLength(60);
      requests = 0;
      await sleep(300);
      expect(requests).toBe(0);
    }).finally(() => stops.forEach(stop => stop()));
  }
});
