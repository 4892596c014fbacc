import {
  closeAccountCall,
  quoteAccountClosureCall,
  restoreAccountCall,
} from '../../domain/privacy/accountClosure';
import {recordExportCall} from '../../domain/privacy/export';
import {api, fromServer} from './api';

export const {
  useAccountClosureTermsQuery,
  useRecordExportMutation,
  useCloseAccountMutation,
  useRestoreAccountMutation,
} = api
  .enhanceEndpoints({addTagTypes: ['AccountClosureTerms', 'PayoutDetails']})
  .injectEndpoints({
    endpoints: build => ({
      accountClosureTerms: build.query({
        ...fromServer(quoteAccountClosureCall),
        providesTags: ['AccountClosureTerms', 'PayoutDetails'],
        keepUnusedDataFor: 0,
      }),
      recordExport: build.mutation({
        ...fromServer(recordExportCall),
        invalidatesTags: ['AccountClosureTerms'],
      }),
      closeAccount: build.mutation({
        ...fromServer(closeAccountCall),
        invalidatesTags: (_, refused) =>
          refused ? ['AccountClosureTerms'] : [],
      }),
      restoreAccount: build.mutation(fromServer(restoreAccountCall)),
    }),
  });
