import type { ReactNode } from 'react';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { space } from './theme';

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}): ReactNode {
  return (
    <Stack style={{ marginTop: space.m }}>
      <Row wrap justify="space-between" style={{ paddingLeft: space.xs }}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
