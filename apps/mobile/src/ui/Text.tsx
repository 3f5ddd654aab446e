import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { fonts } from './fonts';
import { type ColorName, useTheme } from './theme';

const variants = StyleSheet.create({
  hero: { fontFamily: fonts.strong, fontSize: 46, lineHeight: 54, letterSpacing: -1 },
  figure: { fontFamily: fonts.strong, fontSize: 34, lineHeight: 40, letterSpacing: -0.5 },
  title: { fontFamily: fonts.strong, fontSize: 30, lineHeight: 36, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 23 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 20 },
  footnote: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
});

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Takes the spare width of a row, and wraps within it. */
  grow?: boolean;
}

// These start at twice the body size, and doubling them would split a number over two lines.
const maxScale: Partial<Record<TextVariant, number>> = { hero: 1.3, figure: 1.6, title: 1.6 };

export function Text({ variant = 'body', color = 'text', center, grow, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale[variant]}
      style={[
        styles.base,
        variants[variant],
        { color: colors[color] },
        center && styles.center,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1 },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
