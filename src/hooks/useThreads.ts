import {useThreadsQuery} from '../store/messages';
import {useUser} from './useUser';
import {usePaging} from './usePaging';

/** The viewer's threads, the latest first. */
export function useThreads() {
  const {count, pageOf} = usePaging();
  const query = useThreadsQuery({role: useUser().role, count});
  const {items, more} = pageOf(query);

  return {query, threads: items, more};
}
