import {
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import {StyleSheet, View, type ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {BehindLockContext} from '../context/BehindLockContext';
import {RevealContext} from './Revealed';

/** Lets a hardware keyboard scroll a list, and a tap in it work while the soft one is up. */
export const useScrolling = () =>
  ({
    keyboardShouldPersistTaps: 'handled',
    tabIndex: useContext(BehindLockContext) ? -1 : 0,
  }) as const;

/** Under the caret: the rest of its field, and a hint or an error. */
const CARET_MARGIN = 48;

/** Above a revealed view: the end of what led to it. */
const REVEAL_MARGIN = 112;

export type Scroller = KeyboardAwareScrollViewRef;

interface ScrollAreaProps extends ScrollViewProps {
  ref?: Ref<Scroller>;
  /** The height of whatever stays between this area and the keyboard. */
  footerHeight?: number;
}

/** Keeps the caret in sight. Its parent shrinks to make room for the keyboard, so it adds none of its own. */
export function ScrollArea({
  ref,
  footerHeight = 0,
  children,
  ...props
}: ScrollAreaProps) {
  const keyboardHeight = useKeyboardState(keyboard => keyboard.height);
  const scroller = useRef<Scroller>(null);
  const top = useRef<View>(null);
  useImperativeHandle(ref, () => scroller.current as Scroller);
  const reveal = useCallback((view: View) => {
    top.current?.measureInWindow((_, start) =>
      view.measureInWindow((__, y) =>
        scroller.current?.scrollTo({y: Math.max(0, y - start - REVEAL_MARGIN)}),
      ),
    );
  }, []);

  return (
    <KeyboardAwareScrollView
      ref={scroller}
      bottomOffset={footerHeight + CARET_MARGIN}
      extraKeyboardSpace={-keyboardHeight}
      {...useScrolling()}
      {...props}>
      <View ref={top} collapsable={false} style={styles.top} />
      <RevealContext value={reveal}>{children}</RevealContext>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({top: {position: 'absolute', top: 0}});
