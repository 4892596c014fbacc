import {createSlice} from '@reduxjs/toolkit';
import {accountSlice} from './account';

/** Whether help is on offer. It outlives the screen whose text raised it, until it is dismissed or the account leaves. */
export const crisisOfferSlice = createSlice({
  name: 'crisisOffer',
  initialState: false,
  reducers: {helpOffered: () => true, offerDismissed: () => false},
  extraReducers: builder =>
    builder.addCase(
      accountSlice.actions.accountChanged,
      (offered, {payload}) => offered && payload.status === 'ready',
    ),
});

export const {helpOffered, offerDismissed} = crisisOfferSlice.actions;
