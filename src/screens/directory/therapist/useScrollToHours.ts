import {useRef} from 'react';
import type {View} from 'react-native';
import type {Scroller} from '../../../components/ScrollArea';

const MARGIN = 16;

/** `top` goes on the first thing in the scroller, and `hours` on the part to bring into view. */
export function useScrollToHours() {
  const scroller = useRef<Scroller>(null);
  const top = useRef<View>(null);
  const hours = useRef<View>(null);

  const showHours = () =>
    top.current?.measureInWindow((_left, start) =>
      hours.current?.measureInWindow((_x, y) =>
        scroller.current?.scrollTo({y: y - start - MARGIN}),
      ),
    );

  return {scroller, top, hours, showHours};
}
