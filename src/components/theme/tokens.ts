import type { TextStyle } from 'react-native';

export const lightColors = {
  background: '#F7F4EF',
  surface: '#FFFFFF',
  surfaceMuted: '#EFEBE3',
  /** The selected segment, on a `surfaceMuted` track. */
  surfaceRaised: '#FFFFFF',
  /** Controls that float over a picture. */
  surfaceFloating: '#FFFFFFF0',
  border: '#E2DCD1',
  /** The outline that alone identifies a control, such as an empty checkbox. */
  borderStrong: '#8C8578',
  textPrimary: '#1D1B18',
  textSecondary: '#6B655B',
  accent: '#1F5447',
  onAccent: '#FFFFFF',
  accentMuted: '#E2EDE7',
  warning: '#8A4B08',
  warningMuted: '#FBEED9',
  danger: '#A8321F',
  onDanger: '#FFFFFF',
  dangerMuted: '#FAE6E1',
  scrim: '#1D1B1873',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#151412',
  surface: '#201E1B',
  surfaceMuted: '#2C2925',
  surfaceRaised: '#47423B',
  surfaceFloating: '#201E1BEB',
  border: '#37332E',
  borderStrong: '#7D766B',
  textPrimary: '#F3EFE8',
  textSecondary: '#A8A195',
  accent: '#8FCDB8',
  onAccent: '#0E241E',
  accentMuted: '#203630',
  warning: '#F0BE78',
  warningMuted: '#3A2C17',
  danger: '#F2998A',
  onDanger: '#2E0F09',
  dangerMuted: '#3D221D',
  scrim: '#000000A6',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, field: 12, button: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, field: 48, button: 52, maxContentWidth: 680 } as const;

export const shadows = {
  card: '0 2px 8px rgba(29, 27, 24, 0.06)',
  floating: '0 2px 10px rgba(29, 27, 24, 0.16)',
} as const;

export const MOTION_DURATION_MS = 220;

/** Each name is both the font's PostScript name (iOS) and its file name (Android). */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  display: 'Fraunces-Medium',
} as const;

export const typography = {
  largeTitle: { fontFamily: fonts.display, fontSize: 32, lineHeight: 40, letterSpacing: -0.4 },
  total: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  title: { fontFamily: fonts.display, fontSize: 22, lineHeight: 28 },
  headline: { fontFamily: fonts.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionMedium: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;
