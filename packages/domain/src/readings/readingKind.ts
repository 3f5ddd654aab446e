import type { MetricId } from '../metrics/catalogue';

/** The metrics that are measured together. A kind goes by its leading metric. */
export const readingMetrics = {
  systolic: ['systolic', 'diastolic', 'pulse'],
  weight: [
    'weight',
    'bmi',
    'bodyFatPct',
    'musclePct',
    'skeletalMusclePct',
    'totalMusclePct',
    'waterPct',
    'boneKg',
  ],
  tempC: ['tempC'],
} as const satisfies Partial<Record<MetricId, readonly MetricId[]>>;

export type ReadingKind = keyof typeof readingMetrics;

export const readingKinds = Object.keys(readingMetrics) as ReadingKind[];

const kindByMetric = new Map<MetricId, ReadingKind>(
  readingKinds.flatMap((kind) => readingMetrics[kind].map((metric) => [metric, kind] as const)),
);

export const allReadingMetrics: readonly MetricId[] = [...kindByMetric.keys()];

export const readingKindOf = (metric: MetricId): ReadingKind | undefined => kindByMetric.get(metric);
