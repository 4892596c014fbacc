import {
  NavigationContainerRefContext,
  NavigationRouteContext,
  useFocusEffect,
} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {BehindLockContext} from '../context/BehindLockContext';
import {keepHelpInView} from '../utils/crisisHelp';

/** For whatever shows crisis numbers: while it is in front the keyboard goes, and toasts wait. */
export function useKeepHelpInView(wanted = true): void {
  const keep = !useContext(BehindLockContext) && wanted;
  useFocusEffect(
    useCallback(() => (keep ? keepHelpInView() : undefined), [keep]),
  );
}

/** Whether the Crisis screen is open over the caller. */
export function useIsUnderCrisis(): boolean {
  const root = useContext(NavigationContainerRefContext);
  const route = useContext(NavigationRouteContext);
  const watch = useCallback(
    (onChange: () => void) =>
      root?.addListener('state', onChange) ?? (() => {}),
    [root],
  );

  return useSyncExternalStore(
    watch,
    () =>
      route?.name !== 'Crisis' && root?.getCurrentRoute()?.name === 'Crisis',
  );
}
