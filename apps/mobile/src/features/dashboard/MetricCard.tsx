import { figureText } from '@health/domain/format/quantityFormats';
import { titleOf } from '@health/domain/metrics/catalogue';
import { isMetricAdvisable, judge } from '@health/domain/metrics/judge';
import isDeepEqual from 'fast-deep-equal/es6';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { DashboardCard } from '../../data/metrics/dashboardCards';
import { Badge } from '../../ui/Badge';
import { Card } from '../../ui/Card';
import { Sparkline } from '../../ui/charts/Sparkline';
import { Figure } from '../../ui/Figure';
import { Icon } from '../../ui/Icon';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { CardGoal } from '../goals/CardGoal';
import { AdviceNotice } from '../metrics/AdviceNotice';
import { appearanceOf } from '../metrics/appearance';
import { CuffFlags, formatCuffFlags } from '../metrics/CuffFlags';
import { describeSitting, spoken } from '../metrics/wording';
import { type OnboardedUser, useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';

function ageOf({ metric, values, day, sitting }: DashboardCard, { formats, today }: OnboardedUser): string {
  if (!day) return 'Nothing recorded yet';
  if (values[metric] === undefined) return 'Nothing yet today';
  return sitting ? describeSitting(sitting, formats, today) : formats.relativeDay(day, today);
}

interface Props {
  card: DashboardCard;
  isTrendVisible: boolean;
}

/** Compared by value, so that a new reading renders only its own card. */
export const MetricCard = memo(function MetricCard({ card, isTrendVisible }: Props): ReactNode {
  const navigation = useAppNavigation();
  const user = useUser();
  const { metric, values, sitting, trend } = card;
  const { icon, color } = appearanceOf[metric];
  const parts = user.formats.figure(metric, values);
  const verdict = judge(metric, values, user.person);
  const age = ageOf(card, user);
  return (
    <>
      <Card>
        <Touchable
          style={styles.toCardEdges}
          label={spoken(titleOf(metric), figureText(parts), verdict?.label, age)}
          onPress={() => navigation.navigate('MetricDetail', { metric })}
        >
          <Row wrap justify="space-between">
            <Row style={{ flexShrink: 1 }}>
              <Icon name={icon} color={color} />
              <Text variant="strong" color={color}>
                {titleOf(metric)}
              </Text>
            </Row>
            {verdict && <Badge {...verdict} />}
          </Row>
          <Row wrap justify="space-between">
            <Stack gap="none" style={{ flexShrink: 1 }}>
              {parts.length > 0 && <Figure parts={parts} />}
              <Text variant="caption" color="muted">
                {age}
              </Text>
            </Stack>
            {trend.length > 1 && isMetricAdvisable(metric, user.person) && (
              <Sparkline values={isTrendVisible ? trend : []} color={color} />
            )}
          </Row>
        </Touchable>
        {/* Outside the button, whose label would hide them from screen readers. */}
        <CuffFlags text={formatCuffFlags(sitting)} />
        <CardGoal metric={metric} />
      </Card>
      {sitting && <AdviceNotice sitting={sitting} />}
    </>
  );
}, isDeepEqual);

const styles = StyleSheet.create({ toCardEdges: { margin: -space.l, padding: space.l, gap: space.m } });
