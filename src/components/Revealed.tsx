import {createContext, useContext, useRef, type ReactNode} from 'react';
import {View} from 'react-native';

/** Scrolls the area around a view until that view is near its top. */
export const RevealContext = createContext<(view: View) => void>(() => {});

/** Scrolls into sight as it appears. */
export function Revealed({children}: {children: ReactNode}) {
  const reveal = useContext(RevealContext);
  const view = useRef<View>(null);
  const wasRevealed = useRef(false);

  function revealOnce() {
    if (view.current && !wasRevealed.current) {
      wasRevealed.current = true;
      reveal(view.current);
    }
  }

  return (
    <View ref={view} onLayout={revealOnce}>
      {children}
    </View>
  );
}

/** How often the button of the sheet around has been pressed. */
export const TriesContext = createContext(0);

/** For why a sheet's button did nothing, which may have scrolled out of sight above it. */
export function RevealedAtEachTry({children}: {children: ReactNode}) {
  const tries = useContext(TriesContext);

  return tries > 0 ? <Revealed key={tries}>{children}</Revealed> : children;
}
