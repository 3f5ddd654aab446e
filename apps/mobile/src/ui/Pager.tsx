import type { ReactNode } from 'react';
import { IconButton } from './Button';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  title: string;
  hasEarlier?: boolean;
  hasLater?: boolean;
  onStep: (direction: -1 | 1) => void;
}

/** Steps through days or periods. */
export function Pager({ title, hasEarlier = true, hasLater = true, onStep }: Props): ReactNode {
  return (
    <Row gap="none">
      <IconButton label="Earlier" icon="chevron-left" disabled={!hasEarlier} onPress={() => onStep(-1)} />
      <Text variant="strong" aria-live="polite" center grow>
        {title}
      </Text>
      <IconButton label="Later" icon="chevron-right" disabled={!hasLater} onPress={() => onStep(1)} />
    </Row>
  );
}
