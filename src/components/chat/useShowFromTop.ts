import {useEffect, useEffectEvent, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** The list's and the row's padding beneath it, and a little air above. */
const MARGINS = 16;

/** A chat rests on its bottom edge. Where what stands under the newest message is too tall for it, this shows its beginning instead. */
export function useShowFromTop(scrollTo: (offset: number) => void) {
  const [listHeight, setListHeight] = useState(Infinity);
  const [belowHeight, setBelowHeight] = useState(0);
  const hidden = belowHeight + MARGINS - listHeight;
  const scroll = useEffectEvent(scrollTo);

  useEffect(() => {
    if (hidden > 0) {
      scroll(hidden);
      return () => scroll(0);
    }
  }, [hidden]);

  return {
    onListLayout: ({nativeEvent}: LayoutChangeEvent) =>
      setListHeight(nativeEvent.layout.height || Infinity),
    setBelowHeight,
  };
}
