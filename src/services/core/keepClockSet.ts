import {AppState} from 'react-native';
import {SECOND} from '../../../domain/core/time';
import {
  SMALLEST_JUMP,
  noteInFront,
  phoneClockOrigin,
  recallClock,
  setClock,
} from './clock';
import type {Services} from './services';

const CHECK_INTERVAL = 30 * SECOND;

/** Asks the server for the time at sign-in, again until it answers, and whenever the phone's clock has jumped. */
export function keepClockSet(services: Services): void {
  const {auth} = services.backend;
  let askedFrom = Infinity;
  let checking: ReturnType<typeof setInterval> | undefined;

  async function check() {
    noteInFront(services, AppState.currentState === 'active');
    const origin = phoneClockOrigin();
    if (auth.currentUser && Math.abs(origin - askedFrom) > SMALLEST_JUMP) {
      askedFrom = origin;
      if (!(await setClock(services))) {
        askedFrom = Infinity;
      }
    }
  }

  recallClock(services);
  AppState.addEventListener('change', check);
  auth.onAuthStateChanged(identity => {
    clearInterval(checking);
    askedFrom = Infinity;
    if (identity) {
      checking = setInterval(check, CHECK_INTERVAL);
      check();
    }
  });
}
