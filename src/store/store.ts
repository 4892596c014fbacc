import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {isStaff} from '../../domain/core/role';
import {watchAccount} from '../services/account/account';
import {watchConnection} from '../services/core/connection';
import type {Services} from '../services/core/services';
import {accountSlice} from './account';
import {api} from './api';
import {chosenHourSlice, restoreChosenHour} from './chosenHourSlice';
import {crisisOfferSlice} from './crisisOfferSlice';
import {keptEditsSlice} from './keptEditsSlice';
import {connectPhone, phoneSlice, rereadChoices} from './phoneSlice';
import {connectVault, keysSlice} from './sealing';
import {connectInvitation, invitationSlice} from './invitationSlice';

const reducer = combineSlices(
  api,
  accountSlice,
  keysSlice,
  phoneSlice,
  invitationSlice,
  chosenHourSlice,
  crisisOfferSlice,
  keptEditsSlice,
);

export function createStore(services: Services) {
  const store = configureStore({
    reducer,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware),
    // The store holds clinical text in the clear.
    devTools: false,
  });

  const syncVault = connectVault(services, store.dispatch);
  store.subscribe(() => {
    const {account, api: cache} = store.getState();
    const user = account.status === 'ready' ? account.user : undefined;
    // Staff have nothing to seal.
    syncVault(
      user && !isStaff(user.role) ? user.id : undefined,
      cache.config.online,
    );
  });

  connectPhone(services, store.dispatch);
  connectInvitation(services, store).catch(services.reportCrash);
  restoreChosenHour(services, store.dispatch).catch(services.reportCrash);

  const {onOnline, onOffline} = api.internalActions;
  watchAccount(services, {
    onState: account =>
      store.dispatch(accountSlice.actions.accountChanged(account)),
    onErased: () => rereadChoices(services, store.dispatch),
    onAwaiting: watchConnection(services, online =>
      store.dispatch(online ? onOnline() : onOffline()),
    ),
  });

  return store;
}

export type Store = ReturnType<typeof createStore>;
