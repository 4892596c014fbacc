import {DAY, HOUR} from '../../domain/core/time';
import {createHold} from '../../functions/src/booking/holds';
import {readDocument} from '../../functions/src/core/readDocument';
import {START, worldPerTest} from '../support/world';

const world = worldPerTest();
const SLOT = START + DAY + HOUR;

/** Each start is asked for by a patient of its own, all at once. `commit` stands before every commit of a hold. */
async function race(starts, commit = send => send()) {
  const therapist = await world.therapist();
  const rivals = await Promise.all(starts.map(() => world.patient()));
  const {db} = world.context;
  const newBatch = db.batch.bind(db);
  jest.spyOn(db, 'batch').mockImplementation(() => {
    const batch = newBatch();
    const send = batch.commit.bind(batch);
    return Object.assign(batch, {commit: () => commit(send)});
  });
  const outcomes = await Promise.allSettled(
    starts.map((startAt, index) =>
      world.call(createHold, rivals[index], {
        therapistId: therapist.id,
        startAt,
      }),
    ),
  );
  return outcomes.map(({reason}) => reason?.message ?? 'held').sort();
}

test('reads that start together are one request, and a later read sees a later write', async () => {
  const {db} = world.context;
  const [one, other] = [db.doc('things/one'), db.doc('things/other')];
  await one.set({size: 1});
  const requests = jest.spyOn(db, 'getAll');

  const found = await Promise.all([one, other, one].map(readDocument));
  expect(found.map(thing => thing.get('size'))).toEqual([1, undefined, 1]);
  expect(requests).toHaveBeenCalledTimes(1);

  await one.set({size: 2});
  expect((await readDocument(one)).get('size')).toBe(2);
});

test('among rivals for one therapist, each free slot finds a winner', async () => {
  const outcomes = await race([SLOT, SLOT, SLOT, SLOT + HOUR, SLOT + 2 * HOUR]);

  expect(outcomes).toEqual(['held', 'held', 'held', 'slotTaken', 'slotTaken']);
});

test('when the first rival’s commit fails, the slot goes to another', async () => {
  const commit = jest
    .fn(send => send())
    .mockImplementationOnce(async () => {
      await world.read('things/one');
      throw new Error('outage');
    });

  expect(await race([SLOT, SLOT, SLOT], commit)).toEqual([
    'held',
    'outage',
    'slotTaken',
  ]);
});
