import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileStorage} from '../services/device/fileStorage';

const {fs} = BlobUtil;
/** Not the cache, which the system may empty while a file waits to be sent. */
const ROOT = `${fs.dirs.DocumentDir}/sealed`;

const pathOf = (...names: (string | undefined)[]) =>
  [ROOT, ...names].filter(Boolean).join('/');

export const fileStorage: FileStorage = {
  async read(folder, name) {
    const path = pathOf(folder, name);
    return (await fs.exists(path)) ? fs.readFile(path, 'utf8') : null;
  },

  async write(folder, name, text) {
    // It makes the folders on the way.
    await fs.writeFile(pathOf(folder, name), text, 'utf8');
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(ROOT);
    }
  },

  async list(folder) {
    const path = pathOf(folder);
    const found = (await fs.exists(path)) ? await fs.lstat(path) : [];
    // Android gives both numbers as text.
    return found.map(({filename, size, lastModified}) => ({
      name: filename,
      size: Number(size),
      writtenAt: Number(lastModified),
    }));
  },

  async remove(folder, name) {
    const path = pathOf(folder, name);
    if (await fs.exists(path)) {
      await fs.unlink(path);
    }
  },
};
