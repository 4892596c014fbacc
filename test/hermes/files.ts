import {openKeptChunks} from '../../src/services/sealing/files/keptChunks';
import {openFile} from '../../src/services/sealing/files/openFile';
import {sealPicked} from '../../src/services/sealing/files/sealFile';
import {memoryFileStorage, pickedFrom} from '../support/fileStorage';
import {timed} from './timed';

// These run on Hermes.

/** A JPEG's frame around picture data, all of which the stripper has to look through. */
function jpegOfSize(size) {
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at++) {
    bytes[at] = at % 256;
  }
  bytes.set([0xff, 0xd8, 0xff, 0xda, 0, 2]);
  bytes.set([0, 0xff, 0xd9], size - 3);
  return bytes;
}

export async function timeFile(size) {
  const bytes = jpegOfSize(size);
  const kept = openKeptChunks(memoryFileStorage(), 'me', () => true);
  const picked = pickedFrom(bytes);
  const sealing = await timed(() => sealPicked(kept, picked, () => {}));
  let same = 0;
  const opening = await timed(() =>
    openFile(
      kept,
      null,
      sealing.result,
    )(async slice => {
      same += slice[0] === bytes[same] ? slice.length : 0;
    }),
  );
  return {
    sealing: sealing.time,
    opening: opening.time,
    pause: Math.max(sealing.longest, opening.longest),
    same,
  };
}
