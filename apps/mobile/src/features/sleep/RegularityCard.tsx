import type { SleepRegularity } from '@health/domain/sleep/regularity';
import { MINUTE_MS } from '@health/domain/time/durations';
import { hoursAndMinutes } from '@health/domain/units/displayUnits';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useUser } from '../shell/contexts';
import { IntervalTrack } from './IntervalTrack';

const WEEKDAY_LABEL_WIDTH = 34;

export function RegularityCard({ regularity }: { regularity: SleepRegularity }): ReactNode {
  const { formats } = useUser();
  const labelWidth = WEEKDAY_LABEL_WIDTH * useWindowDimensions().fontScale;
  const { schedules, bedtime, wakeTime } = regularity;
  const earliestMin = Math.min(...schedules.map(({ bedtimeMin }) => bedtimeMin));
  const latestMin = Math.max(...schedules.map(({ wakeTimeMin }) => wakeTimeMin));
  const formatTime = (timeMin: number): string => formats.wallTime(timeMin * MINUTE_MS, 'time');
  const formatDuration = (durationMin: number): string => formats.quantity(durationMin, hoursAndMinutes);
  return (
    <Card>
      <Row wrap align="stretch">
        <Stat label="Usual bedtime" parts={[{ number: formatTime(bedtime.meanMin), unit: '' }]} />
        <Stat label="Usually up at" parts={[{ number: formatTime(wakeTime.meanMin), unit: '' }]} />
      </Row>
      <Stack gap="xs">
        {schedules.map(({ date, bedtimeMin, wakeTimeMin }) => (
          <Row
            key={date}
            accessible
            role="img"
            aria-label={`${formats.day(date, 'longDay')}, in bed from ${formatTime(bedtimeMin)} to ${formatTime(wakeTimeMin)}`}
          >
            <Text variant="footnote" color="muted" style={{ minWidth: labelWidth }}>
              {formats.day(date, 'weekday')}
            </Text>
            <Stack grow>
              <IntervalTrack
                domain={[earliestMin, latestMin]}
                intervals={[[bedtimeMin, wakeTimeMin]]}
                color="sleep"
                height={10}
              />
            </Stack>
          </Row>
        ))}
        <Row aria-hidden justify="space-between" style={{ paddingLeft: labelWidth + space.s }}>
          <Text variant="footnote" color="muted">
            {formatTime(earliestMin)}
          </Text>
          <Text variant="footnote" color="muted">
            {formatTime(latestMin)}
          </Text>
        </Row>
      </Stack>
      <Text variant="caption" color="muted">
        Over these {schedules.length} nights, your bedtime varied by about{' '}
        {formatDuration(bedtime.deviationMin)} either way, and the time you got up by about{' '}
        {formatDuration(wakeTime.deviationMin)}.
      </Text>
    </Card>
  );
}
