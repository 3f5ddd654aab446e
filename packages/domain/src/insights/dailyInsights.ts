import type { Formats } from '../format/formats';
import type { MetricId } from '../metrics/catalogue';
import type { LocalDay } from '../time/localDay';
import { findingsOf } from './findings';
import type { InsightInputs } from './insightInputs';
import { chooseForDay, topicOf } from './rotation';
import { describeFinding } from './wording';

export interface Insight {
  id: string;
  date: LocalDay;
  metric: MetricId;
  text: string;
}

/** What the dashboard shows on that day, as plain records. */
export const dailyInsights = (inputs: InsightInputs, formats: Formats): Insight[] =>
  chooseForDay(findingsOf(inputs), inputs.today).map((finding) => {
    const { title, text } = describeFinding(finding, formats);
    return {
      id: `${inputs.today}.${topicOf(finding)}`,
      date: inputs.today,
      metric: finding.metric,
      text: `${title}. ${text}`,
    };
  });
