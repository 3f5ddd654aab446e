import { mealLabels, meals } from '@health/domain/food/meals';
import { dailyKcalOf, loggedDayCount } from '@health/domain/food/nutrientTotals';
import { foodMetrics } from '@health/domain/food/rollUpFood';
import { slicesOf } from '@health/domain/lists';
import { metrics } from '@health/domain/metrics/catalogue';
import { dietActivityEnabled } from '@health/domain/profile/eligibility';
import { addDays, daysIn, type LocalDay } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { listFoodEntriesOn } from '../../data/food/entryQueries';
import { Card } from '../../ui/Card';
import { Row, Stack } from '../../ui/layout';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { appearanceOf } from '../metrics/appearance';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { NutrientTotals } from './NutrientTotals';

function Breakdown({ days, byMeal }: { days: LocalDay[]; byMeal: boolean }): ReactNode {
  const { formats } = useUser();
  const entries = useLive(listFoodEntriesOn, days).value ?? [];
  const columnCount = useIsLargeText() ? 1 : 2;
  const dayCount = loggedDayCount(entries);
  if (dayCount === 0) return null;
  const averaged = days.length > 1;
  return (
    <>
      {byMeal && (
        <Section title={averaged ? 'Daily average by meal' : 'By meal'}>
          <Card>
            {slicesOf(meals, columnCount).map((rowMeals) => (
              <Row key={rowMeals[0]} align="stretch">
                {rowMeals.map((meal) => (
                  <Stack key={meal} grow>
                    <Stat
                      label={mealLabels[meal]}
                      parts={formats.figure('intakeKcal', { intakeKcal: dailyKcalOf(meal, entries) })}
                    />
                  </Stack>
                ))}
              </Row>
            ))}
            {averaged && (
              <Text variant="caption" color="muted">
                From {dayCount === 1 ? 'the one day' : `the ${dayCount} days`} with food logged, leaving out
                today.
              </Text>
            )}
          </Card>
        </Section>
      )}
      <NutrientTotals title={averaged ? 'Daily average nutrients' : 'Nutrients'} entries={entries} />
    </>
  );
}

export function FoodSections({ metric, window: { period, range } }: MetricSectionProps): ReactNode {
  const { person, today } = useUser();
  const navigation = useAppNavigation();
  if (!foodMetrics.includes(metric)) return null;

  const other = metric === 'intakeKcal' ? 'sodiumMg' : 'intakeKcal';
  const lastDay = addDays(range.until, -1);
  const openDiary = (): void =>
    navigation.popTo('Tabs', { screen: 'Food', params: { day: lastDay < today ? lastDay : undefined } });
  // Longer periods would read every entry, and so grow slower with history.
  const hasBreakdown = period !== 'year' && period !== 'all';

  return (
    <>
      <ListGroup>
        <ListRow title="Food diary" icon="notebook-outline" iconColor="food" onPress={openDiary} />
        {dietActivityEnabled(person) && (
          <ListRow
            title={`${metrics[other].label} over time`}
            icon={appearanceOf[other].icon}
            iconColor="food"
            onPress={() => navigation.push('MetricDetail', { metric: other })}
          />
        )}
      </ListGroup>
      {hasBreakdown && (
        // Today is unfinished, and would pull an average down.
        <Breakdown
          days={daysIn(range).filter((day) => period === 'day' || day < today)}
          byMeal={metric === 'intakeKcal'}
        />
      )}
    </>
  );
}
