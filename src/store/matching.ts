import {reopenMatchesCall} from '../../domain/directory/matching/matches';
import {
  submitAnswers,
  watchHasAnswered,
  watchResponse,
} from '../services/directory/matching';
import {api, fromServer, fromService} from './api';
import {live} from './live';

export const matchesApi = api.injectEndpoints({
  endpoints: build => ({
    matches: build.query(fromServer(reopenMatchesCall)),
  }),
});

export const {
  useHasAnsweredQuery,
  useMatchesQuery,
  useQuestionnaireQuery,
  useSubmitAnswersMutation,
} = matchesApi.injectEndpoints({
  endpoints: build => ({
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
