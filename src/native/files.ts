import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {AppState, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker from 'react-native-image-crop-picker';
import {Refusal} from '../../domain/refusal';
import {
  DOCUMENT_MAX_BYTES,
  DOCUMENT_TYPES,
} from '../../domain/verification/documents';
import {PHOTO} from '../../domain/verification/form';
import type {DeviceFiles} from '../services/device/files';

const {fs} = BlobUtil;
const VIEWED = `${fs.dirs.CacheDir}/viewed`;

// The document picker converts nothing, so it offers no HEIC or other image that would be refused.
const MIME_TYPES = Object.values(DOCUMENT_TYPES).map(({mimeType}) => mimeType);
const APPLE_TYPES = ['com.adobe.pdf', 'public.jpeg', 'public.png'];

const pickPhoto: DeviceFiles['pickPhoto'] = async ({title, choose, cancel}) => {
  const image = await ImagePicker.openPicker({
    mediaType: 'photo',
    cropping: true,
    cropperCircleOverlay: true,
    width: PHOTO.pixels,
    height: PHOTO.pixels,
    compressImageQuality: PHOTO.quality,
    forceJpg: true,
    includeBase64: true,
    cropperToolbarTitle: title,
    cropperChooseText: choose,
    cropperCancelText: cancel,
  }).catch(({code}: {code?: string}) => {
    if (code === 'E_PICKER_CANCELLED') {
      return null;
    }
    throw new Refusal(
      code === 'E_NO_LIBRARY_PERMISSION' ? 'photosDenied' : 'photoUnusable',
    );
  });
  return image && (image.data ?? '');
};

const pickDocument: DeviceFiles['pickDocument'] = async () => {
  const type = Platform.OS === 'ios' ? APPLE_TYPES : MIME_TYPES;
  const [picked] = await pick({type}).catch(({code}: {code?: string}) => {
    if (code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw new Refusal('documentUnreadable');
  });
  if (!picked) {
    return null;
  }
  // Android gives a content address, often with no size, that only a copy makes readable.
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Refusal('documentUnreadable');
  }
  const path = decodeURIComponent(copy.localUri.replace(/^file:\/+/, '/'));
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

const view: DeviceFiles['view'] = async ({type, base64}) => {
  // The viewer goes by the extension, so it is never the one that the uploader chose.
  const path = `${VIEWED}/document.${type}`;
  await forgetViewed();
  await fs.mkdir(VIEWED);
  try {
    await fs.writeFile(path, base64, 'base64');
    await (Platform.OS === 'ios'
      ? BlobUtil.ios.openDocument(path)
      : openOnAndroid(path, DOCUMENT_TYPES[type].mimeType));
  } catch {
    await forgetViewed();
    throw new Refusal('noDocumentViewer');
  }
};

export function createDeviceFiles(): DeviceFiles {
  // The app may have been killed with a document open.
  forgetViewed();
  return {pickPhoto, pickDocument, view, forgetViewed};
}
