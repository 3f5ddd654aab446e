import { adviceFor } from '@health/domain/metrics/advice';
import { dayTaken } from '@health/domain/readings/measurement';
import type { Sitting } from '@health/domain/readings/sitting';
import { daysBetween } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { useUser } from '../shell/contexts';

/** Advice follows the last reading of a sitting, since it says to measure again, and lapses once that is old. */
export function AdviceNotice({ sitting }: { sitting: Sitting }): ReactNode {
  const { person, today } = useUser();
  const advice = adviceFor(sitting.readings.at(-1)?.values ?? {}, person);
  if (!advice || daysBetween(dayTaken(sitting), today) > 1) return null;
  return (
    <Notice
      kind={advice.urgent ? 'problem' : 'info'}
      title={advice.title}
      message={advice.text}
      source={advice.source}
    />
  );
}
