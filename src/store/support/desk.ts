import {
  decideCaseCall,
  giveCaseBackCall,
  listCasesCall,
  readCaseCall,
  replyToCaseCall,
  startCaseCall,
  takeCaseCall,
  type CaseCursor,
  type CaseListName,
  type CasePage,
} from '../../../domain/support/desk/calls';
import {
  lookUpCall,
  lookUpSessionCall,
} from '../../../domain/support/desk/lookUp';
import {api, fromServer} from '../api';

const listCases = fromServer(listCasesCall);

const reads = {providesTags: ['Desk' as const], keepUnusedDataFor: 0};
/** A refusal rereads too, since it often means that a colleague came first. */
const changes = {invalidatesTags: ['Desk' as const]};

export const {
  useDeskCasesInfiniteQuery,
  useCaseFileQuery,
  useLookUpQuery,
  useLookUpSessionQuery,
  useTakeCaseMutation,
  useGiveCaseBackMutation,
  useReplyToCaseMutation,
  useDecideCaseMutation,
  useStartCaseMutation,
} = api.enhanceEndpoints({addTagTypes: ['Desk']}).injectEndpoints({
  endpoints: build => ({
    deskCases: build.infiniteQuery<CasePage, CaseListName, CaseCursor | null>({
      ...reads,
      queryFn: ({queryArg, pageParam}, queryApi) =>
        listCases.queryFn({list: queryArg, after: pageParam}, queryApi),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.next,
      },
    }),
    caseFile: build.query({...fromServer(readCaseCall), ...reads}),
    lookUp: build.query({...fromServer(lookUpCall), ...reads}),
    lookUpSession: build.query({...fromServer(lookUpSessionCall), ...reads}),
    takeCase: build.mutation({...fromServer(takeCaseCall), ...changes}),
    giveCaseBack: build.mutation({...fromServer(giveCaseBackCall), ...changes}),
    replyToCase: build.mutation({...fromServer(replyToCaseCall), ...changes}),
    decideCase: build.mutation({...fromServer(decideCaseCall), ...changes}),
    startCase: build.mutation({...fromServer(startCaseCall), ...changes}),
  }),
});
