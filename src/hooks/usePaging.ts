import {useState} from 'react';
import {useOnline} from './useOnline';

const PAGE = 20;

interface PagedQuery<Item> {
  data?: Item[];
  currentData?: Item[];
  isFetching?: boolean;
}

/** How much of a list is shown. It starts again from `first` whenever `listName` changes, as with a new search. */
export function usePaging({first = PAGE, listName = ''} = {}) {
  const online = useOnline();
  const [asked, setAsked] = useState({listName, shown: first});
  if (asked.listName !== listName) {
    setAsked({listName, shown: first});
  }
  const {shown} = asked;
  const isFirstPage = shown === first;

  return {
    /** What to ask for: one more than is shown says whether there is another page. */
    count: shown + 1,
    isFirstPage,
    /** `more` is for `ListScreen`. */
    pageOf<Item>({data = [], currentData, isFetching}: PagedQuery<Item>) {
      // A longer query reads its earlier rows again. Doubling keeps all the reads within twice the last one's.
      const onMore = () =>
        setAsked({listName, shown: shown + Math.max(shown, PAGE)});
      const busy = !isFirstPage && isFetching && !currentData;
      const hasMore = data.length > shown;
      return {
        items: data.slice(0, shown),
        more: {
          loadingMore: busy || (hasMore && !online),
          onMore: hasMore && online ? onMore : undefined,
        },
      };
    },
  };
}
