import {usePaging} from './usePaging';
import {useOwnCasesQuery} from '../store/support/support';
import {useCaseNews} from './useCaseNews';

/** The person's cases, newest first. */
export function useOwnCases() {
  const {count, pageOf} = usePaging();
  const query = useOwnCasesQuery(count, {refetchOnMountOrArgChange: true});
  useCaseNews(query);

  return {query, ...pageOf(query)};
}
