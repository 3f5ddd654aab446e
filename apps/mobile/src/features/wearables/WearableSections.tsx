import type { ReactNode } from 'react';
import type { MetricSectionProps } from '../metrics/sectionProps';

export function WearableSections(_props: MetricSectionProps): ReactNode {
  return null;
}
