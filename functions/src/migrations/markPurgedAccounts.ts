import {auditLog, purgedAccounts} from '../collections';
import type {Context} from '../core/context';
import {forEachDocument} from '../core/paging';

/** Version 1 left no mark that tells a phone to erase a purged account. */
export const markPurgedAccounts = ({db}: Context): Promise<void> =>
  forEachDocument(auditLog(db).where('action', '==', 'accountPurged'), entry =>
    purgedAccounts(db).doc(entry.get('subjectId')).set({}),
  );
