import {Loaded} from '../../../components/Loaded';
import {useThread} from '../../../hooks/useThreads';
import {Conversation} from '../../messages/Conversation';
import {useChatInView} from './chatInView';

export function CallChat({threadId}: {threadId: string}) {
  useChatInView(threadId);

  return (
    <Loaded query={useThread(threadId)} skeletonRows={1}>
      {thread => <Conversation thread={thread} />}
    </Loaded>
  );
}
