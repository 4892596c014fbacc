import {createSlice, type Dispatch, type PayloadAction} from '@reduxjs/toolkit';
import {
  keepChosenHour,
  readChosenHour,
  type ChosenHour,
} from '../services/booking/chosenHour';
import type {Services} from '../services/core/services';

/** A visitor's choice, until they have an account to book it with. */
export const chosenHourSlice = createSlice({
  name: 'chosenHour',
  initialState: null as ChosenHour | null,
  reducers: {
    changed: (_, {payload}: PayloadAction<ChosenHour | null>) => payload,
  },
});

const {changed} = chosenHourSlice.actions;

/** It is stored, since a modest phone may close the app while its owner fetches a mailed code. */
export const hourChosen =
  (hour: ChosenHour | null) =>
  (dispatch: Dispatch, _getState: unknown, services: Services) => {
    dispatch(changed(hour));
    keepChosenHour(services, hour).catch(services.reportCrash);
  };

export const hourDropped = () => hourChosen(null);

export async function restoreChosenHour(
  services: Services,
  dispatch: Dispatch,
): Promise<void> {
  const hour = await readChosenHour(services);
  if (hour) {
    dispatch(changed(hour));
  }
}
