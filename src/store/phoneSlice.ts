import {createSlice, type Dispatch, type PayloadAction} from '@reduxjs/toolkit';
import {AppState} from 'react-native';
import {
  NO_CHOICES,
  readPhoneChoices,
  savePhoneChoices,
  type PhoneChoices,
} from '../services/account/phoneChoices';
import {readPhoneZone} from '../services/core/phoneZone';
import type {Services} from '../services/core/services';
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
  timeZone: string;
}

const initialState: Phone = {
  choices: NO_CHOICES,
  lock: 'unknown',
  timeZone: readPhoneZone(),
};

export const phoneSlice = createSlice({
  name: 'phone',
  initialState,
  reducers: {
    started(phone, {payload}: PayloadAction<PhoneChoices>) {
      phone.choices = payload;
      phone.lock = payload.lockMinutes ? 'locked' : 'open';
    },
    choicesRead(phone, {payload}: PayloadAction<PhoneChoices>) {
      phone.choices = payload;
      if (!payload.lockMinutes) {
        phone.lock = 'open';
      }
    },
    lockChanged(phone, {payload}: PayloadAction<'open' | 'locked'>) {
      phone.lock = payload;
    },
    zoneRead(phone, {payload}: PayloadAction<string>) {
      phone.timeZone = payload;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      phoneApi.endpoints.savePhoneChoices.matchFulfilled,
      (phone, {meta}) => {
        phone.choices = meta.arg.originalArgs;
      },
    ),
});

export const {lockChanged} = phoneSlice.actions;

/** After an account is erased from the phone. The choices go with the last one. */
export const rereadChoices = async (services: Services, dispatch: Dispatch) =>
  dispatch(phoneSlice.actions.choicesRead(await readPhoneChoices(services)));

export function connectPhone(services: Services, dispatch: Dispatch): void {
  const {started, zoneRead} = phoneSlice.actions;
  readPhoneChoices(services).then(choices => dispatch(started(choices)));
  AppState.addEventListener('change', () =>
    dispatch(zoneRead(readPhoneZone())),
  );
}
