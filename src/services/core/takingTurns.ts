import {nextTurn} from './nextTurn';

/** In milliseconds: half a frame. */
const LONGEST_TURN = 8;

/** Gives a pause to await between small steps. It lets the screen draw only once they have added up, since each wait costs a frame. */
export function takingTurns(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since >= LONGEST_TURN) {
      await nextTurn();
      since = performance.now();
    }
  };
}
