import type { Average } from '@health/domain/doctor/pressureAverage';
import { pressureText } from '@health/domain/doctor/wording';
import type { Formats } from '@health/domain/format/formats';
import type { MetricValues } from '@health/domain/metrics/judge';
import type { Summary } from '@health/domain/metrics/rollup';
import type { Reading } from '@health/domain/readings/reading';
import type { Report } from './report';

export const pulseText = ({ pulse }: MetricValues, formats: Formats): string =>
  pulse === undefined ? '–' : formats.number(pulse);

export const formatAverageWithCount = (average: Average | undefined, formats: Formats): string =>
  average ? `${pressureText(average.values, formats)} (${formats.number(average.count)})` : '–';

/** Returns "min–max", or a single number when they are equal. */
export const formatValueRange = (summary: Summary | undefined, formats: Formats): string =>
  summary ? [...new Set([formats.number(summary.min), formats.number(summary.max)])].join('–') : '–';

/** A doctor weighs a typed number, or one from a wrist cuff, differently. */
export function sourceText({ source, deviceId = '' }: Reading, { deviceTypes }: Report): string {
  if (source !== 'device') return source === 'manual' ? 'Typed' : 'Imported';
  const type = deviceTypes.get(deviceId);
  if (type === 'bpWrist') return 'Wrist cuff';
  return type === 'bpUpperArm' ? 'Arm cuff' : 'Cuff';
}

/** The only way that a note reaches the page. */
export const noteText = ({ note }: Reading, { choices }: Report): string | undefined =>
  choices.notes ? note : undefined;
