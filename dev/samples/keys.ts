import {sha256} from '@noble/hashes/sha2.js';
import {utf8ToBytes} from '@noble/hashes/utils.js';
import {accountKeyOf} from '../../domain/sealing/keys';

/** A sample account's key follows from its id, so the seeder and the preview agree on it. */
export const sampleKeyOf = (userId: string) =>
  accountKeyOf(sha256(utf8ToBytes(`sample key of ${userId}`)));
