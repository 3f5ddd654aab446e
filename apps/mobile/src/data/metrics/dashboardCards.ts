import { groupBy } from '@health/domain/lists';
import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import type { MetricValues } from '@health/domain/metrics/judge';
import { meanOf, type Rollup, rollupId } from '@health/domain/metrics/rollup';
import type { Reading } from '@health/domain/readings/reading';
import { allReadingMetrics, readingKindOf } from '@health/domain/readings/readingKind';
import { groupIntoSittings, type Sitting } from '@health/domain/readings/sitting';
import { visibleReadings } from '@health/domain/readings/twins';
import { addDays, ALL_DAYS, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { listPairedDeviceTypes } from '../devices/deviceQueries';
import { listMeasurementsOn } from '../readings/readingQueries';
import { rollups } from '../rollups/rollupTable';
import type { Reader } from '../store/store';

/** In display order, each with whether it shows today's total or the latest value. */
const cardMetrics = {
  systolic: 'latest',
  weight: 'latest',
  steps: 'today',
  asleepMin: 'latest',
  intakeKcal: 'today',
  activeKcal: 'today',
  totalKcal: 'today',
  hr: 'latest',
  restingHr: 'latest',
  hrRecovery: 'latest',
  bodyFatPct: 'latest',
  tempC: 'latest',
} satisfies Partial<Record<MetricId, 'today' | 'latest'>>;

type CardMetric = keyof typeof cardMetrics;

const cardMetricIds = Object.keys(cardMetrics) as CardMetric[];

const TREND_DAYS = 14;

export interface DashboardCard {
  metric: MetricId;
  /** Empty until there is something to show. */
  values: MetricValues;
  day?: LocalDay;
  sitting?: Sitting;
  trend: number[];
}

/** The last TREND_DAYS day rollups of every card, oldest first. One statement, because start-up waits for it. */
function listTrendRollups(reader: Reader, today: LocalDay): Promise<Rollup[]> {
  const selectLatest = `select * from (select id, body from "${rollups.name}"
    where id >= ? and id < ? order by id desc limit ${TREND_DAYS})`;
  const sql = `${cardMetricIds.map(() => selectLatest).join(' union all ')} order by id`;
  const idBounds = cardMetricIds.flatMap((metric) => {
    const until = cardMetrics[metric] === 'today' ? addDays(today, 1) : ALL_DAYS.until;
    return [rollupId(metric, 'day', ALL_DAYS.from), rollupId(metric, 'day', until)];
  });
  return reader.list(rollups, Q.unsafeSqlQuery(sql, idBounds));
}

function buildCard(
  metric: CardMetric,
  dayRollups: readonly Rollup[],
  latestReadings: readonly Reading[],
  today: LocalDay,
): DashboardCard {
  const showsOnlyToday = cardMetrics[metric] === 'today';
  const latestRollup = dayRollups.at(-1);
  // Today's total is incomplete, so it is left out of the trend.
  const trend = dayRollups.filter(({ start }) => !showsOnlyToday || start < today).map(meanOf);
  const card = { metric, trend, day: latestRollup?.start };
  if (!latestRollup || (showsOnlyToday && latestRollup.start !== today)) return { ...card, values: {} };
  const sitting = groupIntoSittings(latestReadings.filter(({ values }) => values[metric] !== undefined)).at(
    -1,
  );
  return { ...card, sitting, values: sitting?.values ?? { [metric]: latestRollup.last } };
}

/** A card shows once a paired device can fill it, or it has data from any source. */
export async function listDashboardCards(reader: Reader, today: LocalDay): Promise<DashboardCard[]> {
  const [pairedTypes, trendRollups] = await Promise.all([
    listPairedDeviceTypes(reader),
    listTrendRollups(reader, today),
  ]);
  const rollupsByMetric = groupBy(trendRollups, ({ metric }) => metric);
  const latestReadingDays = cardMetricIds
    .filter((metric) => readingKindOf(metric))
    .flatMap((metric) => rollupsByMetric.get(metric)?.at(-1)?.start ?? []);
  const latestReadings = visibleReadings(
    await listMeasurementsOn(reader, allReadingMetrics, latestReadingDays),
  );
  return cardMetricIds
    .map((metric) => buildCard(metric, rollupsByMetric.get(metric) ?? [], latestReadings, today))
    .filter(
      ({ metric, day }) =>
        day !== undefined || metrics[metric].devices.some((type) => pairedTypes.includes(type)),
    );
}
