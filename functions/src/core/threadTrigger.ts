import type {SealedNameWith} from '../../../domain/sealing/collections';
import type {Trigger} from './area';
import type {Context} from './context';

type ThreadPart = SealedNameWith<{path: 'thread'}> | 'readMarkers';

/** One deployed function hears every subcollection of a thread. This runs only for those named. */
export const threadTrigger = (
  parts: ThreadPart[],
  work: (context: Context, threadId: string, id: string) => Promise<void>,
): Trigger => ({
  collection: 'threads/{threadId}/{part}',
  async run(context, id, {threadId = '', part} = {}) {
    if (parts.some(name => name === part)) {
      await work(context, threadId, id);
    }
  },
});
