import {
  browseTherapistsCall,
  type BrowsePage,
  type Cursor,
  type Filters,
} from '../../domain/directory/browse';
import {watchListing} from '../services/directory/listings';
import {api, fromServer} from './api';
import {live} from './live';

const browse = fromServer(browseTherapistsCall);

export const {useListingQuery, useBrowseInfiniteQuery} = api.injectEndpoints({
  endpoints: build => ({
    listing: build.query(live(watchListing)),
    browse: build.infiniteQuery<BrowsePage, Filters, Cursor | null>({
      queryFn: ({queryArg, pageParam}, queryApi) =>
        browse.queryFn({...queryArg, after: pageParam}, queryApi),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
      keepUnusedDataFor: 0,
    }),
  }),
});
