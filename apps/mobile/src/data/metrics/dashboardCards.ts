import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import type { MetricValues } from '@health/domain/metrics/judge';
import { meanOf } from '@health/domain/metrics/rollup';
import { readingKindOf } from '@health/domain/readings/readingKind';
import type { Sitting } from '@health/domain/readings/sitting';
import { addDays, ALL_DAYS, type LocalDay } from '@health/domain/time/localDay';
import { listPairedDeviceTypes } from '../devices/deviceQueries';
import { listLatestDays } from '../rollups/rollupQueries';
import type { Reader } from '../store/store';
import { listLatestSittings } from './metricHistory';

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

const TREND_DAYS = 14;

export interface DashboardCard {
  metric: MetricId;
  /** Empty until there is something to show. */
  values: MetricValues;
  day?: LocalDay;
  sitting?: Sitting;
  trend: number[];
}

async function getCard(reader: Reader, metric: CardMetric, today: LocalDay): Promise<DashboardCard> {
  const onlyToday = cardMetrics[metric] === 'today';
  const days = await listLatestDays(
    reader,
    metric,
    TREND_DAYS,
    onlyToday ? { ...ALL_DAYS, until: addDays(today, 1) } : ALL_DAYS,
  );
  const latest = days.at(-1);
  // Today's total is still growing, and would end every trend on a fall.
  const trend = days.filter(({ start }) => !onlyToday || start < today).map(meanOf);
  const card = { metric, trend, day: latest?.start };
  if (!latest || (onlyToday && latest.start !== today)) return { ...card, values: {} };
  const [sitting] = readingKindOf(metric) ? await listLatestSittings(reader, metric, 1) : [];
  return { ...card, sitting, values: sitting?.values ?? { [metric]: latest.last } };
}

/** A card shows once a paired device can fill it, or it has data from any source. */
export async function listDashboardCards(reader: Reader, today: LocalDay): Promise<DashboardCard[]> {
  const [paired, cards] = await Promise.all([
    listPairedDeviceTypes(reader),
    Promise.all((Object.keys(cardMetrics) as CardMetric[]).map((metric) => getCard(reader, metric, today))),
  ]);
  return cards.filter(
    ({ metric, day }) => day !== undefined || metrics[metric].devices.some((type) => paired.includes(type)),
  );
}
