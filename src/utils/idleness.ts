import {AppState} from 'react-native';
import {SECOND} from '../../domain/core/time';

export const isAway = () =>
  AppState.currentState === 'background' ||
  AppState.currentState === 'inactive';

const readClocks = () => ({wall: Date.now(), steady: performance.now()});

let lastActive = readClocks();
let holds = 0;
let watcher: {limit: number; onIdle(): void} | undefined;

function check() {
  const now = readClocks();
  // The monotonic clock stops while the phone sleeps, and the wall clock can be set back.
  const idleFor = Math.max(
    Math.abs(now.wall - lastActive.wall),
    now.steady - lastActive.steady,
  );
  if (watcher && holds === 0 && idleFor >= watcher.limit) {
    watcher.onIdle();
  }
}

/** Restarts the idle time, unless it ran out while the app's timers were paused. */
export function noteActivity(): void {
  check();
  lastActive = readClocks();
}

/** No time counts as idle until the returned function is called. */
export function stayActive(): () => void {
  holds += 1;
  return () => {
    lastActive = readClocks();
    holds -= 1;
  };
}

export function watchIdleness(limit: number, onIdle: () => void): () => void {
  watcher = {limit, onIdle};
  check();
  const ticking = setInterval(check, SECOND);
  const waking = AppState.addEventListener('change', check);
  return () => {
    watcher = undefined;
    clearInterval(ticking);
    waking.remove();
  };
}
