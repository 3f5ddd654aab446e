import type { ComponentProps, ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/screen/Screen';
import { Text } from '../../../ui/Text';

type Props = ComponentProps<typeof EmptyState> & { passkey?: string; footer?: ReactNode };

export function PairingPage({ passkey, footer, children, ...content }: Props): ReactNode {
  return (
    <Screen footer={footer}>
      <Stack aria-live="polite" style={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState {...content} />
        {passkey !== undefined && (
          <Card>
            <Text variant="caption" color="muted" center>
              Passkey
            </Text>
            <Text variant="hero" center selectable style={{ letterSpacing: 4 }}>
              {passkey}
            </Text>
          </Card>
        )}
        {children}
      </Stack>
    </Screen>
  );
}
