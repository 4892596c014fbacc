import {PixelRatio} from 'react-native';

/** Text follows the phone's setting up to twice its size, which every screen is laid out for. */
export const MOST_TEXT_SCALE = 2;

/** The room that words need at the phone's text size. */
export const roomForText = (size: number): number =>
  size * Math.min(Math.max(1, PixelRatio.getFontScale()), MOST_TEXT_SCALE);

/** From here on, words take the whole width: ornaments go, and what stood beside them moves under. */
export const isLargeText = (): boolean => PixelRatio.getFontScale() >= 1.5;
