import { READINGS_PER_SLOT, readingsIn, type WeekProgress } from '@health/domain/doctor/weekProgress';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/ProgressBar';
import { Text } from '../../ui/Text';
import type { WeekStatus } from './useWeekStatus';

export function WeekHeadline({
  progress,
  status,
}: {
  progress: WeekProgress;
  status: WeekStatus;
}): ReactNode {
  const [taken, planned] = [readingsIn(progress.slots).length, READINGS_PER_SLOT * progress.slots.length];
  return (
    <>
      <Row wrap justify="space-between">
        <Text variant="heading">{status.title}</Text>
        <Text variant="caption" color="muted">
          {taken} of {planned} readings
        </Text>
      </Row>
      <ProgressBar label="Readings taken" fraction={taken / planned} color="heart" />
      {status.next ? <Text>{status.next}</Text> : null}
    </>
  );
}
