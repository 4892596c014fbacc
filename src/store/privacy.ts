import {
  closeAccountCall,
  quoteAccountClosureCall,
  restoreAccountCall,
} from '../../domain/privacy/accountClosure';
import {recordExportCall} from '../../domain/privacy/export';
import {watchOwnAccount} from '../services/core/ownAccount';
import {api, fromServer} from './api';
import {fromServerOrSeen} from './lostReply';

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
        ...fromServerOrSeen(
          closeAccountCall,
          watchOwnAccount,
          user => user?.deletedAt,
        ),
        invalidatesTags: (_, refused) =>
          refused ? ['AccountClosureTerms'] : [],
      }),
      restoreAccount: build.mutation(
        fromServerOrSeen(
          restoreAccountCall,
          watchOwnAccount,
          user => user && !user.deletedAt,
        ),
      ),
    }),
  });
