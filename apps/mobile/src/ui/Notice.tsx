import type { Tone } from '@health/domain/metrics/ranges';
import type { ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useIsLargeText } from './useIsLargeText';

const kinds = {
  info: { tone: 'low', icon: 'information-outline' },
  success: { tone: 'normal', icon: 'check-circle-outline' },
  warning: { tone: 'elevated', icon: 'alert-outline' },
  problem: { tone: 'high', icon: 'alert-circle-outline' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

interface Props {
  kind?: keyof typeof kinds;
  icon?: IconName;
  title?: string;
  message: string;
  source?: string;
  /** Buttons that resolve it. */
  children?: ReactNode;
}

export function Notice({
  kind = 'info',
  icon = kinds[kind].icon,
  title,
  message,
  source,
  children,
}: Props): ReactNode {
  const { text, fill } = useTheme().tones[kinds[kind].tone];
  const isLargeText = useIsLargeText();
  return (
    <Stack
      role={kind === 'problem' ? 'alert' : undefined}
      style={{ backgroundColor: fill, borderRadius: radius.card, padding: space.l }}
    >
      <Row gap="m" align="flex-start">
        {!isLargeText && <Icon name={icon} tint={text} />}
        <Stack gap="xs" grow>
          {title ? (
            <Text variant="strong" style={{ color: text }}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption">{message}</Text>
          {source ? (
            <Text variant="footnote" color="muted">
              Source: {source}
            </Text>
          ) : null}
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}
