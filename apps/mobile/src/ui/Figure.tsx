import type { FigurePart } from '@health/domain/format/quantityFormats';
import { Fragment, type ReactNode } from 'react';
import { Text } from './Text';

/** A large number with its unit set smaller beside it. */
export function Figure({
  parts,
  size = 'figure',
}: {
  parts: readonly FigurePart[];
  size?: 'hero' | 'figure' | 'heading';
}): ReactNode {
  return (
    <Text variant={size}>
      {parts.map(({ number, unit }, i) => (
        <Fragment key={unit}>
          {number}
          <Text variant={size === 'heading' ? 'caption' : 'body'} color="muted" style={{ letterSpacing: 0 }}>
            {` ${unit}${i < parts.length - 1 ? ' ' : ''}`}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
