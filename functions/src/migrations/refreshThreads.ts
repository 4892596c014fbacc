import {FieldValue} from 'firebase-admin/firestore';
import {collectionNamed} from '../collections';
import type {Context} from '../core/context';
import {scanResumably} from '../core/paging';
import {refreshLastMessage} from '../messages/lastMessage';

/** Version 1 kept one unread mark for both sides, and search keys that would now outlast a change of name. */
export const refreshThreads = (context: Context): Promise<void> =>
  scanResumably(
    'refreshThreads',
    collectionNamed(context.db, 'threads').select(),
    async ({id, ref}) => {
      await ref.update({
        nameKeys: FieldValue.delete(),
        sortName: FieldValue.delete(),
      });
      await refreshLastMessage(context, id);
    },
  );
