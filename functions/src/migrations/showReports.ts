import {FieldValue} from 'firebase-admin/firestore';
import {supportCases} from '../collections';
import {ignoreConflict} from '../core/conflicts';
import type {Context} from '../core/context';
import {scanResumably} from '../core/paging';

/** A report stored without `shownTo` is in its author's export, and missing from their list of cases. */
export const showReports = ({db}: Context): Promise<void> =>
  scanResumably(
    'showReports',
    supportCases(db).select('userId', 'shownTo'),
    async stored => {
      if (!stored.get('shownTo')) {
        await stored.ref
          .update({shownTo: FieldValue.arrayUnion(stored.get('userId'))})
          .catch(ignoreConflict);
      }
    },
  );
