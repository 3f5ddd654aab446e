import { type Marker, markers } from '@health/domain/doctor/marker';
import {
  markedMetrics,
  MARKER_REACH_DAYS,
  type MarkerEffect,
  sidesOf,
} from '@health/domain/doctor/markerEffect';
import type { Average } from '@health/domain/doctor/pressureAverage';
import { type MetricId, partnerOf } from '@health/domain/metrics/catalogue';
import { combineSummaries, meanOf, type Summary } from '@health/domain/metrics/rollup';
import { addDays, type DayRange, isInRange, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { listRollups } from '../rollups/rollupQueries';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';

const MOST_CHART_LABELS = 3;
const CHART_LABEL_LENGTH = 20;

const listMarkers = (reader: Reader, range: DayRange): Promise<Marker[]> =>
  reader.list(markers, inRange('day', range), Q.sortBy('day'), Q.sortBy('id'));

function shortened(label: string): string {
  const characters = [...label];
  return characters.length > CHART_LABEL_LENGTH
    ? `${characters.slice(0, CHART_LABEL_LENGTH - 1).join('')}…`
    : label;
}

/** A chart has room to name only the latest few. The list under it has their full words. */
export async function listChartMarkers(
  reader: Reader,
  metric: MetricId,
  range: DayRange,
): Promise<{ day: LocalDay; label: string }[]> {
  const shown = markedMetrics.includes(metric) ? await listMarkers(reader, range) : [];
  return shown.map(({ day, label }, i) => ({
    day,
    label: i < shown.length - MOST_CHART_LABELS ? '' : shortened(label),
  }));
}

async function getAverage(reader: Reader, metric: MetricId, range: DayRange): Promise<Average | undefined> {
  const summaryOf = async (id: MetricId): Promise<Summary | undefined> =>
    combineSummaries(await listRollups(reader, id, 'day', range));
  const partner = partnerOf(metric);
  const [own, other] = await Promise.all([summaryOf(metric), partner && summaryOf(partner)]);
  return (
    own && {
      count: own.count,
      values: { [metric]: meanOf(own), ...(partner && other && { [partner]: meanOf(other) }) },
    }
  );
}

/** The latest `count` markers in the range, oldest first, each with the averages on either side. */
export async function listMarkerEffects(
  reader: Reader,
  metric: MetricId,
  range: DayRange,
  count: number,
): Promise<MarkerEffect[]> {
  const nearby = await listMarkers(reader, {
    from: addDays(range.from, -MARKER_REACH_DAYS),
    until: addDays(range.until, MARKER_REACH_DAYS),
  });
  const markedDays = nearby.map(({ day }) => day);
  const effects = nearby
    .filter(({ day }) => isInRange(day, range))
    .slice(-count)
    .map(async (marker) => {
      const { before, after } = sidesOf(marker.day, markedDays);
      return {
        marker,
        before: await getAverage(reader, metric, before),
        after: await getAverage(reader, metric, after),
      };
    });
  return Promise.all(effects);
}
