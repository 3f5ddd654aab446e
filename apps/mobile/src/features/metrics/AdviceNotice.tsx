import { getAdvice } from '@health/domain/metrics/advice';
import { dayTaken } from '@health/domain/readings/measurement';
import type { Sitting } from '@health/domain/readings/sitting';
import { daysBetween } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { Notice } from '../../ui/Notice';
import { useUser } from '../shell/contexts';

/** Advice expires at the end of the day after `sitting`. */
export function AdviceNotice({ sitting }: { sitting: Sitting }): ReactNode {
  const { person, today } = useUser();
  const advice = getAdvice(
    sitting.readings.map(({ values }) => values),
    person,
  );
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
