import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useServices} from '../context/ServicesContext';
import type {Services} from '../services/core/services';
import type {SharedFile} from '../services/device/files';
import {showFailure} from '../utils/toast';
import {useIsShown} from './useIsShown';

/** For a file that is slow to make. Once its screen has been left, it interrupts nobody and reaches no other account. */
export function useShareFile(): Services['shareFile'] {
  const {shareFile} = useServices();
  const isShown = useIsShown(useIsFocused());

  return async file => isShown() && shareFile(file);
}

/** `share` makes a file, if there is one to make, and says whether it was shared. A failure shows in a toast. */
export function useMakeAndShare() {
  const shareFile = useShareFile();
  const [busy, setBusy] = useState(false);

  async function share(make: () => Promise<SharedFile | undefined>) {
    setBusy(true);
    try {
      const file = await make();
      return file !== undefined && (await shareFile(file));
    } catch (failure) {
      showFailure(failure);
      return false;
    } finally {
      setBusy(false);
    }
  }

  return {busy, share};
}
