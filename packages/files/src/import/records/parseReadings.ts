import { metrics } from '@health/domain/metrics/catalogue';
import { type CuffFlag, cuffFlagLabels, MAX_NOTE_LENGTH } from '@health/domain/readings/measurement';
import { type Cells, type ValueReader, quoteText } from '../cells/valueReader';
import type { ParsedReading } from '../parsedRecord';
import { parseFlagState } from '../vocabulary/words';
import { readTextCell } from './readTextCell';

type ReadingFields = Pick<ParsedReading, 'values' | 'basis' | 'flags' | 'note'>;

const activeFlagStates: Record<CuffFlag, ReturnType<typeof parseFlagState>> = {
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

function parseCuffFlags(cells: Cells): CuffFlag[] | undefined {
  const flags = (Object.keys(activeFlagStates) as CuffFlag[]).filter(
    (flag) =>
      (cells[flag] && parseFlagState(cells[flag].text) === activeFlagStates[flag]) ||
      cells.flags?.text.toLowerCase().includes(cuffFlagLabels[flag].toLowerCase()),
  );
  return flags.length > 0 ? flags : undefined;
}

/** Splits 120/80, 120-80, 120/80/64 or 120/80 (64) into the systolic, diastolic and pulse cells. */
function splitPressure({ cells, problems }: ValueReader): void {
  if (!cells.pressure || cells.systolic) return;
  const { text, unit } = cells.pressure;
  const [systolic = '', diastolic, pulse] = text.split(/[/／\\()-]|over/).map((part) => part.trim());
  if (!diastolic) return void problems.push(`Blood pressure ${quoteText(text)} is not written like 120/80`);
  cells.systolic = { text: systolic, unit };
  cells.diastolic = { text: diastolic, unit };
  if (pulse) cells.pulse ??= { text: pulse };
}

function readPressure(valueReader: ValueReader): ReadingFields {
  splitPressure(valueReader);
  const { cells, problems } = valueReader;
  const systolic = valueReader.read('systolic', 'mmHg', metrics.systolic.bounds);
  const diastolic = valueReader.read('diastolic', 'mmHg', metrics.diastolic.bounds);
  // Discards the pulse if either pressure is invalid.
  if (problems.length > 0) return { values: {} };
  const pulse = valueReader.read('pulse', 'bpm', metrics.pulse.bounds);
  return { values: { systolic, diastolic, pulse }, flags: parseCuffFlags(cells) };
}

function readWeighIn(valueReader: ValueReader): ReadingFields {
  const values: ReadingFields['values'] = {
    weight: valueReader.read('weight', 'kg', metrics.weight.bounds),
    bodyFatPct: valueReader.read('fat', '%', metrics.bodyFatPct.bounds),
    waterPct: valueReader.read('water', '%', metrics.waterPct.bounds),
    boneKg: valueReader.read('bone', 'kg', metrics.boneKg.bounds),
  };
  for (const [role, basis] of muscleBases) {
    values.musclePct = valueReader.read(role, '%', metrics.musclePct.bounds);
    if (values.musclePct !== undefined) return { values, basis };
  }
  return { values };
}

/** Returns the validation message for the pressures, or undefined if they are valid or both absent. */
export function getPressureError({ systolic, diastolic }: ReadingFields['values']): string | undefined {
  if (systolic === undefined && diastolic === undefined) return undefined;
  if (systolic === undefined || diastolic === undefined) return 'One of the two pressures is missing';
  return systolic > diastolic ? undefined : 'Systolic must exceed diastolic';
}

/** Returns at most one pressure, weight and temperature reading. If `partial`, validation follows merging. */
export function parseReadings(valueReader: ValueReader, partial: boolean): ReadingFields[] {
  const pressure = readPressure(valueReader);
  const problem = partial ? undefined : getPressureError(pressure.values);
  if (problem) valueReader.problems.push(problem);
  const temperature = { values: { tempC: valueReader.read('temperature', 'degC', metrics.tempC.bounds) } };
  return [...(problem ? [] : [pressure]), readWeighIn(valueReader), temperature].flatMap((reading) => {
    const values = Object.entries(reading.values).filter(([, value]) => value !== undefined);
    if (values.length === 0) return [];
    return {
      ...reading,
      values: Object.fromEntries(values),
      note: readTextCell(valueReader, 'note', MAX_NOTE_LENGTH),
    };
  });
}
