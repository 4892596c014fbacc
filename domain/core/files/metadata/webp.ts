/* eslint-disable no-bitwise */
import {onlyOrientation} from './exif';
import {
  MOST_SEGMENTS,
  bytesOf,
  latin1Of,
  sizeOf,
  uint32,
  viewOf,
  type Piece,
  type Stripper,
} from './pieces';

const PICTURES = ['VP8 ', 'VP8L', 'ANMF'];
const NEEDED = [...PICTURES, 'ALPH', 'ANIM', 'ICCP'];

/** The chunk that announces the others, with its flags at `FLAGS`. */
const EXTENDED = {name: 'VP8X', length: 18};
const FLAGS = 8;
const HAS_EXIF = 0x08;
const HAS_XMP = 0x04;

export const stripWebp: Stripper = async source => {
  const end = 8 + viewOf(await source.read(4, 4)).getUint32(0, true);
  const kept: Piece[] = [];
  let extended: Uint8Array | undefined;
  let exif: Uint8Array | null = null;
  let hasPicture = false;
  for (let count = 0, from = 12; from < end; count++) {
    const head = await source.read(from, EXTENDED.length);
    const size = head.length < 8 ? end : viewOf(head).getUint32(4, true);
    const length = 8 + size + (size % 2);
    if (from + length > Math.min(end, source.size) || count > MOST_SEGMENTS) {
      return null;
    }
    const name = latin1Of(head.subarray(0, 4));
    if (name === EXTENDED.name && length === EXTENDED.length) {
      extended = Uint8Array.from(head);
    } else if (name === 'EXIF') {
      exif = await onlyOrientation(source, from + 8, size);
    } else if (NEEDED.includes(name)) {
      kept.push({from, length});
    }
    hasPicture ||= PICTURES.includes(name);
    from += length;
  }
  if (extended) {
    const others = (extended[FLAGS] ?? 0) & ~(HAS_EXIF | HAS_XMP);
    extended[FLAGS] = others | (exif ? HAS_EXIF : 0);
    kept.unshift(extended);
    if (exif) {
      kept.push(bytesOf('EXIF'), uint32(exif.length, true), exif);
    }
  }
  const header = [
    bytesOf('RIFF'),
    uint32(4 + sizeOf(kept), true),
    bytesOf('WEBP'),
  ];
  return hasPicture ? [...header, ...kept] : null;
};
