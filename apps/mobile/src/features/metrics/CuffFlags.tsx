import { cuffFlagLabels } from '@health/domain/readings/measurement';
import type { Sitting } from '@health/domain/readings/sitting';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';

/** The labels of the flags on any reading of `sitting`, or an empty string. */
export function formatCuffFlags(sitting: Sitting | undefined): string {
  const flags = new Set(sitting?.readings.flatMap((reading) => reading.flags ?? []));
  return [...flags].map((flag) => cuffFlagLabels[flag]).join(', ');
}

export function CuffFlags({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <Row gap="xs">
      <Icon name="alert-outline" size={18} color="temperature" />
      <Text variant="label" color="temperature">
        {text}
      </Text>
    </Row>
  );
}
