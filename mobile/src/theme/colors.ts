const sharedColors = {
  /** Fills that carry `onFill` text in both themes. */
  primaryFill: '#2563EB',
  dangerFill: '#B91C1C',
  successFill: '#047857',
  neutralFill: '#334155',
  disabledFill: '#64748B',
  onFill: '#FFFFFF',
  onFillSubtle: 'rgba(255, 255, 255, 0.18)',
  onFillTrack: 'rgba(255, 255, 255, 0.4)',
  /** Accents for graphics only: their contrast is too low for text. */
  successAccent: '#10B981',
  warningAccent: '#F59E0B',
  dangerAccent: '#F87171',
  neutralAccent: '#94A3B8',
  logoLens: '#1E3A8A',
  videoBackground: '#000000',
  /** Backs `onFill` text on top of a picture. */
  imageOverlay: 'rgba(0, 0, 0, 0.66)',
  backdrop: 'rgba(15, 23, 42, 0.6)',
};

export const lightColors = {
  ...sharedColors,
  primary: '#2563EB',
  background: '#F8FAFC',
  card: '#FFFFFF',
  text: '#0F172A',
  textMuted: '#64748B',
  border: '#E2E8F0',
  success: '#047857',
  warning: '#C2410C',
  danger: '#B91C1C',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...sharedColors,
  backdrop: 'rgba(0, 0, 0, 0.66)',
  primary: '#60A5FA',
  background: '#0F172A',
  card: '#1E293B',
  text: '#F8FAFC',
  textMuted: '#94A3B8',
  border: '#334155',
  success: '#34D399',
  warning: '#FBBF24',
  danger: '#F87171',
};

export const lightTints = {
  blue: { foreground: '#1D4ED8', background: '#DBEAFE' },
  green: { foreground: '#047857', background: '#D1FAE5' },
  orange: { foreground: '#9A3412', background: '#FED7AA' },
  red: { foreground: '#B91C1C', background: '#FEE2E2' },
  gray: { foreground: '#0F172A', background: '#E2E8F0' },
};

export type Tints = typeof lightTints;
export type Tint = keyof Tints;

export const darkTints: Tints = {
  blue: { foreground: '#93C5FD', background: '#1E3A6E' },
  green: { foreground: '#6EE7B7', background: '#0F4A40' },
  orange: { foreground: '#FDBA74', background: '#4D301B' },
  red: { foreground: '#FCA5A5', background: '#571F29' },
  gray: { foreground: '#E2E8F0', background: '#334155' },
};
