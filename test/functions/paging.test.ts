import {scanResumably} from '../../functions/src/core/paging';
import {worldPerTest} from '../support/world';

jest.mock('firebase-functions/logger');

const world = worldPerTest();

test('a scan that is cut short after a failure carries on, fails, and then starts over', async () => {
  const things = world.context.db.collection('things');
  const ids = Array.from({length: 30}, (_, place) => String(100 + place));
  await Promise.all(ids.map(id => things.doc(id).set({})));

  await new Promise(cutShort =>
    scanResumably('scan', things, async ({id}) => {
      if (id === ids[0]) {
        throw new Error('Unavailable');
      }
      if (id === ids.at(-1)) {
        cutShort();
        await new Promise(() => {});
      }
    }),
  );

  const visited = [];
  const scan = () =>
    scanResumably('scan', things, async ({id}) => visited.push(id));
  await expect(scan()).rejects.toThrow('left a document undone');
  expect(visited.splice(0)).toEqual(ids.slice(25));
  await scan();
  expect(visited).toEqual(ids);
});
