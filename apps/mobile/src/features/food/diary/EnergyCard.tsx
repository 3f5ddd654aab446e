import { totalOf } from '@health/domain/food/nutrition';
import type { Formats } from '@health/domain/format/formats';
import { roundTo } from '@health/domain/metrics/rounding';
import { dietActivityEnabled } from '@health/domain/profile/eligibility';
import type { ReactNode } from 'react';
import type { DiaryDay } from '../../../data/food/diaryQueries';
import type { CalorieTarget } from '../../../data/goals/calorieTarget';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Figure } from '../../../ui/Figure';
import { Row, Stack } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { useUser } from '../../shell/contexts';
import { useAppNavigation } from '../../shell/navigation';
import { energyText, macronutrients } from '../wording';

function standingText(eatenKcal: number, { kcal, direction }: CalorieTarget, formats: Formats): string {
  const spareKcal = roundTo(kcal, 0) - roundTo(eatenKcal, 0);
  const [gap, goal] = [formats.difference('intakeKcal', spareKcal), formats.metric('intakeKcal', kcal)];
  if (direction === 'atLeast') return spareKcal > 0 ? `${gap} to go to ${goal}` : `You have reached ${goal}`;
  return spareKcal >= 0 ? `${gap} left of ${goal}` : `${gap} over your ${goal}`;
}

export function EnergyCard({ diary }: { diary: DiaryDay }): ReactNode {
  const { person, today, formats } = useUser();
  const navigation = useAppNavigation();
  const { entries } = diary;
  const advised = dietActivityEnabled(person);
  const target = advised ? diary.target : undefined;
  // A new or edited target applies from today, so it would not change an earlier day.
  const canEditGoal = advised && diary.day >= today;
  const eatenKcal = totalOf(entries, 'kcal').amount;

  return (
    <Card>
      <Row wrap justify="space-between">
        <Stack gap="none" accessible role="group" aria-label={`Day total, ${energyText(entries, formats)}`}>
          <Text variant="label" color="food">
            Calories eaten
          </Text>
          <Figure parts={formats.figure('intakeKcal', { intakeKcal: eatenKcal })} />
        </Stack>
        {canEditGoal && (
          <Button
            label={target ? 'Edit goal' : 'Set a goal'}
            variant="secondary"
            onPress={() => navigation.navigate('GoalForm', { metric: 'intakeKcal', goalId: target?.goalId })}
          />
        )}
      </Row>
      {target && (
        <Stack gap="s">
          <ProgressBar label="Calories against your goal" fraction={eatenKcal / target.kcal} color="food" />
          <Text variant="caption" color="muted">
            {standingText(eatenKcal, target, formats)}
          </Text>
        </Stack>
      )}
      {entries.length === 0 && (
        <Text variant="caption" color="muted">
          Nothing is logged for this day. Add a food, or just its calories.
        </Text>
      )}
      {entries.some((entry) => macronutrients.some(({ id }) => entry[id] !== undefined)) && (
        <Row wrap>
          {macronutrients.map(({ id, label }) => {
            const { amount, unknownCount } = totalOf(entries, id);
            const number = `${formats.number(amount)}${unknownCount > 0 ? '+' : ''}`;
            return <Stat key={id} label={label} parts={[{ number, unit: 'g' }]} />;
          })}
        </Row>
      )}
    </Card>
  );
}
