import { metrics } from '@health/domain/metrics/catalogue';
import { type CuffFlag, cuffFlagLabels, MAX_NOTE_LENGTH } from '@health/domain/readings/measurement';
import { type Cells, type FigureReader, quoted } from '../cells/figureReader';
import type { FoundReading } from '../found';
import { signNamed } from '../vocabulary/words';
import { textIn } from './textIn';

type Measured = Pick<FoundReading, 'values' | 'basis' | 'flags' | 'note'>;

const flagSigns: Record<CuffFlag, ReturnType<typeof signNamed>> = {
  irregularPulse: 'raised',
  bodyMovement: 'raised',
  cuffLoose: 'wrong',
  improperPosition: 'wrong',
};

const muscleBases = [
  ['skeletalMuscle', 'skeletal'],
  ['totalMuscle', 'total'],
  ['muscle', undefined],
] as const;

function flagsIn(cells: Cells): CuffFlag[] | undefined {
  const flags = (Object.keys(flagSigns) as CuffFlag[]).filter(
    (flag) =>
      (cells[flag] && signNamed(cells[flag].text) === flagSigns[flag]) ||
      cells.flags?.text.toLowerCase().includes(cuffFlagLabels[flag].toLowerCase()),
  );
  return flags.length > 0 ? flags : undefined;
}

/** Splits 120/80, 120-80, 120/80/64 or 120/80 (64) into the systolic, diastolic and pulse cells. */
function splitPressure({ cells, problems }: FigureReader): void {
  if (!cells.pressure || cells.systolic) return;
  const { text, unit } = cells.pressure;
  const [systolic = '', diastolic, pulse] = text.split(/[/／\\()-]|over/).map((part) => part.trim());
  if (!diastolic) return void problems.push(`Blood pressure ${quoted(text)} is not written like 120/80`);
  cells.systolic = { text: systolic, unit };
  cells.diastolic = { text: diastolic, unit };
  if (pulse) cells.pulse ??= { text: pulse };
}

function pressureOf(figures: FigureReader): Measured {
  splitPressure(figures);
  const { cells, problems } = figures;
  const systolic = figures.read('systolic', 'mmHg', metrics.systolic.bounds);
  const diastolic = figures.read('diastolic', 'mmHg', metrics.diastolic.bounds);
  // The pulse of a reading whose pressures are wrong is not worth keeping alone.
  if (problems.length > 0) return { values: {} };
  const pulse = figures.read('pulse', 'bpm', metrics.pulse.bounds);
  return { values: { systolic, diastolic, pulse }, flags: flagsIn(cells) };
}

function weighInOf(figures: FigureReader): Measured {
  const values: Measured['values'] = {
    weight: figures.read('weight', 'kg', metrics.weight.bounds),
    bodyFatPct: figures.read('fat', '%', metrics.bodyFatPct.bounds),
    waterPct: figures.read('water', '%', metrics.waterPct.bounds),
    boneKg: figures.read('bone', 'kg', metrics.boneKg.bounds),
  };
  for (const [role, basis] of muscleBases) {
    values.musclePct = figures.read(role, '%', metrics.musclePct.bounds);
    if (values.musclePct !== undefined) return { values, basis };
  }
  return { values };
}

/** Why these pressures are not a reading, if they are not. A pulse alone is one. */
export function pressureFault({ systolic, diastolic }: Measured['values']): string | undefined {
  if (systolic === undefined && diastolic === undefined) return undefined;
  if (systolic === undefined || diastolic === undefined) return 'One of the two pressures is missing';
  return systolic > diastolic ? undefined : 'Systolic must exceed diastolic';
}

/** Up to one reading each from a cuff, a scale and a thermometer. A partial one is checked once it is joined. */
export function readingsOfRow(figures: FigureReader, partial: boolean): Measured[] {
  const pressure = pressureOf(figures);
  const fault = partial ? undefined : pressureFault(pressure.values);
  if (fault) figures.problems.push(fault);
  const temperature = { values: { tempC: figures.read('temperature', 'degC', metrics.tempC.bounds) } };
  return [...(fault ? [] : [pressure]), weighInOf(figures), temperature].flatMap((reading) => {
    const values = Object.entries(reading.values).filter(([, value]) => value !== undefined);
    if (values.length === 0) return [];
    return { ...reading, values: Object.fromEntries(values), note: textIn(figures, 'note', MAX_NOTE_LENGTH) };
  });
}
