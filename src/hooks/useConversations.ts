import {useConversationsQuery} from '../store/conversations';
import {useUser} from '../store/store';
import {usePaging} from './usePaging';

/** The viewer's conversations, the latest first. */
export function useConversations() {
  const {count, pageOf} = usePaging();
  const query = useConversationsQuery({role: useUser().role, count});
  const {items, more} = pageOf(query);

  return {query, conversations: items, more};
}
