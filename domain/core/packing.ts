import {utf8ToBytes} from '@noble/ciphers/utils.js';
import {deflateSync, inflateSync} from 'fflate';

/** Opens packed content. No JSON starts with it. */
const PACKED = 0;

/** In bytes. What inflates to more was not packed by this app, and is cut short. */
const LARGEST = 200_000;

const deflated = (content: unknown) =>
  deflateSync(utf8ToBytes(JSON.stringify(content)));

/** Whether the content packs into one block of this many bytes, and so looks like any other. */
export const packsInto = (content: unknown, block: number): boolean =>
  deflated(content).length < block;

/** The content's JSON, deflated and then padded to whole blocks, so that its length tells nothing. */
export function pack(content: unknown, block: number): Uint8Array {
  const body = deflated(content);
  const packed = new Uint8Array(Math.ceil((body.length + 1) / block) * block);
  packed[0] = PACKED;
  packed.set(body, 1);
  return packed;
}

/** The JSON in an envelope's bytes, whether or not they were packed. */
export const unpack = (bytes: Uint8Array): Uint8Array =>
  bytes[0] === PACKED
    ? inflateSync(bytes.subarray(1), {out: new Uint8Array(LARGEST)})
    : bytes;
