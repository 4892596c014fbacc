import type {
  FileStorage,
  StoredText,
} from '../../../src/services/device/fileStorage';

/** The browser's cache storage stands in for the phone's disk, with a cache for each folder. */
export function createFileStorage(phone: string): FileStorage {
  const cacheOf = (folder: string) => `${phone}/files/${folder}`;
  const open = (folder: string) => caches.open(cacheOf(folder));

  return {
    read: async (folder, name) =>
      (await caches.match(`/${name}`, {cacheName: cacheOf(folder)}))?.text() ??
      null,

    async write(folder, name, text) {
      const facts: StoredText = {
        name,
        size: text.length,
        writtenAt: Date.now(),
      };
      const headers = {facts: JSON.stringify(facts)};
      await (await open(folder)).put(`/${name}`, new Response(text, {headers}));
    },

    async list(folder) {
      const found = (await caches.has(cacheOf(folder)))
        ? await (await open(folder)).matchAll()
        : [];
      return found.map(({headers}) => JSON.parse(headers.get('facts')!));
    },

    async remove(folder, name) {
      await (name
        ? (await open(folder)).delete(`/${name}`)
        : caches.delete(cacheOf(folder)));
    },
  };
}
