import {
  chunkIndexesOf,
  chunkLengthOf,
} from '../../../../domain/core/files/chunks';
import type {SealedFile} from '../../../../domain/core/files/file';
import {Refusal} from '../../../../domain/refusal';
import type {FileStorage} from '../../device/fileStorage';

/** What the phone keeps of files that the server has too, in characters. */
export const KEPT_AT_MOST = 200e6;

const nameOf = ({id}: SealedFile, index: number) => `${id}.${index}`;

/** One account's sealed chunks on the phone: those that wait to go up, and those that came down. */
export function openKeptChunks(
  storage: FileStorage,
  userId: string,
  isSignedIn: () => boolean,
) {
  return {
    /** Null too for one that a killed app left cut short. */
    async read(file: SealedFile, index: number) {
      const chunk = await storage.read(userId, nameOf(file, index));
      return chunk?.length === chunkLengthOf(file, index) ? chunk : null;
    },

    async write(file: SealedFile, index: number, chunk: string) {
      if (!isSignedIn()) {
        throw new Refusal('signedOut');
      }
      await storage.write(userId, nameOf(file, index), chunk).catch(() => {
        throw new Refusal('deviceStorageFailed');
      });
    },

    /** What it fails to remove is sealed, and `trim` gets to it. */
    async forget(file: SealedFile) {
      await Promise.allSettled(
        chunkIndexesOf(file).map(index =>
          storage.remove(userId, nameOf(file, index)),
        ),
      );
    },

    /** Removes the oldest until the rest fit, and spares the files that have yet to be sent. */
    async trim(room: number, unsent: () => Promise<SealedFile[]>) {
      const all = await storage.list(userId);
      if (all.reduce((sum, {size}) => sum + size, 0) <= room) {
        return;
      }
      const spared = new Set((await unsent()).map(({id}) => id));
      let used = 0;
      await Promise.all(
        all
          .filter(({name}) => !spared.has(name.split('.')[0] ?? ''))
          .sort((a, b) => b.writtenAt - a.writtenAt)
          .filter(({size}) => (used += size) > room)
          .map(({name}) => storage.remove(userId, name)),
      );
    },
  };
}

export type KeptChunks = ReturnType<typeof openKeptChunks>;
