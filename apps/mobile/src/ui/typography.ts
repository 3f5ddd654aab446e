import { fonts } from './fonts';

export const textStyles = {
  hero: { fontFamily: fonts.strong, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  figure: { fontFamily: fonts.strong, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: fonts.strong, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
};

export type TextVariant = keyof typeof textStyles;

/** These variants are about twice the body size; at a font scale of 2, a number would wrap at 320 points. */
export const maxFontScales: Partial<Record<TextVariant, number>> = { hero: 1.3, figure: 1.6, title: 1.6 };
