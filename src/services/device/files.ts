import {utf8ToBytes} from '@noble/ciphers/utils.js';
import type {FileType} from '../../../domain/core/files/fileType';
import type {ByteSource} from '../../../domain/core/files/metadata/pieces';

/** Gives a file's bytes to `take` in slices, each after the one before was taken. */
export type Pour = (
  take: (slice: Uint8Array) => Promise<unknown>,
) => Promise<void>;

export type FileSource = 'photos' | 'documents';

/** A picked file that stays on the device, and is read one part at a time. */
export interface PickedBytes extends ByteSource {
  /** Empty where the picker's would mean nothing. */
  name: string;
  /** Removes the copy that the picker made. */
  close(): Promise<void>;
}

export interface PickedFile {
  name: string;
  base64: string;
}

export interface CropperWords {
  title: string;
  choose: string;
  cancel: string;
}

export type ViewedFile = {name: string; type: FileType} & (
  {base64: string} | {pour: Pour}
);

/** The device's pickers and its document viewer. A picker gives null when the person closes it. */
export interface DeviceFiles {
  /** A square JPEG, in base64. */
  pickPhoto(words: CropperWords): Promise<string | null>;
  /** Refuses a file over the size limit without reading it. */
  pickDocument(): Promise<PickedFile | null>;
  /** Anything may come back: its content has yet to be judged. */
  pickFile(source: FileSource): Promise<PickedBytes | null>;
  view(file: ViewedFile): Promise<void>;
  /** Removes the copy that the viewer was given. */
  forgetViewed(): Promise<void>;
}

export type NamedContent = {
  /** With its extension. */
  name: string;
} & ({text: string} | {parts: Uint8Array[]} | {pour: Pour});

export type SharedFile = NamedContent & {mimeType: string};

/** How much of a file is worked on before the screen has a turn. */
export const IN_A_SLICE = 32_000;

function* slicesOf(parts: Uint8Array[]): Iterable<Uint8Array> {
  for (const part of parts) {
    for (let from = 0; from < part.length; from += IN_A_SLICE) {
      yield part.subarray(from, from + IN_A_SLICE);
    }
  }
}

/** It is never cut inside a character. */
function* slicesOfText(text: string): Iterable<Uint8Array> {
  for (let from = 0, to = 0; from < text.length; from = to) {
    to = from + IN_A_SLICE;
    to += Number((text.codePointAt(to - 1) ?? 0) > 0xffff);
    yield utf8ToBytes(text.slice(from, to));
  }
}

export const pourOf =
  (file: NamedContent): Pour =>
  async take => {
    if ('pour' in file) {
      return file.pour(take);
    }
    const slices =
      'text' in file ? slicesOfText(file.text) : slicesOf(file.parts);
    for (const slice of slices) {
      await take(slice);
    }
  };
