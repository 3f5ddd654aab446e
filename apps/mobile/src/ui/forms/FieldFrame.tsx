import type { ReactNode } from 'react';
import { Stack } from '../layout';
import { Text } from '../Text';
import { space } from '../theme';

interface Props {
  label?: string;
  hint?: string;
  error?: string;
  children: ReactNode;
}

export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  return (
    <Stack gap="xs" style={{ marginBottom: space.xs }}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="label" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}
