import type { TextStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = {
  small: 8,
  control: 12,
  card: 16,
  dialog: 20,
  signInSheet: 30,
  round: 999,
} as const;

export const sizes = {
  control: 52,
  touchTarget: 44,
  iconSmall: 20,
  icon: 24,
  iconLarge: 32,
} as const;

export const VIDEO_ASPECT_RATIO = 16 / 9;

export const shadows = {
  card: '0 1px 3px rgba(15, 23, 42, 0.1)',
  floating: '0 8px 24px rgba(15, 23, 42, 0.24)',
} as const;

export const typography = {
  title: { fontSize: 32, lineHeight: 38, fontWeight: '700' },
  screen: { fontSize: 24, lineHeight: 32, fontWeight: '600' },
  section: { fontSize: 18, lineHeight: 28, fontWeight: '600' },
  card: { fontSize: 16, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
