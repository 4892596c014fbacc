import {useContext, type Ref} from 'react';
import type {ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {BehindLockContext} from '../context/BehindLockContext';

/** Lets a hardware keyboard scroll a list, and a tap in it work while the soft one is up. */
export const useScrolling = () =>
  ({
    keyboardShouldPersistTaps: 'handled',
    tabIndex: useContext(BehindLockContext) ? -1 : 0,
  }) as const;

/** Under the caret: the rest of its field, and a hint or an error. */
const CARET_MARGIN = 48;

export type Scroller = KeyboardAwareScrollViewRef;

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<Scroller>;
  /** The height of whatever stays between this area and the keyboard. */
  footerHeight?: number;
}

/** Keeps the caret in sight. Its parent shrinks to make room for the keyboard, so it adds none of its own. */
export function ScrollArea({footerHeight = 0, ...props}: ScrollAreaProps) {
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + CARET_MARGIN}
      extraKeyboardSpace={-keyboardHeight}
      {...useScrolling()}
      {...props}
    />
  );
}
