import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { fonts } from '../fonts';
import { Icon, type IconName } from '../Icon';
import { Row } from '../layout';
import { Text } from '../Text';
import { radius, space, useTheme } from '../theme';

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  suffix?: string;
  trailing?: ReactNode;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, icon, suffix, trailing, invalid, ...props }: InputProps): ReactNode {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const restingColor = focused ? colors.accent : colors.outline;
  const borderColor = invalid ? colors.danger : restingColor;
  return (
    <Row
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor },
        focused && { boxShadow: `0 0 0 1px ${borderColor}` },
      ]}
    >
      {icon && <Icon name={icon} color="muted" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { color: colors.text }]}
        {...props}
      />
      {suffix ? (
        <Text color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { borderWidth: 1, borderRadius: radius.control, paddingLeft: space.m, paddingRight: space.xs },
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingVertical: space.m,
    fontFamily: fonts.regular,
    fontSize: 19,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  suffix: { flexShrink: 0, paddingRight: space.s },
});
