import type { TextStyle } from 'react-native';

/** Each weight is a family of its own, so weight is never set with `fontWeight`. */
export const FONTS = {
  serif: {
    regular: 'Fraunces-Regular',
    medium: 'Fraunces-Medium',
    semibold: 'Fraunces-SemiBold',
    bold: 'Fraunces-Bold',
  },
  mono: {
    regular: 'IBMPlexMono-Regular',
    medium: 'IBMPlexMono-Medium',
    semibold: 'IBMPlexMono-SemiBold',
    bold: 'IBMPlexMono-SemiBold',
  },
} as const;

export type Weight = keyof typeof FONTS.serif;

function variant(fontSize: number, lineHeight: number, weight: Weight, extra?: TextStyle) {
  return { weight, style: { fontSize, lineHeight, ...extra } };
}

export const TEXT_VARIANTS = {
  display: variant(30, 36, 'semibold', { letterSpacing: -0.5 }),
  screenTitle: variant(24, 30, 'bold', { letterSpacing: -0.4 }),
  title: variant(20, 26, 'bold', { letterSpacing: -0.25 }),
  headline: variant(18, 24, 'semibold'),
  rowTitle: variant(16, 21, 'semibold'),
  body: variant(14, 20, 'regular'),
  label: variant(13, 18, 'semibold'),
  meta: variant(12, 17, 'regular'),
  caption: variant(11, 15, 'regular'),
  overline: variant(11, 15, 'semibold', { letterSpacing: 0.8, textTransform: 'uppercase' }),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;
