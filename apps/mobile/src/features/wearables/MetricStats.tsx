import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { judge, type MetricValues } from '@health/domain/metrics/judge';
import type { LocalDay } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';

interface Props {
  metricIds: readonly MetricId[];
  values: MetricValues;
  /** The metric of the open screen, which gets no link. */
  currentMetric: MetricId;
  /** The day on which a linked screen opens. */
  day: LocalDay;
}

/** A tile for each metric that has a value, linked to its detail screen. */
export function MetricStats({ metricIds, values, currentMetric, day }: Props): ReactNode {
  const navigation = useAppNavigation();
  const { person, formats } = useUser();
  return (
    <Row wrap align="stretch">
      {metricIds
        .filter((metric) => values[metric] !== undefined)
        .map((metric) => (
          <Stat
            key={metric}
            label={metrics[metric].label}
            parts={formats.figure(metric, values)}
            verdict={judge(metric, values, person)}
            onPress={
              metric === currentMetric ? undefined : () => navigation.push('MetricDetail', { metric, day })
            }
          />
        ))}
    </Row>
  );
}
