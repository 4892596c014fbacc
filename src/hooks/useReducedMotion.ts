import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** The phone's setting as it is now, and true until it is known. Reanimated's own hook reads it only as the app starts. */
export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(true);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setReduced, () => {});
    const watching = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setReduced,
    );
    return () => watching.remove();
  }, []);

  return reduced;
}
