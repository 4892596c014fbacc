import {bytesToHex} from '@noble/ciphers/utils.js';

/** How far a PDF viewer looks for the signature. */
export const HEADER_BYTES = 1024;

/** `signature` is how a file of that type begins, in hex. */
export const FILE_TYPES = {
  pdf: {
    mimeType: 'application/pdf',
    extension: 'pdf',
    // Web sites put byte-order marks and blank lines before `%PDF-`.
    signature: /^(efbbbf|0[09acd]|20)*255044462d/,
  },
  jpeg: {mimeType: 'image/jpeg', extension: 'jpg', signature: /^ffd8ff/},
  png: {
    mimeType: 'image/png',
    extension: 'png',
    signature: /^89504e470d0a1a0a/,
  },
  webp: {
    mimeType: 'image/webp',
    extension: 'webp',
    signature: /^52494646.{8}57454250/,
  },
};

export type FileType = keyof typeof FILE_TYPES;

export const FILE_TYPE_NAMES = Object.keys(FILE_TYPES) as FileType[];

/** From the content, since a name or a declared type can be anything. */
export function fileTypeOf(bytes: Uint8Array): FileType | undefined {
  const header = bytesToHex(bytes.subarray(0, HEADER_BYTES));
  return FILE_TYPE_NAMES.find(type => FILE_TYPES[type].signature.test(header));
}
