import { sleepAdviceEnabled } from '@health/domain/profile/eligibility';
import type { ReactNode } from 'react';
import { getSleepOverview } from '../../data/sleep/sleepQueries';
import { Section } from '../../ui/Section';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { Footnote } from '../wearables/Footnote';
import { RegularityCard } from './RegularityCard';
import { SleepCard } from './SleepCard';

export function SleepSections({ metric, window }: MetricSectionProps): ReactNode {
  const { person, today, formats } = useUser();
  const overview = useLive(getSleepOverview, window.range).value;
  if (!overview) return null;
  const { date, night, naps, regularity } = overview;
  // In the day period, the chart above already names the date.
  const title = window.period === 'day' ? 'Timeline' : `Latest: ${formats.relativeDay(date, today)}`;
  return (
    <>
      <Section title={title}>
        {night && <SleepCard kind="Night" sleep={night} currentMetric={metric} />}
        {naps.map((nap) => (
          <SleepCard key={nap.recordIds.join()} kind="Nap" sleep={nap} currentMetric={metric} />
        ))}
      </Section>
      {regularity && (
        <Section title="Bedtime regularity">
          <RegularityCard regularity={regularity} />
        </Section>
      )}
      <Footnote>
        {sleepAdviceEnabled(person)
          ? 'Sleep is estimated from wrist movement, so lying still can count as sleep. It is not for people with a sleep disorder.'
          : 'Your profile says that you have a sleep disorder, so badges and advice are off. These estimates may be wrong for you.'}
      </Footnote>
    </>
  );
}
