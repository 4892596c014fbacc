import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import type {Side} from '../../domain/booking/booking';
import {watchAccount} from '../services/account/account';
import {watchConnection} from '../services/core/connection';
import type {Services} from '../services/core/services';
import {accountSlice} from './account';
import {api} from './api';
import {crisisOfferSlice} from './crisisOffer';
import {connectPhone, phoneSlice, rereadChoices} from './phone';
import {connectVault, keysSlice} from './vault';
import {connectInvitation, invitationSlice} from './waitingInvitation';

const reducer = combineSlices(
  api,
  accountSlice,
  keysSlice,
  phoneSlice,
  invitationSlice,
  crisisOfferSlice,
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

  const followAccount = connectVault(services, store.dispatch);
  store.subscribe(() => {
    const {account, api: cache} = store.getState();
    const user = account.status === 'ready' ? account.user : undefined;
    // A verifier has nothing to seal.
    followAccount(
      user?.role === 'verifier' ? undefined : user?.id,
      cache.config.online,
    );
  });

  connectPhone(services, store.dispatch);
  connectInvitation(services, store).catch(services.reportCrash);

  watchAccount(services, {
    onState: account =>
      store.dispatch(accountSlice.actions.accountChanged(account)),
    onErased: () => rereadChoices(services, store.dispatch),
  });

  const {onOnline, onOffline} = api.internalActions;
  watchConnection(services, online =>
    store.dispatch(online ? onOnline() : onOffline()),
  );

  return store;
}

export type Store = ReturnType<typeof createStore>;

export const useAppSelector =
  useSelector.withTypes<ReturnType<Store['getState']>>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();

export const useOnline = (): boolean =>
  useAppSelector(state => state.api.config.online);

export const useKeys = () => useAppSelector(state => state.keys);

/** The signed-in user, or null on the screens that come before one. */
export const useOptionalUser = () =>
  useAppSelector(({account}) =>
    account.status === 'ready' ? account.user : null,
  );

/** For the screens inside a role's navigator. */
export function useUser() {
  const user = useOptionalUser();
  // A dialog lives in a portal, and draws once more after its account has gone.
  const [first] = useState(user);
  const known = user ?? first;
  if (!known) {
    throw new Error('This screen needs a signed-in user');
  }
  return known;
}

/** Which side of their sessions the signed-in person is on. */
export const useSide = (): Side =>
  useUser().role === 'patient' ? 'patient' : 'therapist';
