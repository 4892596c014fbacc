import {withdrawConsent} from '../services/account/consents';
import {api, fromService} from './api';
import {matchesApi} from './matching';

export const {useWithdrawConsentMutation} = api.injectEndpoints({
  endpoints: build => ({
    withdrawConsent: build.mutation({
      ...fromService(withdrawConsent),
      async onQueryStarted(_input, {dispatch, queryFulfilled}) {
        // Also after a failure, which may be only a lost reply.
        await queryFulfilled.catch(() => null);
        dispatch(matchesApi.util.prefetch('matches', {}, {force: true}));
      },
    }),
  }),
});
