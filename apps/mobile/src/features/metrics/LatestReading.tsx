import { bmiOf } from '@health/domain/metrics/bmi';
import { type MetricId, metrics, partnerOf } from '@health/domain/metrics/catalogue';
import { judge, type MetricValues } from '@health/domain/metrics/judge';
import { type ReadingKind, readingMetrics } from '@health/domain/readings/readingKind';
import type { ReactNode } from 'react';
import { listLatestSittings } from '../../data/metrics/metricHistory';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row, Stack } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { AdviceNotice } from './AdviceNotice';
import { CuffFlags, formatCuffFlags } from './CuffFlags';
import { describeSitting } from './wording';

export function LatestReading({ metric, kind }: { metric: MetricId; kind: ReadingKind }): ReactNode {
  const navigation = useAppNavigation();
  const { profile, person, today, formats } = useUser();
  const { loaded, value: [sitting] = [] } = useLive(listLatestSittings, metric, 1);
  if (!loaded || (!sitting && metric !== 'weight')) return null;

  const measured = sitting?.values ?? { weight: profile.weightKg };
  const values: MetricValues = {
    ...measured,
    bmi: measured.weight && bmiOf(measured.weight, person.heightCm),
  };
  const verdict = judge(metric, values, person);
  const companions =
    metric === kind
      ? readingMetrics[kind].filter(
          (other) => other !== kind && other !== partnerOf(kind) && values[other] !== undefined,
        )
      : [];
  return (
    <>
      <Card>
        <Stack gap="none">
          <Text variant="caption" color="muted">
            {sitting ? describeSitting(sitting, formats, today) : 'From your profile'}
          </Text>
          <Row wrap justify="space-between">
            <Figure size="hero" parts={formats.figure(metric, values)} />
            {verdict && <Badge {...verdict} />}
          </Row>
          <CuffFlags text={formatCuffFlags(sitting)} />
        </Stack>
        {companions.length > 0 && (
          <Row wrap align="stretch">
            {companions.map((other) => (
              <Stat
                key={other}
                label={metrics[other].label}
                parts={formats.figure(other, values)}
                verdict={judge(other, values, person)}
                // The weight chart already has the bands of BMI.
                onPress={
                  other === 'bmi' ? undefined : () => navigation.push('MetricDetail', { metric: other })
                }
              />
            ))}
          </Row>
        )}
      </Card>
      {sitting && <AdviceNotice sitting={sitting} />}
    </>
  );
}
