import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { ChartModel } from '../../ui/charts/chartModel';
import { yAxisOf } from '../../ui/charts/yAxisOf';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space, useTheme } from '../../ui/theme';
import { appearanceOf } from './appearance';

/** A word for each colour that the chart shows. */
export function ChartLegend({ shown, model }: { shown: readonly MetricId[]; model: ChartModel }): ReactNode {
  const { colors, tones } = useTheme();
  const [bottom, top] = yAxisOf(model).range;
  const line = (backgroundColor: string): ViewStyle => ({ width: 14, height: 3, backgroundColor });
  const keys = new Map<string, ViewStyle>();
  if (shown.length > 1)
    shown.forEach((metric) => keys.set(metrics[metric].label, line(colors[appearanceOf[metric].color])));
  if (model.curves?.some(({ points }) => points.length > 1)) keys.set('Trend', line(colors.text));
  for (const { from, until, label, tone } of model.bands ?? []) {
    if (from < top && until > bottom)
      keys.set(label, {
        width: 12,
        height: 12,
        backgroundColor: tones[tone].fill,
        borderColor: tones[tone].text,
        borderWidth: 1,
      });
  }
  return (
    <Row wrap gap="xs" style={{ columnGap: space.m }}>
      {[...keys].map(([label, swatch]) => (
        <Row key={label} gap="xs">
          <View style={[{ borderRadius: 3 }, swatch]} />
          <Text variant="footnote" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
