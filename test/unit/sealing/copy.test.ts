import {ONLY_LIST, openCopy} from '../../../src/services/sealing/sync/copy';
import {openRows} from '../../../src/services/sealing/sync/rows';

test('an item that was deleted and then saved again survives the copy being fetched afresh', async () => {
  const disk = new Map();
  const rows = openRows({
    readRow: async name => disk.get(name) ?? null,
    writeRow: async (name, items) => disk.set(name, items),
    remove: async name => disk.delete(name),
    namesIn: async () => [...disk.keys()],
  });
  const copy = openCopy(rows, {folder: 'notes', isDeletion: ({text}) => !text});
  const again = {id: 'note', at: 1, text: 'Again'};
  for (const text of ['First', undefined, again.text]) {
    await copy.writer().put([{...again, text}]);
  }

  await copy.startWith([again], {reached: null});
  expect((await copy.read(ONLY_LIST, Infinity)).items).toEqual([again]);
});
