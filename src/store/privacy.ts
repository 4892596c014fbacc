import {
  closeAccountCall,
  quoteAccountClosureCall,
  restoreAccountCall,
} from '../../domain/privacy/accountClosure';
import {recordExportCall} from '../../domain/privacy/export';
import {api, fromServer} from './api';

export const {
  useClosingTermsQuery,
  useRecordExportMutation,
  useCloseAccountMutation,
  useRestoreAccountMutation,
} = api
  .enhanceEndpoints({addTagTypes: ['ClosingTerms', 'PayoutDetails']})
  .injectEndpoints({
    endpoints: build => ({
      closingTerms: build.query({
        ...fromServer(quoteAccountClosureCall),
        providesTags: ['ClosingTerms', 'PayoutDetails'],
        keepUnusedDataFor: 0,
      }),
      recordExport: build.mutation({
        ...fromServer(recordExportCall),
        invalidatesTags: ['ClosingTerms'],
      }),
      closeAccount: build.mutation({
        ...fromServer(closeAccountCall),
        invalidatesTags: (_, refused) => (refused ? ['ClosingTerms'] : []),
      }),
      restoreAccount: build.mutation(fromServer(restoreAccountCall)),
    }),
  });
