import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from '../layout';
import { Text } from '../Text';
import { MIN_TARGET, space } from '../theme';

/** The large title of a screen that has no navigation bar. Its children are icon buttons. */
export function ScreenTitle({
  title,
  subtitle,
  children,
}: {
  title: string;
  subtitle?: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Row
      wrap
      justify="space-between"
      style={{ minHeight: MIN_TARGET, marginVertical: space.xs, paddingLeft: space.xs }}
    >
      <View style={{ flexShrink: 1 }}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Row gap="none">{children}</Row>
    </Row>
  );
}
