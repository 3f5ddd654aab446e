import type { Verdict } from '@health/domain/metrics/judge';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

export function Badge({ label, tone }: Verdict): ReactNode {
  const { text, fill } = useTheme().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <Text variant="label" style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: '100%', borderRadius: radius.control, paddingHorizontal: 10, paddingVertical: space.xs },
});
