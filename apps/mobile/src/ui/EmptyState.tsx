import type { ReactNode } from 'react';
import { IconDisc, type IconName } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { type ColorName, space } from './theme';

interface Props {
  icon: IconName;
  color?: ColorName;
  title: string;
  /** Says what to do next. */
  message: string;
  children?: ReactNode;
}

export function EmptyState({ icon, color, title, message, children }: Props): ReactNode {
  return (
    <Stack gap="xl" style={{ paddingVertical: space.xl, paddingHorizontal: space.s }}>
      <Stack align="center">
        <IconDisc name={icon} color={color} size={72} />
        <Text variant="heading" role="heading" aria-level={2} center>
          {title}
        </Text>
        <Text color="muted" center>
          {message}
        </Text>
      </Stack>
      {children ? <Stack gap="s">{children}</Stack> : null}
    </Stack>
  );
}
