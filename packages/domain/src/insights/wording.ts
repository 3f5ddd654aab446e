import type { Formats } from '../format/formats';
import { figureText } from '../format/quantityFormats';
import { titleOf } from '../metrics/catalogue';
import type { Average, Burn, Comparison, Finding, Sample, Streak, StreakMetric } from './finding';
import type { InsightMetric } from './insightInputs';
import { describeLink } from './linkWording';

interface Wording {
  title: string;
  text: string;
}

const level = { up: 'Higher', down: 'Lower', per: '' };
const amount = { up: 'More', down: 'Less', per: ' a day' };
const count = { ...amount, down: 'Fewer' };

const words: Record<InsightMetric, typeof level> = {
  systolic: level,
  diastolic: level,
  weight: level,
  restingHr: level,
  efficiencyPct: level,
  steps: count,
  activeMin: count,
  intakeKcal: { ...level, per: ' a day' },
  sodiumMg: amount,
  asleepMin: { ...amount, per: ' a night' },
};

const sides: Record<Comparison['kind'], { title: string; subject: string; reference: string }> = {
  change: { title: 'lately', subject: 'over the last week', reference: 'in the weeks before' },
  weekend: { title: 'at weekends', subject: 'at weekends', reference: 'on weekdays' },
  timeOfDay: { title: 'in the mornings', subject: 'in the mornings', reference: 'in the evenings' },
};

const deeds: Record<StreakMetric, (level: string) => string> = {
  systolic: () => 'measured your blood pressure',
  weight: () => 'weighed yourself',
  steps: (steps) => `walked ${steps} or more`,
  asleepMin: (hours) => `slept ${hours} or more`,
  intakeKcal: () => 'kept your food diary',
};

const streakLabels: Record<StreakMetric, string> = {
  systolic: 'Blood pressure taken',
  weight: 'Weighed in',
  steps: 'Steps in range',
  asleepMin: 'Enough sleep',
  intakeKcal: 'Food logged',
};

const getMetricName = (metric: InsightMetric): string =>
  metric === 'intakeKcal' ? 'calorie intake' : titleOf(metric).toLowerCase();

const averageText = (metric: InsightMetric, { mean }: Sample, formats: Formats): string =>
  figureText(formats.figure(metric, mean));

const describeAverage = ({ metric, subject }: Average, formats: Formats): Wording => ({
  title: `Your ${getMetricName(metric)} this past week`,
  text: `You averaged ${averageText(metric, subject, formats)}${words[metric].per}, from ${subject.days.length} days.`,
});

function describeComparison(comparison: Comparison, formats: Formats): Wording {
  const { kind, metric, subject, reference, difference, alike } = comparison;
  const { up, down, per } = words[metric];
  const side = sides[kind];
  return {
    title: alike
      ? `Steady ${getMetricName(metric)}${kind === 'timeOfDay' ? ' through the day' : ''}`
      : `${difference > 0 ? up : down} ${getMetricName(metric)} ${side.title}`,
    text: `You averaged ${averageText(metric, subject, formats)}${per} ${side.subject}, and ${averageText(metric, reference, formats)} ${side.reference}.`,
  };
}

function describeStreak({ metric, subject, level: least, longer }: Streak, formats: Formats): Wording {
  const noun = metric === 'asleepMin' ? 'night' : 'day';
  const reached =
    metric === 'asleepMin' ? `${formats.number(least / 60)} hours` : formats.metric(metric, least);
  const first = subject.days[0];
  const since = longer || !first ? 'for over eight weeks' : `since ${formats.day(first.day, 'longDay')}`;
  return {
    title: `${streakLabels[metric]} ${longer ? 'over ' : ''}${subject.days.length} ${noun}s in a row`,
    text: `You have ${deeds[metric](reached)} every ${noun} ${since}.`,
  };
}

const describeBurn = ({ kcalPerDay: { value, low, high } }: Burn, formats: Formats): Wording => ({
  title: `You burn about ${formats.metric('totalKcal', value)} a day`,
  text: `Going by four weeks of your food diary and weight, it is likely between ${formats.number(low)} and ${formats.metric('totalKcal', high)}.`,
});

export function describeFinding(finding: Finding, formats: Formats): Wording {
  switch (finding.kind) {
    case 'link':
      return describeLink(finding, formats);
    case 'burn':
      return describeBurn(finding, formats);
    case 'streak':
      return describeStreak(finding, formats);
    case 'average':
      return describeAverage(finding, formats);
    default:
      return describeComparison(finding, formats);
  }
}
