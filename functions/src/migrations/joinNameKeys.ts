import type {QueryDocumentSnapshot} from 'firebase-admin/firestore';
import {nameKeysOf} from '../../../domain/core/search';
import {profiles, threads} from '../collections';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {scanResumably} from '../core/paging';

const PROFILE_NAMES = ['approved.name', 'submitted.name'];

async function addKeys(stored: QueryDocumentSnapshot, nameFields: string[]) {
  const nameKeys = nameKeysOf(
    nameFields.map(field => stored.get(field)).join(' '),
  );
  const known = stored.get('nameKeys');
  if (Object.keys(nameKeys).some(key => !known?.[key])) {
    await stored.ref.update({nameKeys}, {lastUpdateTime: stored.updateTime});
  }
}

/** Version 1 gave a name such as D'Angelo no search key for `dangelo`. */
export const joinNameKeys = ({db}: Context): Promise<void> =>
  tryAll(
    () =>
      scanResumably(
        'joinPatientKeys',
        threads(db).select('nameKeys', 'patientName'),
        thread => addKeys(thread, ['patientName']),
      ),
    () =>
      scanResumably(
        'joinProfileKeys',
        profiles(db).select('nameKeys', ...PROFILE_NAMES),
        profile => addKeys(profile, PROFILE_NAMES),
      ),
  );
