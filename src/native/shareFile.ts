import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';
import type {Services} from '../services/core/services';

const {fs} = BlobUtil;
const FOLDER = `${fs.dirs.CacheDir}/shared`;

/** The receiving app may read a file after the sheet has closed, so it is removed later: by the next share, or at sign-out. */
export async function forgetSharedFiles(): Promise<void> {
  if (await fs.exists(FOLDER)) {
    await fs.unlink(FOLDER);
  }
}

export const shareFile: Services['shareFile'] = async ({
  name,
  mimeType,
  text,
}) => {
  const path = `${FOLDER}/${name.replace(/[^\w.-]/g, '_')}`;
  await forgetSharedFiles();
  await fs.mkdir(FOLDER);
  await fs.writeFile(path, text, 'utf8');
  const {success} = await Share.open({
    url: `file://${path}`,
    type: mimeType,
    failOnCancel: false,
  });
  return success;
};
