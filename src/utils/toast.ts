import Toast, {type ToastShowParams} from 'react-native-toast-message';
import {i18n} from '../i18n';
import {refusalCodeOf} from '../services/core/backend';

/** Turns anything thrown into a translated message. */
export const describeFailure = (failure: unknown): string =>
  // A newer server can send a code that this version has no words for.
  i18n.t([`refusals.${refusalCodeOf(failure)}`, 'refusals.unexpected']);

let holds = 0;
let waiting: ToastShowParams | undefined;

/** One toast shows at a time, so one waits, and a failure keeps its place. A confirmation would come too late. */
function show(toast: ToastShowParams) {
  if (holds === 0) {
    Toast.show(toast);
  } else if (
    toast.type === 'danger' ||
    (toast.type === 'info' && waiting?.type !== 'danger')
  ) {
    waiting = toast;
  }
}

/** Keeps toasts off the screen until the returned function is called. */
export function holdToasts(): () => void {
  holds += 1;
  Toast.hide();
  return () => {
    holds -= 1;
    if (holds === 0 && waiting) {
      Toast.show(waiting);
      waiting = undefined;
    }
  };
}

export const showDanger = (text: string): void =>
  show({type: 'danger', text1: text, visibilityTime: 6000});

export const showFailure = (failure: unknown): void =>
  showDanger(describeFailure(failure));

/** For a failure whose cause is no longer on screen: `what` is a sentence that names it. */
export const showFailureOf = (what: string, failure: unknown): void =>
  showDanger(`${what} ${describeFailure(failure)}`);

/** A confirmation asks for nothing, so it stays low, clear of the heading, and lets touches through. */
export const showSuccess = (text: string): void =>
  show({type: 'success', text1: text, position: 'bottom'});

export const showInfo = (
  text: string,
  action?: {label: string; onPress(): unknown},
): void =>
  show({
    type: 'info',
    text1: text,
    text2: action?.label,
    onPress() {
      Toast.hide();
      action?.onPress();
    },
    visibilityTime: 8000,
  });
