import {queueTakenIntake} from '../../../../src/services/record/intake/takeIntake';

const THREAD = {patientId: 'ana', therapistId: 'sara'};

/** Gives the kinds that were queued, on a phone that has room for only so many. */
async function takeWithRoomFor(room, thread = THREAD) {
  const kinds = [];
  const queue = {
    async add({content}) {
      if (kinds.length === room) {
        throw new Error('No room');
      }
      kinds.push(content.kind);
    },
  };
  const isSaved = await queueTakenIntake(
    {queue},
    thread,
    {answers: {}},
    'a',
  ).then(
    () => true,
    () => false,
  );
  return {kinds, isSaved};
}

test('whichever write fails, no intake is in the record while the patient is still asked for it', async () => {
  expect(
    await Promise.all([0, 1, 2].map(room => takeWithRoomFor(room))),
  ).toEqual([
    {kinds: [], isSaved: false},
    {kinds: ['intakeTaken'], isSaved: false},
    {kinds: ['intakeTaken', 'intake'], isSaved: true},
  ]);
});

test('a closed thread is told nothing', async () => {
  expect(await takeWithRoomFor(2, {...THREAD, endedAt: 1})).toEqual({
    kinds: ['intake'],
    isSaved: true,
  });
});
