import { lengthMs, type Span, spansOutside } from '@health/domain/activities/span';
import type { Sleep } from '@health/domain/sleep/sleepOfDay';
import { asleepSpansOf } from '@health/domain/sleep/timeline';
import { MINUTE_MS } from '@health/domain/time/durations';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { type ColorName, useTheme } from '../../ui/theme';
import { useUser } from '../shell/contexts';
import { type Interval, IntervalTrack } from './IntervalTrack';

const toInterval = ({ startAt, endAt }: Span): Interval => [startAt, endAt];

function LegendItem({ label, color }: { label: string; color: ColorName }): ReactNode {
  const backgroundColor = useTheme().colors[color];
  return (
    <Row gap="xs">
      <View style={{ width: 12, height: 12, borderRadius: 3, backgroundColor }} />
      <Text variant="footnote" color="muted">
        {label}
      </Text>
    </Row>
  );
}

/** Renders nothing for imported sleep that has no timeline. */
export function SleepTimeline({ sleep }: { sleep: Sleep }): ReactNode {
  const { formats } = useUser();
  const { bedtime, waking, asleepMin } = sleep;
  const asleepSpans = sleep.parts.flatMap(asleepSpansOf);
  if (!bedtime || !waking || asleepSpans.length === 0) return null;

  const wholeSpan = { startAt: bedtime.at, endAt: waking.at };
  const domain = toInterval(wholeSpan);
  const awakeMin = lengthMs(wholeSpan) / MINUTE_MS - asleepMin;
  const summary =
    `Sleep timeline from ${formats.time(bedtime)} to ${formats.time(waking)}, ` +
    `asleep for ${formats.metric('asleepMin', asleepMin)}, awake for ${formats.metric('asleepMin', awakeMin)}`;
  return (
    <Stack accessible role="img" aria-label={summary} gap="xs">
      <Row wrap gap="m">
        <LegendItem label="Awake" color="temperature" />
        <LegendItem label="Asleep" color="sleep" />
      </Row>
      <View>
        <IntervalTrack
          domain={domain}
          intervals={spansOutside(wholeSpan, asleepSpans).map(toInterval)}
          color="temperature"
          height={22}
        />
        <IntervalTrack domain={domain} intervals={asleepSpans.map(toInterval)} color="sleep" height={36} />
      </View>
      <Row justify="space-between">
        <Text variant="footnote" color="muted">
          {formats.time(bedtime)}
        </Text>
        <Text variant="footnote" color="muted">
          {formats.time(waking)}
        </Text>
      </Row>
    </Stack>
  );
}
