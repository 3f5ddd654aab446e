import { dietActivityEnabled } from '../profile/eligibility';
import type { Person } from '../profile/person';
import { bmiOf, weightKgAtBmi } from './bmi';
import { type MetricId, metrics, partnerOf } from './catalogue';
import type { Ranges, Tone } from './ranges';
import { roundTo } from './rounding';

/** Where a value lies against a cited range. It informs and is never a diagnosis. */
export interface Verdict {
  label: string;
  tone: Tone;
}

export type MetricValues = Partial<Record<MetricId, number>>;

/** Whether the metric's graphs, goals and advice are for this person. */
export const isMetricAdvisable = (metric: MetricId, person: Person): boolean =>
  !metrics[metric].dietActivity || dietActivityEnabled(person);

/** The bands of a metric in its stored unit. Weight has those of BMI at the person's height. */
export function rangesOf(metric: MetricId, person: Person): Ranges | undefined {
  if (metric !== 'weight') return metrics[metric].rangesFor?.(person);
  const ranges = rangesOf('bmi', person);
  const toKg = (bmi: number): number => weightKgAtBmi(bmi, person.heightCm);
  return (
    ranges && {
      ...ranges,
      bands: ranges.bands.map((band) => ({ ...band, from: toKg(band.from), until: toKg(band.until) })),
    }
  );
}

/** Judges the value as shown, so that a badge never contradicts the number beside it. */
export function judgeValue(metric: MetricId, value: number, person: Person): Verdict | undefined {
  if (metric === 'weight') return judgeValue('bmi', bmiOf(value, person.heightCm), person);
  const shown = roundTo(value, metrics[metric].decimals);
  const band = rangesOf(metric, person)?.bands.find(({ from, until }) => from <= shown && shown < until);
  return band && { label: band.label, tone: band.tone };
}

/** Like `judgeValue`, but where the two pressures disagree the higher category applies (AHA/ACC). */
export function judge(metric: MetricId, values: MetricValues, person: Person): Verdict | undefined {
  const [own, partner] = [metric, partnerOf(metric)].map((id) => {
    const value = id && values[id];
    return id && value !== undefined ? judgeValue(id, value, person) : undefined;
  });
  return partner?.tone === 'high' ? partner : own;
}
