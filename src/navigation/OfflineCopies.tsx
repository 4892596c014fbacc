import {JOURNAL, messagesOf, type SealedList} from '../../domain/sealing/lists';
import {useConversations} from '../screens/messages/useConversations';
import {useUser} from '../store/store';
import {useSealedList} from '../utils/useSealedList';

const RECENT_CONVERSATIONS = 5;

function Listening({list}: {list: SealedList}) {
  useSealedList(list);
  return null;
}

/** Listens to the journal and the latest conversations, so that the phone has them offline even if they were never opened. */
export function OfflineCopies() {
  const {id, role} = useUser();
  const recent = useConversations().conversations.slice(
    0,
    RECENT_CONVERSATIONS,
  );

  return (
    <>
      {role === 'patient' && <Listening list={JOURNAL} />}
      {recent.map(thread => (
        <Listening key={thread.id} list={messagesOf(thread, id)} />
      ))}
    </>
  );
}
