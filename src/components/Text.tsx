import {memo} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useTheme, type Theme, type Tone} from '../context/ThemeContext';
import {MOST_TEXT_SCALE} from '../context/theme';

const VARIANTS = {
  title: {fontSize: 22, lineHeight: 28, font: 'bold'},
  heading: {fontSize: 18, lineHeight: 24, font: 'bold'},
  strong: {fontSize: 16, lineHeight: 22, font: 'bold'},
  body: {fontSize: 16, lineHeight: 23, font: 'regular'},
  label: {fontSize: 14, lineHeight: 20, font: 'semibold'},
  small: {fontSize: 14, lineHeight: 20, font: 'regular'},
  tag: {fontSize: 12, lineHeight: 16, font: 'semibold'},
  caption: {fontSize: 12, lineHeight: 16, font: 'regular'},
} as const;

/** Headings grow less than body text, so that their words stay whole. */
const LARGEST_SIZE = 33;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: keyof Theme['colors'];
  /** Takes the tone's ink in place of `color`. */
  tone?: Tone;
  centered?: boolean;
}

export const Text = memo(function Words({
  variant = 'body',
  color = 'text',
  tone,
  centered,
  style,
  ...props
}: TextProps) {
  const {colors, tones, fonts} = useTheme();
  const {font, ...size} = VARIANTS[variant];
  const look = {
    ...size,
    fontFamily: fonts[font],
    color: tone ? tones[tone].ink : colors[color],
    textAlign: centered ? ('center' as const) : undefined,
  };

  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MOST_TEXT_SCALE,
        LARGEST_SIZE / size.fontSize,
      )}
      style={[look, style]}
      {...props}
    />
  );
});
