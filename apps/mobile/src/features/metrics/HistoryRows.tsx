import { figureText } from '@health/domain/format/quantityFormats';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { judge, type MetricValues } from '@health/domain/metrics/judge';
import { meanOf, type Rollup } from '@health/domain/metrics/rollup';
import { type Sitting, toSitting } from '@health/domain/readings/sitting';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { radius, space, useTheme } from '../../ui/theme';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { CuffFlags, formatCuffFlags } from './CuffFlags';
import { describeSitting, spoken } from './wording';

interface ValueRowProps {
  metric: MetricId;
  values: MetricValues;
  subtitle: string;
  warning?: string;
  note?: string;
  onPress?: () => void;
}

function ValueRow({ metric, values, subtitle, warning, note, onPress }: ValueRowProps): ReactNode {
  const { person, formats } = useUser();
  const title = figureText(formats.figure(metric, values));
  const verdict = judge(metric, values, person);
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={spoken(title, verdict?.label, subtitle, warning, note)}
      trailing={verdict && <Badge {...verdict} />}
      onPress={onPress}
    >
      <CuffFlags text={warning} />
      {note ? (
        <Text variant="caption" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
    </ListRow>
  );
}

export function SittingRow({ metric, sitting }: { metric: MetricId; sitting: Sitting }): ReactNode {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { today, formats } = useUser();
  const { values, readings } = sitting;
  const pulse =
    metric !== 'pulse' && values.pulse !== undefined ? ` · pulse\u00a0${formats.number(values.pulse)}` : '';
  const when = describeSitting(sitting, formats, today);

  if (readings.length > 1) {
    return (
      <>
        <ValueRow metric={metric} values={values} subtitle={when} />
        <View
          style={{
            backgroundColor: colors.ground,
            borderRadius: radius.control,
            marginHorizontal: space.s,
            marginBottom: space.s,
          }}
        >
          {readings
            .map((reading) => <SittingRow key={reading.id} metric={metric} sitting={toSitting([reading])} />)
            .reverse()}
        </View>
      </>
    );
  }
  const [reading] = readings;
  return (
    <ValueRow
      metric={metric}
      values={values}
      subtitle={when + pulse}
      warning={formatCuffFlags(sitting)}
      note={reading.note}
      onPress={() => navigation.navigate('ReadingForm', { kind: reading.kind, reading })}
    />
  );
}

export function DayRow({ rollup, onPress }: { rollup: Rollup; onPress?: () => void }): ReactNode {
  const { today, formats } = useUser();
  return (
    <ValueRow
      metric={rollup.metric}
      values={{ [rollup.metric]: meanOf(rollup) }}
      subtitle={formats.relativeDay(rollup.start, today)}
      onPress={onPress}
    />
  );
}
