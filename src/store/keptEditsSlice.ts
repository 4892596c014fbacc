import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {accountSlice} from './account';

/** Unsaved edits of forms that closed without a question, as JSON by route. They last until the form opens again or the account leaves. */
export const keptEditsSlice = createSlice({
  name: 'keptEdits',
  initialState: {} as Record<string, string | undefined>,
  reducers: {
    editsKept(kept, {payload}: PayloadAction<{form: string; edits?: string}>) {
      kept[payload.form] = payload.edits;
    },
  },
  extraReducers: builder =>
    builder.addCase(accountSlice.actions.accountChanged, (kept, {payload}) =>
      payload.status === 'ready' ? kept : {},
    ),
});

export const {editsKept} = keptEditsSlice.actions;
