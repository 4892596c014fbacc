import {base64} from '@scure/base';
import BlobUtil from 'react-native-blob-util';
import {Refusal} from '../../domain/refusal';
import type {Pour} from '../services/device/files';

const {fs} = BlobUtil;

const failed = () => {
  throw new Refusal('deviceStorageFailed');
};

/** Writes a file for another app to read, a slice at a time. */
export async function writeSlices(path: string, pour: Pour): Promise<void> {
  await fs.writeFile(path, '', 'utf8').catch(failed);
  await pour(slice =>
    fs.appendFile(path, base64.encode(slice), 'base64').catch(failed),
  );
}
