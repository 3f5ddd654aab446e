import type { RouteDrawing } from '@health/domain/activities/route/routeDrawing';
import { Canvas, Circle, Group, Points } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../ui/theme';

/** Room for the line's width and its end marks. */
export const ROUTE_MARGIN = 16;

export function RouteCanvas({
  lines,
  bandColors,
}: Pick<RouteDrawing, 'lines'> & { bandColors: string[] }): ReactNode {
  const { colors } = useTheme();
  const [start, finish] = [lines[0]?.points[0], lines.at(-1)?.points.at(-1)];
  return (
    <Canvas style={StyleSheet.absoluteFill}>
      <Group transform={[{ translateX: ROUTE_MARGIN }, { translateY: ROUTE_MARGIN }]}>
        {lines.map(({ band, points }, i) => (
          <Points
            key={i}
            mode="polygon"
            points={points}
            color={bandColors[band] ?? colors.activity}
            strokeWidth={5}
            strokeCap="round"
          />
        ))}
        <Circle c={finish} r={7} color={colors.text} />
        <Circle c={start} r={7} color={colors.text} />
        <Circle c={start} r={4.5} color={colors.surface} />
      </Group>
    </Canvas>
  );
}
