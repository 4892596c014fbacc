import {AppState, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {FILE_TYPES} from '../../domain/core/files/fileType';
import {Refusal} from '../../domain/refusal';
import {
  DOCUMENT_MAX_BYTES,
  DOCUMENT_TYPES,
} from '../../domain/verification/documents';
import {PHOTO} from '../../domain/verification/form';
import type {DeviceFiles} from '../services/device/files';
import {writeSlices} from './clearCopy';
import {
  forgetPicked,
  openDocumentPicker,
  openPhotoPicker,
  pickFile,
} from './pickers';

const {fs} = BlobUtil;
const VIEWED = `${fs.dirs.CacheDir}/viewed`;

const pickPhoto: DeviceFiles['pickPhoto'] = ({title, choose, cancel}) =>
  openPhotoPicker(
    {
      cropping: true,
      cropperCircleOverlay: true,
      width: PHOTO.pixels,
      height: PHOTO.pixels,
      compressImageQuality: PHOTO.quality,
      includeBase64: true,
      cropperToolbarTitle: title,
      cropperChooseText: choose,
      cropperCancelText: cancel,
    },
    'photoUnusable',
    async ({data}) => data ?? '',
  );

const pickDocument: DeviceFiles['pickDocument'] = async () => {
  const picked = await openDocumentPicker(DOCUMENT_TYPES);
  if (!picked) {
    return null;
  }
  const {path} = picked;
  try {
    if (Number((await fs.stat(path)).size) > DOCUMENT_MAX_BYTES) {
      throw new Refusal('documentTooLarge');
    }
    return {
      name: picked.name || 'document',
      base64: await fs.readFile(path, 'base64'),
    };
  } finally {
    await fs.unlink(path);
  }
};

// Rows that leave together all ask, so the folder may be gone already.
const forgetViewed = (): Promise<void> => fs.unlink(VIEWED).catch(() => {});

/** Neither system says when its viewer closes. Android's is another app, so coming back to ours is the sign. */
async function openOnAndroid(path: string, mimeType: string): Promise<void> {
  await BlobUtil.android.actionViewIntent(path, mimeType);
  const returning = AppState.addEventListener('change', state => {
    if (state === 'active') {
      returning.remove();
      forgetViewed();
    }
  });
}

async function show(path: string, mimeType: string): Promise<void> {
  try {
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(path)
      : openOnAndroid(path, mimeType));
  } catch {
    throw new Refusal('noDocumentViewer');
  }
}

const view: DeviceFiles['view'] = async file => {
  // The viewer goes by the extension, so it is never the one that the uploader chose.
  const path = `${VIEWED}/document.${file.type}`;
  await forgetViewed();
  await fs.mkdir(VIEWED);
  try {
    await ('pour' in file
      ? writeSlices(path, file.pour)
      : fs.writeFile(path, file.base64, 'base64'));
    await show(path, FILE_TYPES[file.type].mimeType);
  } catch (failure) {
    await forgetViewed();
    throw failure;
  }
};

export function createDeviceFiles(): DeviceFiles {
  // The app may have been killed with a document open.
  forgetViewed();
  forgetPicked();
  return {pickPhoto, pickDocument, pickFile, view, forgetViewed};
}
