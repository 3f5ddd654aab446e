import { dayField } from '@health/domain/entities/fields';
import { createFormats } from '@health/domain/format/formats';
import { dailyInsights, type Insight } from '@health/domain/insights/dailyInsights';
import { pressureRangeOf, widestInsightRange } from '@health/domain/insights/insightInputs';
import { groupBy } from '@health/domain/lists';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { personOn } from '@health/domain/profile/person';
import { PROFILE_ID, profiles } from '@health/domain/profile/profile';
import { measurements } from '@health/domain/readings/measurement';
import { visibleReadings } from '@health/domain/readings/twins';
import { daysIn } from '@health/domain/time/localDay';
import { tableConverter } from '@health/domain/units/converter';
import type { FastifyInstance } from 'fastify';
import { array, number, object, string } from 'yup';
import type { Dependencies } from '../dependencies';
import { userParams } from '../http/guards';
import { route } from '../http/route';
import { fromField, untilField, validateRange } from '../records/queryFields';
import { getValue } from '../records/recordQueries';
import { createDayReader } from './dayReader';
import { computeDayRollups } from './dayRollups';

const MAX_SUMMARY_DAYS = 366;
const MAX_INSIGHT_DAYS = 31;
const summaryMetrics: readonly MetricId[] = ['steps', 'activeKcal', 'totalKcal', 'intakeKcal'];

const rangeQuery = object({ from: fromField.required(), until: untilField.required() });
const date = dayField.required();
const summarySchema = object({
  date,
  ...Object.fromEntries(summaryMetrics.map((metric) => [metric, number()])),
});
const insightSchema = object({
  id: string().required(),
  date,
  metric: string().required(),
  text: string().required(),
});

export function registerDerivedRoutes(
  app: FastifyInstance,
  { database, accountQueue, now }: Dependencies,
): void {
  route(app, 'GET', '/users/:uid/dailySummaries', {
    summary: `Daily totals for up to ${MAX_SUMMARY_DAYS} days. Days and fields without data are omitted`,
    params: userParams,
    query: rangeQuery,
    reply: object({ items: array(summarySchema).required() }),
    async handle({ caller: { uid }, query }) {
      const range = validateRange(query, MAX_SUMMARY_DAYS);
      const profile = await getValue(database.query, uid, profiles, PROFILE_ID);
      const reader = createDayReader(database.query, uid);
      const rollups = await accountQueue.runTask(uid, () =>
        computeDayRollups({ reader, profile, now: now() }, range),
      );
      const summaryRollups = rollups.filter(({ metric }) => summaryMetrics.includes(metric));
      const rollupsByDay = groupBy(summaryRollups, ({ start }) => start);
      const items = daysIn(range).flatMap((day) => {
        const totals = rollupsByDay.get(day)?.map(({ metric, sum }) => [metric, sum] as const);
        return totals ? { date: day, ...Object.fromEntries(totals) } : [];
      });
      return { items };
    },
  });

  route(app, 'GET', '/users/:uid/insights', {
    summary: `The dashboard's insights for up to ${MAX_INSIGHT_DAYS} days`,
    params: userParams,
    query: rangeQuery,
    reply: object({ items: array(insightSchema).required() }),
    async handle({ caller: { uid }, query }) {
      const range = validateRange(query, MAX_INSIGHT_DAYS);
      const items: Insight[] = [];
      const profile = await getValue(database.query, uid, profiles, PROFILE_ID);
      if (!profile) return { items };

      const reader = createDayReader(database.query, uid);
      const inputRange = { from: widestInsightRange(range.from).from, until: range.until };
      const rollups = await accountQueue.runTask(uid, () =>
        computeDayRollups({ reader, profile, now: now() }, inputRange),
      );
      const formats = createFormats('en-GB', profile, tableConverter);
      for (const today of daysIn(range)) {
        const readings = visibleReadings(await reader.list(measurements, pressureRangeOf(today)));
        const pressures = readings.filter(({ kind }) => kind === 'systolic');
        items.push(
          ...dailyInsights({ today, person: personOn(profile, today), rollups, pressures }, formats),
        );
      }
      return { items };
    },
  });
}
