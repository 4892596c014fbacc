import {useLayoutEffect, useRef} from 'react';
import {StyleSheet, View, type LayoutChangeEvent} from 'react-native';
import {useObservable} from '../hooks/useObservable';
import {observable} from '../services/core/observable';
import {DOUBLE_TAP} from './DoubleTapGuard';

const guardedHeight = observable(0);
let timer: ReturnType<typeof setTimeout> | undefined;

/** Raises the guard when a sheet closes or unmounts. Returns the sheet's `onLayout`. */
export function useClosedSheetGuard(visible: boolean) {
  const height = useRef(0);

  useLayoutEffect(
    () => () => {
      if (visible) {
        guardedHeight.set(height.current);
        clearTimeout(timer);
        timer = setTimeout(() => guardedHeight.set(0), DOUBLE_TAP);
      }
    },
    [visible],
  );

  return ({nativeEvent}: LayoutChangeEvent) => {
    height.current = nativeEvent.layout.height;
  };
}

/** Covers the place where a sheet just stood, so that a double tap on its button presses nothing beneath. */
export function ClosedSheetGuard() {
  const height = useObservable(guardedHeight);

  return height > 0 ? (
    <View collapsable={false} style={[styles.guard, {height}]} />
  ) : null;
}

const styles = StyleSheet.create({
  guard: {position: 'absolute', left: 0, right: 0, bottom: 0},
});
