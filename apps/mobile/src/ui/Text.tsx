import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, useTheme } from './theme';
import { maxFontScales, textStyles, type TextVariant } from './typography';

const variants = StyleSheet.create(textStyles);

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
  /** Takes the spare width of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({ variant = 'body', color = 'text', center, grow, style, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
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
