import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorName, MIN_TARGET, radius, space, type Theme, useTheme } from './theme';
import { type PressHandler, Touchable } from './Touchable';

const variants = {
  primary: { color: 'onAccent', fill: ({ colors }) => colors.accent },
  secondary: { color: 'accent', fill: ({ colors }) => colors.accentFill },
  quiet: { color: 'accent', fill: () => 'transparent' },
  danger: { color: 'danger', fill: ({ tones }) => tones.high.fill },
} satisfies Record<string, { color: ColorName; fill: (theme: Theme) => string }>;

interface Props {
  label: string;
  onPress: PressHandler;
  variant?: keyof typeof variants;
  icon?: IconName;
  disabled?: boolean;
}

/** `grow` shares the width of a wrapping row with its neighbours. */
export function Button({ variant = 'primary', icon, grow, ...props }: Props & { grow?: boolean }): ReactNode {
  const theme = useTheme();
  const { color, fill } = variants[variant];
  return (
    <Touchable style={[styles.button, grow && styles.grow, { backgroundColor: fill(theme) }]} {...props}>
      {(busy) => (
        <>
          {busy ? (
            <ActivityIndicator aria-hidden color={theme.colors[color]} />
          ) : (
            icon && <Icon name={icon} color={color} />
          )}
          <Text variant="strong" color={color} center>
            {props.label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

export function IconButton({ variant = 'quiet', icon, ...props }: Props & { icon: IconName }): ReactNode {
  const theme = useTheme();
  const { color, fill } = variants[variant];
  return (
    <Touchable style={[styles.iconButton, { backgroundColor: fill(theme) }]} {...props}>
      {(busy) =>
        busy ? (
          <ActivityIndicator aria-hidden color={theme.colors[color]} />
        ) : (
          <Icon name={icon} color={color} size={24} />
        )
      }
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: 26,
  },
  grow: { flexGrow: 1 },
  iconButton: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
