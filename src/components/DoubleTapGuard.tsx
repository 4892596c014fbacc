import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

/** The longest gap that Android counts as a double tap. */
export const DOUBLE_TAP = 300;

/** Covers its parent as it appears, so that the second half of a double tap presses nothing unseen. */
export function DoubleTapGuard() {
  const [raised, setRaised] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);

  return raised ? (
    <View collapsable={false} style={StyleSheet.absoluteFill} />
  ) : null;
}
