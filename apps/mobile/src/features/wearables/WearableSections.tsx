import type { MetricId } from '@health/domain/metrics/catalogue';
import { isSleepMetric } from '@health/domain/sleep/rollUpSleep';
import type { ReactNode } from 'react';
import { HeartRateSections } from '../heart/HeartRateSections';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { SleepSections } from '../sleep/SleepSections';
import { DeleteDayButton } from './DeleteDayButton';
import { Footnote } from './Footnote';
import { RelatedMetricsCard } from './RelatedMetricsCard';

const contentByMetric: Partial<Record<MetricId, { relatedMetrics: MetricId[]; explanation?: string }>> = {
  steps: { relatedMetrics: ['activeMin', 'activeKcal'] },
  activeMin: {
    relatedMetrics: ['steps', 'activeKcal'],
    explanation: 'Minutes spent in an activity, walking briskly, or moving with a raised heart rate.',
  },
  activeKcal: {
    relatedMetrics: ['totalKcal', 'activeMin'],
    explanation: 'An estimate of what you burn by moving, on top of what your body burns at rest.',
  },
  totalKcal: {
    relatedMetrics: ['activeKcal', 'intakeKcal'],
    explanation:
      'An estimate of what your body burns at rest, counted up through the day, plus your active calories.',
  },
  hr: { relatedMetrics: ['restingHr', 'hrRecovery'] },
  restingHr: {
    relatedMetrics: ['hr', 'hrRecovery'],
    explanation:
      'Your lowest five minutes at rest each day. They often fall during sleep, when 40 to 60 bpm is common.',
  },
  hrRecovery: {
    relatedMetrics: ['hr', 'restingHr'],
    explanation:
      'How far your heart rate fell in the minute after an activity. It depends on how hard you worked, so compare similar activities.',
  },
};

export function WearableSections({ metric, window }: MetricSectionProps): ReactNode {
  if (isSleepMetric(metric)) return <SleepSections metric={metric} window={window} />;
  const content = contentByMetric[metric];
  if (!content) return null;
  return (
    <>
      {content.explanation ? <Footnote>{content.explanation}</Footnote> : null}
      <RelatedMetricsCard metric={metric} window={window} relatedMetrics={content.relatedMetrics} />
      {metric === 'hr' && <HeartRateSections />}
      {window.period === 'day' && (metric === 'steps' || metric === 'hr') && (
        <DeleteDayButton metric={metric} day={window.range.from} />
      )}
    </>
  );
}
