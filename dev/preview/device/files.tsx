import {base64} from '@scure/base';
import {
  FILE_TYPE_NAMES,
  FILE_TYPES,
  type FileType,
} from '../../../domain/core/files/fileType';
import {Refusal} from '../../../domain/refusal';
import {
  DOCUMENT_MAX_BYTES,
  DOCUMENT_TYPES,
} from '../../../domain/verification/documents';
import {PHOTO} from '../../../domain/verification/form';
import type {DeviceFiles} from '../../../src/services/device/files';
import './files.css';
import {blobOf} from './shareFile';
import {systemDialog} from './systemDialog';

const chooseFile = (accept: string) =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

const accepting = (types: FileType[]) =>
  types.map(type => FILE_TYPES[type].mimeType).join();

/** The browser's file chooser stands in for both pickers, and a dialog for the viewer. */
export const files: DeviceFiles = {
  /** With no cropper, it takes the middle square. */
  async pickPhoto() {
    const file = await chooseFile('image/*');
    if (!file) {
      return null;
    }
    const image = await createImageBitmap(file).catch(() => {
      throw new Refusal('photoUnusable');
    });
    const {pixels, quality} = PHOTO;
    const side = Math.min(image.width, image.height);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: pixels,
      height: pixels,
    });
    canvas
      .getContext('2d')
      ?.drawImage(
        image,
        (image.width - side) / 2,
        (image.height - side) / 2,
        side,
        side,
        0,
        0,
        pixels,
        pixels,
      );
    return canvas.toDataURL('image/jpeg', quality).replace(/^.*,/, '');
  },

  async pickDocument() {
    const file = await chooseFile(accepting(DOCUMENT_TYPES));
    if (!file) {
      return null;
    }
    if (file.size > DOCUMENT_MAX_BYTES) {
      throw new Refusal('documentTooLarge');
    }
    return {
      name: file.name,
      base64: base64.encode(new Uint8Array(await file.arrayBuffer())),
    };
  },

  /** Unlike a phone's picker, it neither shrinks nor converts a photo. */
  async pickFile(source) {
    const isPhoto = source === 'photos';
    const file = await chooseFile(
      isPhoto ? 'image/*' : accepting(FILE_TYPE_NAMES),
    );
    return file
      ? {
          name: isPhoto ? '' : file.name,
          size: file.size,
          read: async (from, length) =>
            new Uint8Array(await file.slice(from, from + length).arrayBuffer()),
          async close() {},
        }
      : null;
  },

  async view(file) {
    const address = URL.createObjectURL(
      await blobOf(async take => {
        await ('pour' in file
          ? file.pour(take)
          : take(base64.decode(file.base64)));
      }, FILE_TYPES[file.type].mimeType),
    );
    systemDialog('Document viewer', close => (
      <form className="viewer" action={() => close(null)}>
        <h2>{file.name}</h2>
        {file.type === 'pdf' ? (
          <iframe title={file.name} src={address} />
        ) : (
          <img alt={file.name} src={address} />
        )}
        <button>Close</button>
      </form>
    )).then(() => URL.revokeObjectURL(address));
  },

  // Closing the dialog drops the only copy.
  async forgetViewed() {},
};
