import {useIsFocused} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {breathStartOf} from '../../../../domain/safety/calm/breathing';
import {SECOND} from '../../../../domain/core/time';
import {BehindLockContext} from '../../../context/BehindLockContext';
import {useServices} from '../../../context/ServicesContext';
import {isAway, stayActive} from '../../../utils/idleness';

type Progress = {elapsed: number} & (
  | {status: 'ready' | 'paused' | 'done'}
  /** `origin` is on the monotonic clock, which setting the phone's time leaves alone. */
  | {status: 'running'; origin: number}
);

const READY: Progress = {status: 'ready', elapsed: 0};

const paused = (progress: Progress): Progress =>
  progress.status === 'running'
    ? {status: 'paused', elapsed: breathStartOf(progress.elapsed)}
    : progress;

/** Times an exercise of `length` milliseconds. It runs only in sight, and otherwise waits to be taken up again. */
export function useBreathing(length: number) {
  const {keepScreenOn} = useServices();
  const [progress, setProgress] = useState<Progress>(READY);
  const behindLock = useContext(BehindLockContext);
  const isCovered = !useIsFocused() || behindLock;
  const origin = progress.status === 'running' ? progress.origin : undefined;

  if (isCovered && origin !== undefined) {
    setProgress(paused);
  }

  useEffect(() => {
    if (origin === undefined) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      const elapsed = performance.now() - origin;
      setProgress(before => {
        if (before.status !== 'running') {
          return before;
        }
        return elapsed < length
          ? {...before, elapsed}
          : {status: 'done', elapsed: length};
      });
      timer = setTimeout(tick, SECOND - (elapsed % SECOND));
    };
    tick();
    const leaving = AppState.addEventListener(
      'change',
      () => isAway() && setProgress(paused),
    );
    // Nobody touches the phone meanwhile, so it would go dark or lock.
    const holds = [keepScreenOn(), stayActive()];
    return () => {
      clearTimeout(timer);
      leaving.remove();
      holds.forEach(release => release());
    };
  }, [origin, length, keepScreenOn]);

  const {status, elapsed} = progress;
  return {
    status,
    elapsed,
    start: () =>
      setProgress({
        status: 'running',
        elapsed,
        origin: performance.now() - elapsed,
      }),
    pause: () => setProgress(paused),
    reset: () => setProgress(READY),
  };
}
