import type { TextStyle } from 'react-native';

/** The only definition of the app's colours. Tailwind and the app config read it too. */
export const COLORS = {
  background: '#0E0D13',
  surface: '#16141D',
  card: '#1D1B26',
  border: '#2A2735',
  borderStrong: '#3D394B',
  textPrimary: '#F7F4F0',
  textSecondary: '#B6B0BE',
  textTertiary: '#958FA3',
  accent: '#EDAE8E',
  morning: '#EBC98A',
  evening: '#A5B4E0',
  hijack: '#E58A88',
  dump: '#BBA3D6',
  insight: '#94C5C4',
  success: '#AECB9A',
} as const;

export type ColorName = keyof typeof COLORS;

/** Opacity of a feature colour in each of its roles. */
export const TINTS = { gradient: 0.15, border: 0.25, fill: 0.1, selectedFill: 0.15, glow: 0.25 };

export const RADII = { card: 22, row: 18, input: 20, sheet: 28, icon: 12 };

export const FONTS = {
  extraLight: 'Inter_200ExtraLight',
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
};

export const TEXT_VARIANTS = {
  display: { fontSize: 36, lineHeight: 42, fontFamily: FONTS.extraLight, letterSpacing: -0.9 },
  title: { fontSize: 30, lineHeight: 36, fontFamily: FONTS.extraLight, letterSpacing: -0.6 },
  statistic: {
    fontSize: 44,
    lineHeight: 50,
    fontFamily: FONTS.extraLight,
    letterSpacing: -1,
    fontVariant: ['tabular-nums'],
  },
  lead: { fontSize: 19, lineHeight: 27, fontFamily: FONTS.light },
  heading: { fontSize: 16, lineHeight: 22, fontFamily: FONTS.medium },
  body: { fontSize: 15, lineHeight: 22, fontFamily: FONTS.regular },
  button: { fontSize: 15, lineHeight: 20, fontFamily: FONTS.semiBold },
  input: { fontSize: 16, fontFamily: FONTS.regular },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONTS.regular },
  badge: { fontSize: 12, lineHeight: 16, fontFamily: FONTS.medium },
  tab: { fontSize: 11, lineHeight: 14, fontFamily: FONTS.medium },
  overline: {
    fontSize: 11,
    lineHeight: 14,
    fontFamily: FONTS.medium,
    letterSpacing: 1.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Returns the colour `name` as "#RRGGBBAA"; `opacity` is from 0 to 1. */
export function getTint(name: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return COLORS[name] + alpha.toString(16).padStart(2, '0');
}
