const light = {
  primary: '#007B8E',
  onPrimary: '#FFFFFF',
  /** The header and the next-session card. */
  bar: '#007B8E',
  onBar: '#FFFFFF',
  /** White on it is only 3.2:1, so it takes dark text. */
  accent: '#119FB3',
  onAccent: '#06222A',
  background: '#F5F7FA',
  card: '#FFFFFF',
  border: '#E2E8F0',
  /** The edge of a field or a box, which needs 3:1. */
  outline: '#84919E',
  text: '#2C3E50',
  muted: '#5B6670',
  crisis: '#DC2626',
  onCrisis: '#FFFFFF',
  /** Behind a call's video, in both schemes. It takes `onBar`. */
  stage: '#26333B',
  scrim: 'rgba(10, 20, 25, 0.55)',
  sun: '#FFE9B8',
  shallows: '#8BC9D3',
};

const dark: typeof light = {
  ...light,
  primary: '#04B6D1',
  onPrimary: '#04242A',
  bar: '#0A4B56',
  background: '#121212',
  card: '#1E1E1E',
  border: '#2C2C2C',
  outline: '#777777',
  text: '#FFFFFF',
  muted: '#A0A0A0',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shallows: '#1F6773',
};

const lightTones = {
  info: {fill: '#E0F2F5', ink: '#006272'},
  success: {fill: '#DDF2E1', ink: '#1B6535'},
  warning: {fill: '#FFF3D6', ink: '#6E4B00'},
  danger: {fill: '#FDE7E7', ink: '#B01C1C'},
  neutral: {fill: '#E9EDF2', ink: '#4A5560'},
};

const darkTones: typeof lightTones = {
  info: {fill: '#10333A', ink: '#7ADCEB'},
  success: {fill: '#16331F', ink: '#8BDDA4'},
  warning: {fill: '#3A2E10', ink: '#F5D07A'},
  danger: {fill: '#3D1A1A', ink: '#FCA5A5'},
  neutral: {fill: '#2C2C2C', ink: '#C4C4C4'},
};

const shape = {
  fonts: {
    regular: 'Inter-Regular',
    semibold: 'Inter-SemiBold',
    bold: 'Inter-Bold',
  },
  radius: {card: 12, control: 8, round: 999},
  /** The least that a thumb can hit. */
  touch: 44,
  /** Content stops growing here on a tablet or in a wide window. */
  readableWidth: 720,
  /** The same for staff screens, whose cards stand side by side. */
  deskWidth: 1200,
  shadow: '0 1px 3px rgba(15, 30, 45, 0.08)',
  floatingShadow: '0 4px 16px rgba(10, 20, 25, 0.2)',
};

/** Text follows the phone's setting up to twice its size, which every screen is laid out for. */
export const MOST_TEXT_SCALE = 2;

export const atTextScale = (scale: number) => ({
  /** The room that words need at the phone's text size. */
  roomForText: (size: number) =>
    size * Math.min(Math.max(1, scale), MOST_TEXT_SCALE),
  /** From here on, words take the whole width: ornaments go, and what stood beside them moves under. */
  isLargeText: scale >= 1.5,
});

export const lightTheme = {
  ...shape,
  ...atTextScale(1),
  isDark: false,
  colors: light,
  tones: lightTones,
  avatarFills: [
    '#FBE3D4',
    '#E4E0F8',
    '#DCF0DC',
    '#D8EFF3',
    '#FBEFC9',
    '#F9DFE9',
  ],
};

export type Theme = typeof lightTheme;
export type Tone = keyof Theme['tones'];

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: dark,
  tones: darkTones,
  avatarFills: [
    '#5A3824',
    '#3E3868',
    '#28492C',
    '#1F6773',
    '#544617',
    '#5A2C3F',
  ],
};
