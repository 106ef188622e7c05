import { StyleSheet, useColorScheme } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './tokens';

export { fonts, MOTION_DURATION_MS, radii, shadows, sizes, spacing, typography } from './tokens';
export type { ThemeColors } from './tokens';

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

const COLOR_NAME_BY_TONE = {
  primary: 'textPrimary',
  secondary: 'textSecondary',
  accent: 'accent',
  onAccent: 'onAccent',
  warning: 'warning',
  danger: 'danger',
  onDanger: 'onDanger',
  inverse: 'background',
} as const;

/** The role of a text or icon colour. */
export type Tone = keyof typeof COLOR_NAME_BY_TONE;

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useToneColor(tone: Tone): string {
  return useTheme().colors[COLOR_NAME_BY_TONE[tone]];
}

/** Returns a hook that gives the current theme's style sheet, built once for each theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create(buildStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
