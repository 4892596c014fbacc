import type {DocumentType} from '../../../domain/verification/documents';

export interface PickedFile {
  name: string;
  base64: string;
}

export interface CropperWords {
  title: string;
  choose: string;
  cancel: string;
}

/** The device's pickers and its document viewer. A picker gives null when the person closes it. */
export interface DeviceFiles {
  /** A square JPEG, in base64. */
  pickPhoto(words: CropperWords): Promise<string | null>;
  /** Refuses a file over the size limit without reading it. */
  pickDocument(): Promise<PickedFile | null>;
  view(file: PickedFile & {type: DocumentType}): Promise<void>;
  /** Removes the copy that the viewer was given. */
  forgetViewed(): Promise<void>;
}

export type SharedFile = {
  /** With its extension. */
  name: string;
  mimeType: string;
} & ({text: string} | {parts: Uint8Array[]});

/** How much of a file is worked on before the screen has a turn. */
export const IN_A_SLICE = 32_000;

export function* slicesOf(parts: Uint8Array[]): Iterable<Uint8Array> {
  for (const part of parts) {
    for (let from = 0; from < part.length; from += IN_A_SLICE) {
      yield part.subarray(from, from + IN_A_SLICE);
    }
  }
}
