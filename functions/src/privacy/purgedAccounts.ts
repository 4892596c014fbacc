import {auditLog} from '../core/auditLog';
import type {Command} from '../core/area';
import {defineCollection} from '../core/collection';
import {forAll} from './owned';

/** `purgedAccounts/{userId}` is empty. It tells a phone, which can no longer sign in, to erase its copy. */
export const purgedAccounts = defineCollection<object>('purgedAccounts');

export const markPurgedAccounts: Command = {
  name: 'mark-purged-accounts',
  usage: '',
  async run({db}) {
    let count = 0;
    await forAll(
      auditLog(db).where('action', '==', 'accountPurged'),
      async entry => {
        await purgedAccounts(db).doc(entry.get('subjectId')).set({});
        count++;
      },
    );
    return `Purged accounts marked: ${count}.`;
  },
};
