import type { ReactNode } from 'react';
import type { MetricSectionProps } from '../metrics/sectionProps';

export function FoodSections(_props: MetricSectionProps): ReactNode {
  return null;
}
