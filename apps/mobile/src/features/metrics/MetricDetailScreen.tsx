import { titleOf } from '@health/domain/metrics/catalogue';
import { type ChartPeriod, periodDays } from '@health/domain/metrics/chartPeriod';
import { isMetricAdvisable } from '@health/domain/metrics/judge';
import { readingKindOf } from '@health/domain/readings/readingKind';
import { addDays } from '@health/domain/time/localDay';
import { type ReactNode, useState } from 'react';
import { listMetricHistory } from '../../data/metrics/metricHistory';
import { defaultPeriodOf, getMetricPeriod } from '../../data/metrics/metricPeriod';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Pager } from '../../ui/Pager';
import { ListScreen } from '../../ui/screen/ListScreen';
import { Section } from '../../ui/Section';
import { type Choice, Segmented } from '../../ui/Segmented';
import { Spinner } from '../../ui/Spinner';
import { DoctorSections } from '../doctor/DoctorSections';
import { FoodSections } from '../food/FoodSections';
import { GoalSections } from '../goals/GoalSections';
import { useUser } from '../shell/contexts';
import { DietActivityNotice } from '../shell/DietActivityNotice';
import { type ScreenProps, useTitle } from '../shell/navigation';
import { useLive } from '../shell/useLive';
import { WearableSections } from '../wearables/WearableSections';
import { DayRow, SittingRow } from './HistoryRows';
import { LatestReading } from './LatestReading';
import { MetricChart } from './MetricChart';
import { describeWindow } from './wording';

const periodChoices: Choice<ChartPeriod>[] = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
  { value: 'all', label: 'All' },
];

const PAGE_SIZE = 30;

export function MetricDetailScreen({ route, navigation }: ScreenProps<'MetricDetail'>): ReactNode {
  const { metric, day } = route.params;
  const { person, today, formats } = useUser();
  const [period, setPeriod] = useState(defaultPeriodOf(metric));
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const shown = useLive(getMetricPeriod, metric, { period, day }, today).value;
  const rows = useLive(listMetricHistory, metric, rowCount, shown?.range).value ?? [];
  const kind = readingKindOf(metric);
  useTitle(titleOf(metric));

  function show(nextPeriod: ChartPeriod, nextDay = day): void {
    setPeriod(nextPeriod);
    setRowCount(PAGE_SIZE);
    navigation.setParams({ day: nextDay });
  }

  const header = shown && (
    <>
      {kind && <LatestReading metric={metric} kind={kind} />}
      <Card>
        <Segmented label="Period" choices={periodChoices} value={period} onChange={show} />
        <Pager
          title={describeWindow(shown, formats, today)}
          hasEarlier={shown.hasEarlier}
          hasLater={shown.range.until <= today}
          onStep={(direction) =>
            period !== 'all' && show(period, addDays(shown.range.until, direction * periodDays[period] - 1))
          }
        />
        {isMetricAdvisable(metric, person) ? (
          <MetricChart metric={metric} shown={shown} />
        ) : (
          <DietActivityNotice />
        )}
      </Card>
      <WearableSections metric={metric} window={shown} />
      <FoodSections metric={metric} window={shown} />
      <GoalSections metric={metric} window={shown} />
      <DoctorSections metric={metric} window={shown} />
      {rows.length > 0 && <Section title={kind ? 'Readings' : 'Days'} />}
    </>
  );

  return (
    <ListScreen
      header={header ?? <Spinner />}
      items={rows}
      renderItem={(row) =>
        'readings' in row ? (
          <SittingRow metric={metric} sitting={row} />
        ) : (
          <DayRow rollup={row} onPress={period === 'day' ? undefined : () => show('day', row.start)} />
        )
      }
      onEndReached={() => rows.length > 0 && setRowCount(rowCount + PAGE_SIZE)}
      footer={
        kind && (
          <Button
            label="Add a reading"
            icon="plus"
            onPress={() => navigation.navigate('ReadingForm', { kind, thenShow: metric })}
          />
        )
      }
    />
  );
}
