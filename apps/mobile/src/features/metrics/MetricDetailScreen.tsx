import { titleOf } from '@health/domain/metrics/catalogue';
import { type ChartPeriod, periodDays } from '@health/domain/metrics/chartPeriod';
import { isMetricAdvisable } from '@health/domain/metrics/judge';
import { readingKindOf } from '@health/domain/readings/readingKind';
import { addDays, type LocalDay } from '@health/domain/time/localDay';
import { type ReactNode, useCallback, useState } from 'react';
import { getMetricChartData } from '../../data/metrics/metricChartData';
import { listMetricHistory } from '../../data/metrics/metricHistory';
import { defaultPeriodOf } from '../../data/metrics/metricPeriod';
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
import { HistoryItem } from './HistoryItem';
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
  const chartData = useLive(getMetricChartData, metric, { period, day }, today).value;
  const rows = useLive(listMetricHistory, metric, rowCount, chartData?.range).value ?? [];
  const kind = readingKindOf(metric);
  useTitle(titleOf(metric));

  function selectPeriod(nextPeriod: ChartPeriod): void {
    setPeriod(nextPeriod);
    setRowCount(PAGE_SIZE);
  }

  function stepPeriod(direction: -1 | 1): void {
    if (!chartData || period === 'all') return;
    setRowCount(PAGE_SIZE);
    navigation.setParams({ day: addDays(chartData.range.until, direction * periodDays[period] - 1) });
  }

  const selectDay = useCallback(
    (nextDay: LocalDay) => {
      setPeriod('day');
      navigation.setParams({ day: nextDay });
    },
    [navigation],
  );

  const header = chartData && (
    <>
      {kind && <LatestReading metric={metric} kind={kind} />}
      <Card>
        <Segmented label="Period" choices={periodChoices} value={period} onChange={selectPeriod} />
        <Pager
          title={describeWindow(chartData, formats, today)}
          hasEarlier={chartData.hasEarlier}
          hasLater={chartData.range.until <= today}
          onStep={stepPeriod}
        />
        {isMetricAdvisable(metric, person) ? (
          <MetricChart metric={metric} data={chartData} />
        ) : (
          <DietActivityNotice />
        )}
      </Card>
      <WearableSections metric={metric} window={chartData} />
      <FoodSections metric={metric} window={chartData} />
      <GoalSections metric={metric} window={chartData} />
      <DoctorSections metric={metric} window={chartData} />
      {rows.length > 0 && <Section title={kind ? 'Readings' : 'Days'} />}
    </>
  );

  return (
    <ListScreen
      header={header ?? <Spinner />}
      items={rows}
      renderItem={(item) => (
        <HistoryItem metric={metric} item={item} onSelectDay={period === 'day' ? undefined : selectDay} />
      )}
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
