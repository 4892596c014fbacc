import {Dimensions} from 'react-native';

let textScale = 1;

// A browser always reports 1. This listener is the first, so the app's hear what it sets.
Dimensions.addEventListener('change', ({window}) => {
  window.fontScale = textScale;
});

/** Tells the app of a new text size, as the phone's settings would. */
export function setTextScale(scale: number): void {
  textScale = scale;
  visualViewport?.dispatchEvent(new Event('resize'));
}
