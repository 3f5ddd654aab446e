import { listZoneRanges, maxHrOf, zoneOf } from '@health/domain/heart/zones';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Sparkline } from '../../ui/charts/Sparkline';
import { Figure } from '../../ui/Figure';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, useTheme } from '../../ui/theme';
import { useUser } from '../shell/contexts';

interface Props {
  bpm: number;
  deviceName: string;
  trace: readonly number[];
}

export function LiveRateCard({ bpm, deviceName, trace }: Props): ReactNode {
  const { colors } = useTheme();
  const { person, formats } = useUser();
  const maxHr = maxHrOf(person);
  const currentZone = zoneOf(bpm, maxHr);
  // Rounded down, so that the percentage never reaches the next zone before the rate does.
  const maxHrPct = Math.floor((100 * bpm) / maxHr);
  return (
    <Card>
      <Stack align="center" gap="none">
        <Text variant="caption" color="muted" center>
          {deviceName}
        </Text>
        <Figure size="hero" parts={formats.figure('hr', { hr: bpm })} />
        <Text role="status" aria-live="polite" variant="heading" color="heart">
          {currentZone > 0 ? `Zone ${currentZone}` : 'Below zone 1'}
        </Text>
        <Text variant="caption" color="muted" center>
          {formats.number(maxHrPct)}% of your maximum of {formats.metric('hr', maxHr)}
        </Text>
      </Stack>
      <Row aria-hidden gap="xs">
        {listZoneRanges(maxHr).map(({ zone }) => (
          <View
            key={zone}
            style={[styles.segment, { backgroundColor: zone <= currentZone ? colors.heart : colors.sunken }]}
          />
        ))}
      </Row>
      <Sparkline values={trace} color="heart" width="100%" height={96} />
      <Text variant="footnote" color="muted" center>
        Last two minutes: lowest {formats.number(Math.min(bpm, ...trace))}, highest{' '}
        {formats.metric('hr', Math.max(bpm, ...trace))}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ segment: { flex: 1, height: 8, borderRadius: radius.round } });
