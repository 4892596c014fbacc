import {createSlice, type Dispatch, type PayloadAction} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {
  NO_CHOICES,
  readPhoneChoices,
  savePhoneChoices,
  type PhoneChoices,
} from '../services/phoneChoices';
import type {Services} from '../services/services';
import {accountApi, accountSlice} from './account';
import {api, fromService} from './api';

const phoneApi = api.injectEndpoints({
  endpoints: build => ({
    savePhoneChoices: build.mutation(fromService(savePhoneChoices)),
  }),
});

export const {useSavePhoneChoicesMutation} = phoneApi;

interface Phone {
  choices: PhoneChoices;
  /** Unknown until the choices have been read. */
  lock: 'unknown' | 'open' | 'locked';
  signingOut: boolean;
  timeZone: string;
}

const readPhoneZone = () => Intl.DateTimeFormat().resolvedOptions().timeZone;

const initialState: Phone = {
  choices: NO_CHOICES,
  lock: 'unknown',
  signingOut: false,
  timeZone: readPhoneZone(),
};

const {signOut} = accountApi.endpoints;

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    started(phone, {payload}: PayloadAction<PhoneChoices>) {
      phone.choices = payload;
      phone.lock = payload.lockMinutes ? 'locked' : 'open';
    },
    lockChanged(phone, {payload}: PayloadAction<'open' | 'locked'>) {
      phone.lock = payload;
    },
    zoneRead(phone, {payload}: PayloadAction<string>) {
      phone.timeZone = payload;
    },
  },
  extraReducers: builder =>
    builder
      // A sign-in that merely expires leaves its keys on the phone, and so keeps its lock.
      .addCase(accountSlice.actions.accountChanged, (phone, {payload}) => {
        if (payload.status === 'signedOut' && phone.signingOut) {
          phone.choices = NO_CHOICES;
          phone.lock = 'open';
          phone.signingOut = false;
        }
      })
      .addMatcher(signOut.matchPending, phone => {
        phone.signingOut = true;
      })
      .addMatcher(signOut.matchRejected, phone => {
        phone.signingOut = false;
      })
      .addMatcher(
        phoneApi.endpoints.savePhoneChoices.matchFulfilled,
        (phone, {meta}) => {
          phone.choices = meta.arg.originalArgs;
        },
      ),
});

export const {lockChanged} = phoneSlice.actions;

export function connectPhone(services: Services, dispatch: Dispatch): void {
  const {started, zoneRead} = phoneSlice.actions;
  readPhoneChoices(services).then(choices => dispatch(started(choices)));
  AppState.addEventListener('change', () =>
    dispatch(zoneRead(readPhoneZone())),
  );
}
