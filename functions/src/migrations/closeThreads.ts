import {profiles, threads, users} from '../collections';
import type {Context} from '../core/context';
import {changeThread} from '../messages/changeThread';
import {forEveryThread, syncThreadAccess} from '../messages/threadAccess';

/** Version 1 left a suspended therapist's threads open, told no patient, and kept the shares of a closed thread. */
export async function closeThreads(context: Context): Promise<void> {
  const {db} = context;
  const accounts = await Promise.all([
    profiles(db).where('status', '==', 'suspended').select().get(),
    users(db).where('deletedAt', '>', 0).select().get(),
  ]);
  for (const id of accounts.flatMap(({docs}) => docs.map(found => found.id))) {
    await syncThreadAccess(context, id);
  }
  await forEveryThread(
    threads(db).where('endedAt', '>', 0).orderBy('endedAt'),
    ({id}) => changeThread(context, id, thread => thread),
  );
}
