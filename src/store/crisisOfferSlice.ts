import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AccountState} from '../services/account/account';
import {accountSlice} from './account';

/** Tells an account's writing from a visitor's. */
type Writer = AccountState['status'];

/** To whom help is on offer, if anyone. It outlives the screen whose text raised it, until it is dismissed or they leave. */
export const crisisOfferSlice = createSlice({
  name: 'crisisOffer',
  initialState: null as Writer | null,
  reducers: {
    helpOffered: (_, {payload}: PayloadAction<Writer>) => payload,
    offerDismissed: () => null,
  },
  extraReducers: builder =>
    builder.addCase(accountSlice.actions.accountChanged, (writer, {payload}) =>
      writer === payload.status ? writer : null,
    ),
});

export const {helpOffered, offerDismissed} = crisisOfferSlice.actions;
