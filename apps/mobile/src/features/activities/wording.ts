import { type ActivityKind, activityKinds, activityLabels } from '@health/domain/activities/activitySession';
import type { Formats } from '@health/domain/format/formats';
import type { FigurePart } from '@health/domain/format/quantityFormats';
import { hoursAndMinutes, plainUnit } from '@health/domain/units/displayUnits';
import type { IconName } from '../../ui/Icon';
import type { Choice } from '../../ui/Segmented';

export const kindIcons: Record<ActivityKind, IconName> = { walk: 'walk', run: 'run', cycle: 'bike' };

export const kindNouns: Record<ActivityKind, string> = { walk: 'walk', run: 'run', cycle: 'ride' };

export const kindChoices: Choice<ActivityKind>[] = activityKinds.map((value) => ({
  value,
  label: activityLabels[value],
}));

/** As a stopwatch shows it: 5:07 or 1:05:07. */
export function stopwatchText(seconds: number): string {
  const whole = Math.round(seconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const parts = hours > 0 ? [hours, minutes, whole % 60] : [minutes, whole % 60];
  return parts.map((part, i) => String(part).padStart(i === 0 ? 1 : 2, '0')).join(':');
}

export const durationParts = (seconds: number, formats: Formats): FigurePart[] =>
  seconds < 60 ? formats.parts(seconds, plainUnit('s')) : formats.parts(seconds / 60, hoursAndMinutes);

/** Riders think in speed, and people on foot in time a kilometre or mile. */
export const paceLabel = (kind: ActivityKind): string => (kind === 'cycle' ? 'Speed' : 'Pace');

export function paceParts(kind: ActivityKind, metresPerS: number, formats: Formats): FigurePart[] {
  const { symbol, fromStored } = formats.units.distance;
  if (kind === 'cycle')
    return formats.parts(
      fromStored(3600 * metresPerS),
      plainUnit(symbol === 'mi' ? 'mph' : `${symbol}/h`, 1),
    );
  return [{ number: metresPerS > 0 ? stopwatchText(1 / fromStored(metresPerS)) : '–', unit: `/${symbol}` }];
}
