import {useTheme} from '../context/ThemeContext';

/** The app's look, in chart-kit's terms. */
export function useChartTheme() {
  const {colors, fonts} = useTheme();

  return {
    background: colors.card,
    plotBackground: colors.card,
    grid: colors.border,
    axis: colors.border,
    text: colors.muted,
    mutedText: colors.muted,
    series: [colors.primary],
    typography: {fontFamily: fonts.regular, axisLabelSize: 12},
  };
}
