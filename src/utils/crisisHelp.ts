import {
  NavigationContainerRefContext,
  NavigationRouteContext,
  useFocusEffect,
} from '@react-navigation/native';
import {useCallback, useContext, useSyncExternalStore} from 'react';
import {Keyboard} from 'react-native';
import {BehindLockContext} from '../context/BehindLockContext';
import {observable} from '../services/core/observable';
import {holdToasts} from './toast';

const inView = observable(0);

/** Whether the Crisis screen or a new Crisis card is in front. */
export const isCrisisHelpInView = (): boolean => inView.get() > 0;

export const watchCrisisHelp = inView.watch;

function keepInView(): () => void {
  Keyboard.dismiss();
  const releaseToasts = holdToasts();
  inView.set(inView.get() + 1);
  return () => {
    inView.set(inView.get() - 1);
    releaseToasts();
  };
}

/** For whatever shows crisis numbers: while it is in front the keyboard goes, and toasts wait. */
export function useKeepHelpInView(wanted = true): void {
  const keep = !useContext(BehindLockContext) && wanted;
  useFocusEffect(useCallback(() => (keep ? keepInView() : undefined), [keep]));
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
