import { groupBy } from '../lists';
import { daysBetween, type LocalDay } from '../time/localDay';
import type { Finding } from './finding';
import { insightMetrics } from './insightInputs';

const MOST_A_DAY = 3;

/** Lasting patterns return weekly, and figures that move every third day. `turn` spreads a metric's kinds out. */
const rota: Record<Finding['kind'], { everyDays: number; turn: number; rank: number }> = {
  link: { everyDays: 7, turn: 0, rank: 0 },
  burn: { everyDays: 7, turn: 4, rank: 1 },
  change: { everyDays: 3, turn: 0, rank: 2 },
  weekend: { everyDays: 7, turn: 3, rank: 3 },
  timeOfDay: { everyDays: 3, turn: 2, rank: 4 },
  streak: { everyDays: 3, turn: 1, rank: 5 },
  average: { everyDays: 3, turn: 0, rank: 6 },
};

/** What a finding is about, whatever its numbers. */
export const topicOf = (finding: Finding): string =>
  [finding.kind, finding.metric, ...(finding.kind === 'link' ? [finding.habit] : [])].join('.');

const rankOf = (finding: Finding): number =>
  rota['alike' in finding && finding.alike ? 'average' : finding.kind].rank;

export const mostTellingFirst = (findings: readonly Finding[]): Finding[] =>
  [...findings].sort((a, b) => rankOf(a) - rankOf(b));

function isDue(finding: Finding, day: LocalDay): boolean {
  const { everyDays, turn } = rota[finding.kind];
  const placeOf = (metric: string): number => insightMetrics.findIndex((known) => known === metric);
  const place = placeOf(finding.metric) + (finding.kind === 'link' ? placeOf(finding.habit) : 0);
  return (daysBetween('1970-01-01', day) + turn + place) % everyDays === 0;
}

/**
 * The day's few, at most one a metric. Each topic has its own days of the calendar,
 * so none shows on two days running and nothing has to remember what was shown.
 */
export function chooseForDay(findings: readonly Finding[], day: LocalDay): Finding[] {
  const due = mostTellingFirst(findings).filter((finding) => isDue(finding, day));
  return [...groupBy(due, ({ metric }) => metric).values()].map(([first]) => first).slice(0, MOST_A_DAY);
}
