import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconDisc, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { type ColorName, space } from './theme';
import { type PressHandler, Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

interface Props {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** Replaces what a screen reader says, where `trailing` or `children` add to the meaning. */
  label?: string;
  onPress?: PressHandler;
  trailing?: ReactNode;
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  iconColor,
  label,
  onPress,
  trailing,
  children,
}: Props): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {icon && !isLargeText && <IconDisc name={icon} color={iconColor} />}
      <Stack gap="xs" grow>
        <Row wrap justify="space-between">
          <View style={[styles.textColumn, { flexBasis: isLargeText ? 'auto' : '50%' }]}>
            <Text variant="strong">{title}</Text>
            {subtitle ? (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          {value ? <Text color="muted">{value}</Text> : null}
          {trailing}
        </Row>
        {children}
      </Stack>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={label ?? [title, subtitle, value].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon name="chevron-right" color="outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingVertical: space.m,
    paddingHorizontal: space.l,
  },
  textColumn: { flexGrow: 1, flexShrink: 1 },
});
