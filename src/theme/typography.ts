export const FONT_FAMILIES = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semibold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extrabold: 'Figtree-ExtraBold',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextStyleToken {
  weight: FontWeight;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  textTransform?: 'uppercase';
  /** Limits system text scaling for styles that are already large. */
  maxScale: number;
}

const TEXT_STYLES = {
  display: { weight: 'extrabold', fontSize: 132, lineHeight: 144, letterSpacing: -4, maxScale: 1 },
  hero: { weight: 'extrabold', fontSize: 52, lineHeight: 60, letterSpacing: -1.5, maxScale: 1.2 },
  title: { weight: 'extrabold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5, maxScale: 1.4 },
  heading: { weight: 'bold', fontSize: 21, lineHeight: 27, letterSpacing: -0.2, maxScale: 1.6 },
  large: { weight: 'regular', fontSize: 17, lineHeight: 23, maxScale: 1.8 },
  body: { weight: 'regular', fontSize: 15, lineHeight: 20, maxScale: 2 },
  detail: { weight: 'regular', fontSize: 13, lineHeight: 18, maxScale: 2 },
  caption: { weight: 'semibold', fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  label: {
    weight: 'bold',
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    maxScale: 2,
  },
} satisfies Record<string, TextStyleToken>;
export type TextVariant = keyof typeof TEXT_STYLES;

export const TYPOGRAPHY: Record<TextVariant, TextStyleToken> = TEXT_STYLES;
