import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useSyncExternalStore} from 'react';
import {observable} from '../services/observable';

const floor = observable(0);

/** The height of the front screen's bottom controls, which a toast must not cover. */
export const useToastFloor = (): number =>
  useSyncExternalStore(floor.watch, floor.get);

export function useToastsAbove(height: number): void {
  useFocusEffect(useCallback(() => floor.set(height), [height]));
}
