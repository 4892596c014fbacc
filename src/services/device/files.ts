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

export interface SharedFile {
  /** With its extension. */
  name: string;
  mimeType: string;
  text: string;
}
