import type {Currency} from '../../domain/core/money';
import type {BrowsePage, Cursor, Filters} from '../../domain/directory/browse';
import {readListingAsVisitorCall} from '../../domain/directory/listing';
import {reopenMatchesCall} from '../../domain/directory/matching/matches';
import {browseTherapists, watchListing} from '../services/directory/listings';
import {
  submitAnswers,
  watchHasAnswered,
  watchResponse,
} from '../services/directory/matching';
import {watchRates} from '../services/directory/rates';
import {api, fromServer, fromService} from './api';
import {live} from './live';

const browse = fromService(browseTherapists);

export const matchesApi = api.injectEndpoints({
  endpoints: build => ({
    matches: build.query(fromServer(reopenMatchesCall)),
  }),
});

export const {useMatchesQuery} = matchesApi;

export const {
  useListingQuery,
  useListingAsVisitorQuery,
  useRatesQuery,
  useBrowseInfiniteQuery,
  useQuestionnaireQuery,
  useHasAnsweredQuery,
  useSubmitAnswersMutation,
} = matchesApi.injectEndpoints({
  endpoints: build => ({
    listing: build.query(live(watchListing)),
    listingAsVisitor: build.query({
      ...fromServer(readListingAsVisitorCall),
      keepUnusedDataFor: 0,
    }),
    rates: build.query(live(watchRates)),
    browse: build.infiniteQuery<
      BrowsePage,
      Filters & {currency: Currency},
      Cursor | null
    >({
      queryFn: ({queryArg, pageParam}, queryApi) =>
        browse.queryFn({...queryArg, after: pageParam}, queryApi),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
      keepUnusedDataFor: 0,
    }),
    questionnaire: build.query(live(watchResponse)),
    hasAnswered: build.query(live(watchHasAnswered)),
    submitAnswers: build.mutation({
      ...fromService(submitAnswers),
      async onQueryStarted(_answers, {dispatch, queryFulfilled}) {
        // The screen that asked shows a failure.
        const result = await queryFulfilled.catch(() => null);
        if (result) {
          dispatch(
            matchesApi.util.upsertQueryEntries([
              {endpointName: 'matches', arg: {}, value: result.data},
            ]),
          );
        }
      },
    }),
  }),
});
