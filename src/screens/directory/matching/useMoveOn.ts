import {useEffect, useEffectEvent, useState} from 'react';
import {DOUBLE_TAP} from '../../../components/DoubleTapGuard';
import {useServices} from '../../../context/ServicesContext';

/**
 * Returns what to call when `step` is answered. The pause shows the choice, and keeps a double tap
 * from answering the next question. A screen reader would lose its place, so there nothing moves.
 */
export function useMoveOn(step: number, next: () => void): () => void {
  const {isScreenReaderOn} = useServices();
  const [answered, setAnswered] = useState<{step: number}>();
  const moveOn = useEffectEvent(next);
  if (answered && answered.step !== step) {
    setAnswered(undefined);
  }

  useEffect(() => {
    if (!answered) {
      return;
    }
    let isCurrent = true;
    const reading = isScreenReaderOn();
    const pause = setTimeout(async () => {
      if (!(await reading) && isCurrent) {
        moveOn();
      }
    }, DOUBLE_TAP);
    return () => {
      isCurrent = false;
      clearTimeout(pause);
    };
  }, [answered, isScreenReaderOn]);

  return () => setAnswered({step});
}
