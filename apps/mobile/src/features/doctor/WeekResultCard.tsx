import { partsOfDay } from '@health/domain/doctor/partOfDay';
import { homeThresholdsFor, reaches } from '@health/domain/doctor/pressureAverage';
import type { WeekResult } from '@health/domain/doctor/weekProgress';
import { counted, partLabels, pressureText } from '@health/domain/doctor/wording';
import type { ReactNode } from 'react';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Row, Stack } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';

export function WeekResultCard({ result, over }: { result: WeekResult; over: boolean }): ReactNode {
  const { person, formats } = useUser();
  const { values, count } = result.overall;
  const thresholds = homeThresholdsFor(person);
  return (
    <Card>
      <Stack gap="none">
        <Text variant="strong" role="heading" aria-level={2}>
          {over ? 'Your home average' : 'Your average so far'}
        </Text>
        <Figure size="hero" parts={formats.figure('systolic', values)} />
        <Text variant="caption" color="muted">
          From {counted(count, 'reading', formats)}. Day 1 is left out, as guidelines advise.
        </Text>
      </Stack>
      <Row wrap align="stretch">
        {partsOfDay.map((part) => (
          <Stat
            key={part}
            label={`${partLabels[part]} (${result[part]?.count ?? 0})`}
            parts={
              result[part] ? formats.figure('systolic', result[part].values) : [{ number: '–', unit: '' }]
            }
          />
        ))}
      </Row>
      {thresholds.map((threshold) => {
        const reached = reaches(values, threshold);
        return (
          <Stack key={threshold.usedIn} gap="xs" align="flex-start">
            <Badge
              tone={reached ? 'high' : 'normal'}
              label={`${reached ? 'At or above' : 'Below'} ${pressureText(threshold, formats)}`}
            />
            <Text variant="footnote" color="muted">
              The home threshold used in {threshold.usedIn} ({threshold.source})
            </Text>
          </Stack>
        );
      })}
      <Text variant="caption">
        {thresholds.length > 0
          ? 'Either number is enough to reach a threshold. '
          : 'The usual home thresholds are for adults who are not pregnant. '}
        This is not a diagnosis. Show it to your doctor, and do not change any treatment on your own.
      </Text>
    </Card>
  );
}
