import {useState} from 'react';
import {useConversationsQuery} from '../../store/conversations';
import {useUser} from '../../store/store';

const PAGE = 20;

/** The viewer's conversations, the latest first. */
export function useConversations() {
  const [count, setCount] = useState(PAGE);
  const query = useConversationsQuery({role: useUser().role, count});
  const found = query.data ?? [];

  return {
    query,
    conversations: found.slice(0, count),
    showMore: found.length > count ? () => setCount(count + PAGE) : undefined,
  };
}
