import {EXIF_PREFIX, onlyOrientation} from './exif';
import {
  MOST_SEGMENTS,
  bytesOf,
  latin1Of,
  viewOf,
  type ByteSource,
  type Piece,
  type Stripper,
} from './pieces';

const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP0 = 0xe0;
const APP1 = 0xe1;

/** The application segments that say how to read the colours, by how they begin. */
const NEEDED: Record<number, string> = {0xe2: 'ICC_PROFILE\0', 0xee: 'Adobe'};

/** With no thumbnail, which could show what was cropped away. */
const JFIF = {name: 'JFIF\0', length: 18};

const LONGEST_READ = 16_384;

/** After 0xFF, these are picture data, padding and restarts. */
const beginsSegment = (code = 0) =>
  code >= 0xc0 && code !== 0xff && !(code >= 0xd0 && code <= 0xd7);

/** Where the next segment begins. That is usually at once, so it reads little at first. */
async function nextMarker(source: ByteSource, from: number) {
  for (let at = from, length = 16; at < source.size - 1;) {
    const bytes = await source.read(at, length);
    for (let found = -1; (found = bytes.indexOf(0xff, found + 1)) >= 0;) {
      if (beginsSegment(bytes[found + 1])) {
        return at + found;
      }
    }
    // A marker may straddle two reads.
    at += length - 1;
    length = Math.min(LONGEST_READ, length * 4);
  }
}

/** What stays of one segment, which `head` begins. */
async function keptOf(
  source: ByteSource,
  head: Uint8Array,
  segment: {from: number; length: number},
): Promise<Piece[]> {
  const code = head[1] ?? 0;
  const begins = (name?: string) =>
    name !== undefined && latin1Of(head.subarray(4)).startsWith(name);
  if (code === APP1 && begins(EXIF_PREFIX)) {
    const exif = await onlyOrientation(
      source,
      segment.from + 4,
      segment.length - 4,
    );
    const length = 2 + EXIF_PREFIX.length + (exif?.length ?? 0);
    return exif
      ? [Uint8Array.of(0xff, APP1, 0, length), bytesOf(EXIF_PREFIX), exif]
      : [];
  }
  const isPlainJfif =
    code === APP0 && begins(JFIF.name) && segment.length === JFIF.length;
  return code < APP0 || isPlainJfif || begins(NEEDED[code]) ? [segment] : [];
}

/** It ends with the picture, so a motion photo's video and a second picture with its own Exif are dropped. */
export const stripJpeg: Stripper = async source => {
  const pieces: Piece[] = [{from: 0, length: 2}];
  let end = 2;
  let isInScan = false;
  let hasPicture = false;
  for (let count = 0; count < MOST_SEGMENTS; count++) {
    const from = await nextMarker(source, end);
    if (from === undefined) {
      break;
    }
    if (isInScan) {
      pieces.push({from: end, length: from - end});
    }
    const head = await source.read(from, 16);
    if (head[1] === END_OF_IMAGE) {
      return hasPicture ? [...pieces, {from, length: 2}] : null;
    }
    const length = head.length < 4 ? 0 : 2 + viewOf(head).getUint16(2);
    if (length < 4) {
      break;
    }
    pieces.push(...(await keptOf(source, head, {from, length})));
    end = from + length;
    isInScan = head[1] === START_OF_SCAN;
    hasPicture ||= isInScan;
  }
  return null;
};
