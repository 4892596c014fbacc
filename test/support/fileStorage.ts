/** A phone's file storage in memory. `texts` holds each file by its path. */
export function memoryFileStorage() {
  const texts = new Map();
  const pathsIn = folder =>
    [...texts.keys()].filter(path => path.startsWith(`${folder}/`));

  return {
    texts,
    read: async (folder, name) => texts.get(`${folder}/${name}`) ?? null,
    write: async (folder, name, text) => texts.set(`${folder}/${name}`, text),
    list: async folder =>
      pathsIn(folder).map((path, writtenAt) => ({
        name: path.slice(folder.length + 1),
        size: texts.get(path).length,
        writtenAt,
      })),
    remove: async (folder, name) =>
      (name ? [`${folder}/${name}`] : pathsIn(folder)).forEach(path =>
        texts.delete(path),
      ),
  };
}

/** Bytes as a picker gives them. */
export const pickedFrom = (bytes, name = '') => ({
  name,
  size: bytes.length,
  read: async (from, length) => bytes.subarray(from, from + length),
  close: async () => {},
});
