import {serverTimestamp} from 'firebase/firestore';
import {sampleKeyOf} from '../../dev/samples/keys';
import {pairKeyOf} from '../../domain/sealing/keys';
import {writeChange} from '../../src/services/sealing/documents';
import {clientOf} from './rules';

export const withSize = sealed => ({sealed, size: sealed.length});

const ENVELOPE = withSize('1.ab12.AAAA');
const REVISION = {changedAt: serverTimestamp(), revisions: ['first']};

/** The three shapes of a sealed document, less the fields that say whose it is. */
export const ITEM = {...REVISION, ...ENVELOPE, at: 1, updatedAt: 1};
export const DELETION_MARK = {...REVISION, size: 0};
export const IMMUTABLE_ITEM = {...ENVELOPE, sentAt: serverTimestamp()};

/** Sends a change as the queue does. */
export const sendAs = (actor, {id, ...change}) =>
  writeChange(
    clientOf(actor),
    {current: () => sampleKeyOf(actor), pairKey: pairKeyOf},
    actor,
    {id, itemId: id, copyId: id, base: null, at: 1, ...change},
  );
