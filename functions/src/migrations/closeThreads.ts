import {profiles, threads, users} from '../collections';
import type {Context} from '../core/context';
import {tryAll} from '../core/failures';
import {forEachDocument} from '../core/paging';
import {changeThread} from '../messages/changeThread';
import {syncThreadAccess} from '../messages/threadAccess';

/** Version 1 left a suspended therapist's threads open, told no patient, and kept the shares of a closed thread. */
export async function closeThreads(context: Context): Promise<void> {
  const {db} = context;
  const sync = ({id}: {id: string}) => syncThreadAccess(context, id);
  await tryAll(
    () =>
      forEachDocument(
        profiles(db).where('status', '==', 'suspended').select(),
        sync,
      ),
    () => forEachDocument(users(db).where('deletedAt', '>', 0), sync),
    () =>
      forEachDocument(
        threads(db).where('endedAt', '>', 0).orderBy('endedAt'),
        ({id}) => changeThread(context, id, thread => thread),
      ),
  );
}
