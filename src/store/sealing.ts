import {createSlice, type Dispatch, type PayloadAction} from '@reduxjs/toolkit';
import type {Services} from '../services/core/services';
import {draftsOf} from '../services/sealing/drafts';
import {NO_KEYS, type KeyState} from '../services/sealing/keyring';
import {clearList} from '../services/sealing/lists';
import {watchPeerKeys} from '../services/sealing/peers';
import {
  closeVault,
  openVault,
  vaultOf,
  type Vault,
} from '../services/sealing/vault';
import {api, fromService} from './api';
import {live} from './live';

/** Only facts about the keys. The keys themselves stay in the vault. */
export const keysSlice = createSlice({
  name: 'keys',
  initialState: NO_KEYS,
  reducers: {keysChanged: (_, {payload}: PayloadAction<KeyState>) => payload},
});

/** Keeps the vault of whoever is signed in open, and its state in the store. */
export function connectVault(services: Services, dispatch: Dispatch) {
  const show = (keys: KeyState) =>
    dispatch(keysSlice.actions.keysChanged(keys));
  let last: {userId?: string; online?: boolean} = {};
  let vault: Vault | undefined;
  let stop: (() => void) | undefined;

  return (userId: string | undefined, online: boolean) => {
    const before = last;
    last = {userId, online};
    if (userId !== before.userId) {
      stop?.();
      closeVault(services);
      vault = userId ? openVault(services, userId) : undefined;
      if (vault) {
        // Before the queue sends, and forgets, a change whose draft a kill left behind.
        draftsOf(vault);
      }
      show(NO_KEYS);
      stop = vault?.keyring.state.watch(show);
    }
    if (userId !== before.userId || online !== before.online) {
      vault?.setOnline(online);
    }
  };
}

export const {useClearListMutation, useStartNewKeyMutation, usePeerKeysQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      clearList: build.mutation(fromService(clearList)),
      startNewKey: build.mutation(
        fromService(services => vaultOf(services).keyring.startNew()),
      ),
      peerKeys: build.query(live(watchPeerKeys)),
    }),
  });
