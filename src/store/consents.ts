import {withdrawConsentCall} from '../../domain/account/consent';
import {api, fromServer} from './api';
import {matchesApi} from './matching';

export const {useWithdrawConsentMutation} = api.injectEndpoints({
  endpoints: build => ({
    withdrawConsent: build.mutation({
      ...fromServer(withdrawConsentCall),
      async onQueryStarted(_input, {dispatch, queryFulfilled}) {
        // Also after a failure, which may be only a lost reply.
        await queryFulfilled.catch(() => null);
        dispatch(matchesApi.util.prefetch('matches', {}, {force: true}));
      },
    }),
  }),
});
