import type { ActivityKind } from '@health/domain/activities/activitySession';
import { drawRoute, roundLengthWithin } from '@health/domain/activities/route/routeDrawing';
import type { Track } from '@health/domain/activities/route/track';
import { figureText } from '@health/domain/format/quantityFormats';
import { dietActivityEnabled } from '@health/domain/profile/eligibility';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { useIsNearStackTop } from '../../ui/charts/useIsNearStackTop';
import { Icon, type IconName } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, useTheme } from '../../ui/theme';
import { useUser } from '../shell/contexts';
import { ROUTE_MARGIN, RouteCanvas } from './RouteCanvas';
import { paceParts } from './wording';

const HEIGHT = 260;
const LONGEST_SCALE_BAR = 90;

function Key({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row gap="xs">
      <Icon name={icon} size={16} />
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </Row>
  );
}

function ScaleBar({ pointsPerMetre }: { pointsPerMetre: number }): ReactNode {
  const { formats } = useUser();
  const { colors } = useTheme();
  const unit = formats.units.distance;
  const length = roundLengthWithin(unit.fromStored(LONGEST_SCALE_BAR / pointsPerMetre));
  return (
    <Row>
      <View
        style={[styles.scale, { width: unit.toStored(length) * pointsPerMetre, borderColor: colors.muted }]}
      />
      <Text variant="caption" color="muted">
        {formats.editableNumber(length)} {unit.symbol}
      </Text>
    </Row>
  );
}

export function RouteCard({ kind, track }: { kind: ActivityKind; track: Track }): ReactNode {
  const { person, formats } = useUser();
  const { colors } = useTheme();
  const isNearStackTop = useIsNearStackTop();
  const [width, setWidth] = useState(HEIGHT);
  const drawing = useMemo(
    () => drawRoute(track, width - 2 * ROUTE_MARGIN, HEIGHT - 2 * ROUTE_MARGIN),
    [track, width],
  );
  const byPace = dietActivityEnabled(person);
  // Cool to warm.
  const bandColors = byPace
    ? [colors.body, colors.sleep, colors.heartSecond, colors.heart, colors.temperature]
    : [];
  const paceText = (metresPerS: number): string => figureText(paceParts(kind, metresPerS, formats));

  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={`Your route of ${formats.quantity(track.distanceM, formats.units.distance)}, to scale with north at the top`}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        style={[styles.map, { backgroundColor: colors.ground }]}
      >
        {isNearStackTop && <RouteCanvas lines={drawing.lines} bandColors={bandColors} />}
      </View>
      <Row wrap justify="space-between">
        <Row wrap gap="m">
          <Key icon="circle-outline" label="Start" />
          <Key icon="circle" label="Finish" />
        </Row>
        <ScaleBar pointsPerMetre={drawing.pointsPerMetre} />
      </Row>
      {byPace && (
        <Stack gap="xs">
          <Row gap="none" style={styles.ramp}>
            {bandColors.map((backgroundColor) => (
              <View key={backgroundColor} style={[styles.band, { backgroundColor }]} />
            ))}
          </Row>
          <Row justify="space-between" align="flex-start">
            <Text variant="caption">Slower, {paceText(drawing.slowMps)}</Text>
            <Text variant="caption" style={styles.right}>
              Faster, {paceText(drawing.fastMps)}
            </Text>
          </Row>
        </Stack>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: HEIGHT, borderRadius: radius.control, pointerEvents: 'none' },
  scale: { height: 7, borderWidth: 1.5, borderTopWidth: 0 },
  ramp: { borderRadius: radius.round, overflow: 'hidden' },
  band: { flex: 1, height: 8 },
  right: { textAlign: 'right' },
});
