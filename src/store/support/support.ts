import {
  blockPatientCall,
  unblockPatientCall,
} from '../../../domain/messages/calls';
import {
  flagReplyCall,
  reportPatientCall,
  reportProblemCall,
} from '../../../domain/support/cases/calls';
import {
  answerCase,
  askTeam,
  listOwnCases,
  readOwnCase,
} from '../../services/support/ownCases';
import {api, fromServer, fromService} from '../api';

// Nothing outlives its screen, so that an account is never shown a visitor's cases.
const readingApi = api
  .enhanceEndpoints({addTagTypes: ['OwnCases']})
  .injectEndpoints({
    endpoints: build => ({
      ownCases: build.query({
        ...fromService(listOwnCases),
        providesTags: ['OwnCases'],
        keepUnusedDataFor: 0,
      }),
      ownCase: build.query({...fromService(readOwnCase), keepUnusedDataFor: 0}),
    }),
  });

export const {
  useOwnCasesQuery,
  useOwnCaseQuery,
  useFlagReplyMutation,
  useReportPatientMutation,
  useBlockPatientMutation,
  useUnblockPatientMutation,
  useReportProblemMutation,
  useAskTeamMutation,
  useAnswerCaseMutation,
} = readingApi.injectEndpoints({
  endpoints: build => ({
    flagReply: build.mutation(fromServer(flagReplyCall)),
    reportPatient: build.mutation(fromServer(reportPatientCall)),
    blockPatient: build.mutation(fromServer(blockPatientCall)),
    unblockPatient: build.mutation(fromServer(unblockPatientCall)),
    reportProblem: build.mutation({
      ...fromServer(reportProblemCall),
      invalidatesTags: ['OwnCases'],
    }),
    askTeam: build.mutation({
      ...fromService(askTeam),
      invalidatesTags: ['OwnCases'],
    }),
    answerCase: build.mutation({
      ...fromService(answerCase),
      async onQueryStarted({caseId}, {dispatch, queryFulfilled}) {
        const page = (await queryFulfilled.catch(() => null))?.data;
        if (page) {
          dispatch(
            readingApi.util.updateQueryData('ownCase', caseId, () => page),
          );
        }
      },
    }),
  }),
});
