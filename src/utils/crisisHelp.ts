import {Keyboard} from 'react-native';
import {observable} from '../services/core/observable';
import {holdToasts} from './toast';

const inView = observable(0);

/** Whether the Crisis screen or a new Crisis card is in front. */
export const isCrisisHelpInView = (): boolean => inView.get() > 0;

export const watchCrisisHelp = inView.watch;

/** Dismisses the keyboard and holds toasts until the returned function is called. */
export function keepHelpInView(): () => void {
  Keyboard.dismiss();
  const releaseToasts = holdToasts();
  inView.set(inView.get() + 1);
  return () => {
    inView.set(inView.get() - 1);
    releaseToasts();
  };
}
