import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import {MINUTE} from '../../domain/core/time';
import type {Services} from '../services/core/services';
import {pourOf} from '../services/device/files';
import {writeSlices} from './clearCopy';

const {fs} = BlobUtil;
const FOLDER = `${fs.dirs.CacheDir}/shared`;
/** The receiving app may read a file after the sheet has closed. */
const KEPT_FOR = 5 * MINUTE;

let removal: ReturnType<typeof setTimeout> | undefined;

export async function forgetSharedFiles(): Promise<void> {
  clearTimeout(removal);
  if (await fs.exists(FOLDER)) {
    await fs.unlink(FOLDER);
  }
}

/** Where this fails, the next share or start tries again. */
export const tryForgettingSharedFiles = (): Promise<void> =>
  forgetSharedFiles().catch(() => {});

export const shareFile: Services['shareFile'] = async file => {
  const path = `${FOLDER}/${file.name.replace(/[^\w.-]/g, '_')}`;
  let success = false;
  await forgetSharedFiles();
  await fs.mkdir(FOLDER);
  try {
    await ('text' in file
      ? fs.writeFile(path, file.text, 'utf8')
      : writeSlices(path, pourOf(file)));
    ({success} = await Share.open({
      url: `file://${path}`,
      type: file.mimeType,
      failOnCancel: false,
    }));
    return success;
  } finally {
    removal = setTimeout(tryForgettingSharedFiles, success ? KEPT_FOR : 0);
  }
};
