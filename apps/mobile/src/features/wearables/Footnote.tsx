import type { ReactNode } from 'react';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="footnote" color="muted" style={{ paddingHorizontal: space.xs }}>
      {children}
    </Text>
  );
}
