import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useColorScheme, useWindowDimensions} from 'react-native';
import {
  DefaultTheme,
  PaperProvider,
  configureFonts,
  type MD3Theme,
} from 'react-native-paper';
import {useAppSelector} from '../store/hooks';
import {atTextScale, darkTheme, lightTheme, type Theme} from './theme';

const ThemeContext = createContext(lightTheme);

function paperThemeOf({isDark, colors, tones, fonts}: Theme): MD3Theme {
  return {
    // Importing MD3LightTheme or MD3DarkTheme would bundle all of Paper.
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({config: {fontFamily: fonts.regular}}),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.background,
      surface: colors.card,
      surfaceVariant: tones.neutral.fill,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: tones.danger.ink,
      backdrop: colors.scrim,
    },
  };
}

export function ThemeProvider({children}: {children: ReactNode}) {
  const system = useColorScheme();
  const chosen = useAppSelector(state => state.phone.choices.theme);
  const scheme = chosen === 'system' ? system : chosen;
  const {fontScale} = useWindowDimensions();
  const theme = useMemo(
    () => ({
      ...(scheme === 'dark' ? darkTheme : lightTheme),
      ...atTextScale(fontScale),
    }),
    [scheme, fontScale],
  );
  const paperTheme = useMemo(() => paperThemeOf(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
}

export const useTheme = (): Theme => useContext(ThemeContext);

export function useStyles<Styles>(
  themedStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  return useMemo(() => themedStyles(theme), [themedStyles, theme]);
}

export type {Theme, Tone} from './theme';
