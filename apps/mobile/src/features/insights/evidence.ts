import type { FigurePart } from '@health/domain/format/quantityFormats';
import type { ChartModel } from '../../ui/charts/chartModel';
import type { ColorName } from '../../ui/theme';

/** What the evidence screen shows, whatever the kind of finding. */
export interface Evidence {
  chart: ChartModel;
  yLabel: string;
  xLabel?: string;
  legend: { label: string; color: ColorName; line?: true }[];
  stats: { label: string; parts: FigurePart[] }[];
  /** How it was worked out, and what it cannot tell. */
  notes: string[];
}
