import {useLayoutEffect, useRef, useSyncExternalStore} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {observable} from '../services/core/observable';
import {DOUBLE_TAP} from './TapShield';

const wake = observable(0);
let calming: ReturnType<typeof setTimeout> | undefined;

/** Leaves a wake when a sheet closes or unmounts. Returns the sheet's `onLayout`. */
export function useSheetWake(visible: boolean) {
  const height = useRef(0);

  useLayoutEffect(
    () => () => {
      if (visible) {
        wake.set(height.current);
        clearTimeout(calming);
        calming = setTimeout(() => wake.set(0), DOUBLE_TAP);
      }
    },
    [visible],
  );

  return ({nativeEvent}: LayoutChangeEvent) => {
    height.current = nativeEvent.layout.height;
  };
}

/** Covers the place where a sheet just stood, so that a double tap on its button presses nothing beneath. */
export function SheetWake() {
  const height = useSyncExternalStore(wake.watch, wake.get);

  return height > 0 ? (
    <View collapsable={false} style={[styles.wake, {height}]} />
  ) : null;
}

const styles = StyleSheet.create({
  wake: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
