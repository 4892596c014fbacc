import Toast from 'react-native-toast-message';
import {i18n} from '../i18n';
import {refusalCodeOf} from '../services/backend';

/** The one path from anything thrown to words that a person can act on. */
export const describeFailure = (failure: unknown): string =>
  // A newer server can send a code that this version has no words for.
  i18n.t([`refusals.${refusalCodeOf(failure)}`, 'refusals.unexpected']);

const showDanger = (text: string) =>
  Toast.show({type: 'danger', text1: text, visibilityTime: 6000});

export const showFailure = (failure: unknown): void =>
  showDanger(describeFailure(failure));

/** For a failure whose cause is no longer on screen: `what` is a sentence that names it. */
export const showFailureOf = (what: string, failure: unknown): void =>
  showDanger(`${what} ${describeFailure(failure)}`);

/** A confirmation asks for nothing, so it stays low, clear of the heading, and lets touches through. */
export const showSuccess = (text: string): void =>
  Toast.show({type: 'success', text1: text, position: 'bottom'});

export const showInfo = (
  text: string,
  action?: {label: string; onPress(): unknown},
): void =>
  Toast.show({
    type: 'info',
    text1: text,
    text2: action?.label,
    onPress() {
      Toast.hide();
      action?.onPress();
    },
    visibilityTime: 8000,
  });
