import {useContext} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';
import {BehindLockContext} from '../context/BehindLockContext';

/** Lets a hardware keyboard scroll a list, and a tap in it work while the soft one is up. */
export const useScrolling = () =>
  ({
    keyboardShouldPersistTaps: 'handled',
    tabIndex: useContext(BehindLockContext) ? -1 : 0,
  }) as const;

export function ScrollArea(props: ScrollViewProps) {
  return <ScrollView {...useScrolling()} {...props} />;
}
