/* eslint-disable no-bitwise */
import {concatBytes} from '@noble/ciphers/utils.js';
import {onlyOrientation} from './exif';
import {
  MOST_SEGMENTS,
  bytesOf,
  latin1Of,
  uint32,
  viewOf,
  type Piece,
  type Stripper,
} from './pieces';

/** The picture, its colours and its animation. Texts, which hold XMP, and private chunks are not among them. */
const NEEDED =
  'IHDR PLTE IDAT IEND tRNS gAMA cHRM sRGB iCCP cICP sBIT acTL fcTL fdAT'.split(
    ' ',
  );

function crcOf(bytes: Uint8Array): number {
  let crc = ~0;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
    }
  }
  return ~crc >>> 0;
}

function exifChunkOf(exif: Uint8Array) {
  const body = concatBytes(bytesOf('eXIf'), exif);
  return concatBytes(uint32(exif.length), body, uint32(crcOf(body)));
}

export const stripPng: Stripper = async source => {
  const pieces: Piece[] = [{from: 0, length: 8}];
  let hasPicture = false;
  for (let count = 0, from = 8; count < MOST_SEGMENTS; count++) {
    const head = await source.read(from, 8);
    const length = head.length < 8 ? Infinity : viewOf(head).getUint32(0) + 12;
    if (from + length > source.size) {
      break;
    }
    const name = latin1Of(head.subarray(4));
    const exif =
      name === 'eXIf' && (await onlyOrientation(source, from + 8, length - 12));
    if (exif) {
      pieces.push(exifChunkOf(exif));
    } else if (NEEDED.includes(name)) {
      pieces.push({from, length});
    }
    if (name === 'IEND') {
      return hasPicture ? pieces : null;
    }
    hasPicture ||= name === 'IDAT';
    from += length;
  }
  return null;
};
