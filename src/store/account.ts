import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {grantConsentsCall} from '../../domain/account/consent';
import {changeNameCall} from '../../domain/account/user';
import {chooseRole, type AccountState} from '../services/account/account';
import {
  reportPhoneZone,
  savePreferences,
} from '../services/account/preferences';
import {watchConsents, withdrawConsent} from '../services/account/consents';
import {api, fromServer, fromService} from './api';
import {matchesApi} from './directory';
import {live} from './live';

/** `justJoined` is true from choosing a role until the app is next opened. */
type Account = AccountState & {justJoined: boolean};

export const accountSlice = createSlice({
  name: 'account',
  initialState: {status: 'loading', justJoined: false} as Account,
  reducers: {
    accountChanged: (before, {payload}: PayloadAction<AccountState>) => ({
      ...payload,
      justJoined:
        payload.status === 'ready' &&
        (before.justJoined || before.status === 'needsRole'),
    }),
  },
});

export const {
  useChooseRoleMutation,
  useChangeNameMutation,
  useSavePreferencesMutation,
  useReportPhoneZoneMutation,
  useConsentsQuery,
  useGrantConsentsMutation,
  useWithdrawConsentMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    chooseRole: build.mutation(fromService(chooseRole)),
    changeName: build.mutation(fromServer(changeNameCall)),
    savePreferences: build.mutation(fromService(savePreferences)),
    reportPhoneZone: build.mutation(fromService(reportPhoneZone)),
    consents: build.query(live(watchConsents)),
    grantConsents: build.mutation(fromServer(grantConsentsCall)),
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
