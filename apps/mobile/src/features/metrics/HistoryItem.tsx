import type { MetricId } from '@health/domain/metrics/catalogue';
import type { Rollup } from '@health/domain/metrics/rollup';
import type { Sitting } from '@health/domain/readings/sitting';
import type { LocalDay } from '@health/domain/time/localDay';
import isDeepEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import { NightRow } from '../sleep/NightRow';
import { DayRow, SittingRow } from './HistoryRows';

interface Props {
  metric: MetricId;
  item: Sitting | Rollup;
  onSelectDay?: (day: LocalDay) => void;
}

/** Compared by value, because every query result has new objects for the unchanged rows too. */
export const HistoryItem = memo(function HistoryItem({ metric, item, onSelectDay }: Props): ReactNode {
  if ('readings' in item) return <SittingRow metric={metric} sitting={item} />;
  const RollupRow = metric === 'asleepMin' ? NightRow : DayRow;
  return <RollupRow rollup={item} onPress={onSelectDay && (() => onSelectDay(item.start))} />;
}, isDeepEqual);
