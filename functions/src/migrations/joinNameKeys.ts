import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {nameKeysOf} from '../../../domain/core/search';
import {profiles} from '../collections';
import type {Context} from '../core/context';
import {scanResumably} from '../core/paging';

const NAMES = ['approved.name', 'submitted.name'];

async function addKeys(profile: QueryDocumentSnapshot) {
  const nameKeys = nameKeysOf(NAMES.map(field => profile.get(field)).join(' '));
  const known = profile.get('nameKeys');
  if (Object.keys(nameKeys).some(key => !known?.[key])) {
    await profile.ref.update({nameKeys}, {lastUpdateTime: profile.updateTime});
  }
}

/** Version 1 gave a name such as D'Angelo no search key for `dangelo`. */
export const joinNameKeys = ({db}: Context): Promise<void> =>
  scanResumably(
    'joinProfileKeys',
    profiles(db).select('nameKeys', ...NAMES),
    addKeys,
  );
