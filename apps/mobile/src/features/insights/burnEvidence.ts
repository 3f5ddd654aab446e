import type { Formats } from '@health/domain/format/formats';
import { KCAL_PER_KG, KCAL_PER_KG_SOURCE } from '@health/domain/insights/burn';
import type { Burn } from '@health/domain/insights/finding';
import { roundTo } from '@health/domain/metrics/rounding';
import { appearanceOf } from '../metrics/appearance';
import type { Evidence } from './evidence';
import { axisLabelOf, dayChart, dayCountParts, signedParts } from './evidenceParts';

export function buildBurnEvidence({ intake, weighIns, trend, kgPerWeek }: Burn, formats: Formats): Evidence {
  const { color } = appearanceOf.weight;
  const unit = formats.units.of('weight');
  const kcalPerUnit = formats.metric('totalKcal', roundTo(KCAL_PER_KG * unit.toStored(1), -2));
  return {
    chart: dayChart(
      'weight',
      [{ color, days: weighIns, scatter: true }],
      [{ color: 'text', days: trend }],
      formats,
    ),
    yLabel: axisLabelOf('weight', formats),
    legend: [
      { label: 'Weigh-ins', color },
      { label: 'Trend', color: 'text', line: true },
    ],
    stats: [
      { label: 'Eaten a day', parts: formats.figure('intakeKcal', intake.mean) },
      { label: 'Change a week', parts: signedParts('weight', kgPerWeek, formats) },
      { label: 'Food fully logged', parts: dayCountParts(intake.days.length, formats) },
      { label: 'Weighed on', parts: dayCountParts(weighIns.length, formats) },
    ],
    notes: [
      `Your burn is what you ate, plus the energy in any weight you lost, or less that in any you gained. Each ${unit.symbol} counts as ${kcalPerUnit}, a rule of thumb (${KCAL_PER_KG_SOURCE}).`,
      'The likely range allows for daily swings in weight, days you did not log, and that rule being off for you.',
      'It cannot allow for food missing from your diary. If portions or snacks go unlogged, you burn more than this.',
      'It can differ from Total calories, which comes from a formula and your recorded activity.',
    ],
  };
}
