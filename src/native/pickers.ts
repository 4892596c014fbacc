import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import {base64} from '@scure/base';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import ImagePicker, {
  type Image,
  type Options,
} from 'react-native-image-crop-picker';
import {v4 as uuid} from 'uuid';
import {FILE_MAX_BYTES} from '../../domain/core/files/file';
import {
  FILE_TYPE_NAMES,
  FILE_TYPES,
  type FileType,
} from '../../domain/core/files/fileType';
import {Refusal, type RefusalCode} from '../../domain/refusal';
import type {DeviceFiles, PickedBytes} from '../services/device/files';

const {fs} = BlobUtil;
const PICKED = `${fs.dirs.CacheDir}/picked`;

const APPLE_TYPES: Record<FileType, string> = {
  pdf: 'com.adobe.pdf',
  jpeg: 'public.jpeg',
  png: 'public.png',
  webp: 'org.webmproject.webp',
};

/** A handwritten page stays legible, at well under a megabyte. */
const SENT_PHOTO = {pixels: 2048, quality: 0.8};

const pathIn = (uri: string) =>
  decodeURIComponent(uri.replace(/^file:\/+/, '/'));

const remove = (path: string) => fs.unlink(path).catch(() => {});

/** Android's photo picker copies the original, location and all, and writes its result to the app's external storage, where its own `clean` does not look. */
async function forgetExternalCopies() {
  const own =
    Platform.OS === 'android' &&
    (await BlobUtil.android.getSDCardApplicationDir().catch(() => ''));
  if (own) {
    await Promise.all(
      ['cache/temp', 'files/Pictures'].map(folder =>
        remove(`${own}/${folder}`),
      ),
    );
  }
}

/** The app may have been killed while it sealed one. */
export const forgetPicked = (): Promise<unknown> =>
  Promise.all([remove(PICKED), forgetExternalCopies()]);

/** It gives `take` a JPEG, whatever was chosen, so HEIC never reaches the app. The picker's copies are then removed. */
export async function openPhotoPicker<Taken>(
  options: Options,
  unusable: RefusalCode,
  take: (image: Image) => Promise<Taken>,
): Promise<Taken | null> {
  try {
    const image = await ImagePicker.openPicker({
      ...options,
      mediaType: 'photo',
      forceJpg: true,
    }).catch(({code}: {code?: string}) => {
      if (code === 'E_PICKER_CANCELLED') {
        return null;
      }
      throw new Refusal(
        code === 'E_NO_LIBRARY_PERMISSION' ? 'photosDenied' : unusable,
      );
    });
    return (
      image &&
      (await take(image).finally(() => ImagePicker.clean().catch(() => {})))
    );
  } finally {
    await forgetExternalCopies();
  }
}

/** Gives a copy in the cache, for the caller to remove. It converts nothing, so it offers only these types. */
export async function openDocumentPicker(types: FileType[]) {
  const type = types.map(name =>
    Platform.OS === 'ios' ? APPLE_TYPES[name] : FILE_TYPES[name].mimeType,
  );
  const [picked] = await pick({type}).catch(({code}: {code?: string}) => {
    if (code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw new Refusal('documentUnreadable');
  });
  if (!picked) {
    return null;
  }
  if ((picked.size ?? 0) > FILE_MAX_BYTES) {
    throw new Refusal('fileTooLarge');
  }
  // Android gives a content address, often with no size, that only a copy makes readable.
  const [copy] = await keepLocalCopy({
    files: [{uri: picked.uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') {
    throw new Refusal('documentUnreadable');
  }
  return {name: picked.name ?? '', path: pathIn(copy.localUri)};
}

/** Moves a picker's copy to where a later start finds it. The library reads a part of a file only by way of another file. */
async function takeOver(name: string, path: string): Promise<PickedBytes> {
  const folder = `${PICKED}/${uuid()}`;
  const [whole, part] = [`${folder}/whole`, `${folder}/part`];
  try {
    await fs.mkdir(folder);
    // Android's `mv` only renames, which fails from external storage.
    await fs.cp(path, whole);
    const size = Number((await fs.stat(whole)).size);
    return {
      name,
      size,
      async read(from, length) {
        if (from >= size || length === 0) {
          return new Uint8Array();
        }
        await fs.slice(whole, part, from, Math.min(size, from + length));
        return base64.decode(await fs.readFile(part, 'base64'));
      },
      close: () => remove(folder),
    };
  } catch {
    await remove(folder);
    throw new Refusal('deviceStorageFailed');
  } finally {
    await remove(path);
  }
}

export const pickFile: DeviceFiles['pickFile'] = async source => {
  if (source === 'documents') {
    const copy = await openDocumentPicker(FILE_TYPE_NAMES);
    return copy && takeOver(copy.name, copy.path);
  }
  return openPhotoPicker(
    {
      compressImageMaxWidth: SENT_PHOTO.pixels,
      compressImageMaxHeight: SENT_PHOTO.pixels,
      compressImageQuality: SENT_PHOTO.quality,
    },
    'fileDamaged',
    ({path}) => takeOver('', pathIn(path)),
  );
};
