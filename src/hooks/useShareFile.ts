import {useIsFocused} from '@react-navigation/native';
import {useServices} from '../context/ServicesContext';
import type {Services} from '../services/core/services';
import {useIsShown} from './useIsShown';

/** For a file that is slow to make. Once its screen has been left, it interrupts nobody and reaches no other account. */
export function useShareFile(): Services['shareFile'] {
  const {shareFile} = useServices();
  const isShown = useIsShown(useIsFocused());

  return async file => isShown() && shareFile(file);
}
