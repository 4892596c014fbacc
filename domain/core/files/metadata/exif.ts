import {bytesOf, latin1Of, viewOf, type ByteSource} from './pieces';

export const EXIF_PREFIX = 'Exif\0\0';

const ORIENTATION = 0x0112;
const ENTRY_BYTES = 12;
/** The first directory follows the header, and holds a few dozen entries. */
const LOOKED_AT = 16_384;

function orientationIn(exif: Uint8Array): number | undefined {
  const hasPrefix = latin1Of(exif.subarray(0, 6)) === EXIF_PREFIX;
  const tiff = viewOf(exif.subarray(hasPrefix ? 6 : 0));
  try {
    const littleEndian = tiff.getUint8(0) === 0x49;
    const directory = tiff.getUint32(4, littleEndian);
    for (let at = 0; at < tiff.getUint16(directory, littleEndian); at++) {
      const entry = directory + 2 + at * ENTRY_BYTES;
      if (tiff.getUint16(entry, littleEndian) === ORIENTATION) {
        return tiff.getUint16(entry + 8, littleEndian);
      }
    }
  } catch {
    // An offset past the end: the photo is shown as it was stored.
  }
}

/** A new Exif block that says which way is up and nothing else, or null if the photo is upright. */
export async function onlyOrientation(
  source: ByteSource,
  from: number,
  length: number,
): Promise<Uint8Array | null> {
  const orientation =
    orientationIn(await source.read(from, Math.min(length, LOOKED_AT))) ?? 1;
  const header = 'MM\0*\0\0\0\x08';
  const entry = `\x01\x12\0\x03\0\0\0\x01\0${String.fromCharCode(orientation)}\0\0`;
  return orientation > 1 && orientation <= 8
    ? bytesOf(`${header}\0\x01${entry}\0\0\0\0`)
    : null;
}
