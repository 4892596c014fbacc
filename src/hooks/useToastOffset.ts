import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {observable} from '../services/core/observable';
import {useObservable} from './useObservable';

const controls = observable(0);
const offer = observable(0);

/** The height of the front screen's bottom controls and offer of help, which a toast must not cover. */
export const useToastOffset = (): number =>
  useObservable(controls) + useObservable(offer);

export function useToastsAbove(height: number): void {
  useFocusEffect(useCallback(() => controls.set(height), [height]));
}

/** Returns the offer's `onLayout`. */
export function useToastsAboveOffer() {
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      offer.set(height);
      return () => offer.set(0);
    }, [height]),
  );

  return ({nativeEvent}: LayoutChangeEvent) =>
    setHeight(nativeEvent.layout.height);
}
