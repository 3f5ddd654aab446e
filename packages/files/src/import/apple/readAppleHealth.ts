import { sum } from '@health/domain/lists';
import { momentAt } from '@health/domain/time/moment';
import type { Content } from '../../source/sourceFile';
import { type Attributes, walkXml } from '../../source/xml';
import { parseDateTime } from '../cells/dateTimeParts';
import { isPlausibleTime, resolveTime, IMPLAUSIBLE_DATE_MESSAGE } from '../cells/resolveTime';
import { type Cell, type Cells, type Conventions, ValueReader } from '../cells/valueReader';
import type { ParsedRecord, ParsedSleepStage, ParsedTime } from '../parsedRecord';
import { parseRow } from '../records/parseRow';
import type { ReadContext } from '../report';
import { createMetricCell } from '../tables/rowCells';
import { parseUnit } from '../vocabulary/units';

/** An XML element whose `cells` may be filled from its child elements. */
interface Entry {
  attributes: Attributes;
  line: number;
  cells: Cells;
  energies?: number[];
}

const TYPE_PREFIX = /^HK(?:[A-Za-z]+TypeIdentifier|WorkoutActivityType|DataType)/;
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';

export const isAppleHealth = (leadingText: string): boolean => /<(!DOCTYPE )?HealthData\b/.test(leadingText);

const createCell = (text: string | undefined, unit = ''): Cell | undefined =>
  text ? { text, unit: parseUnit(unit) } : undefined;

const createWorkoutCells = (workout: Attributes): Cells => ({
  activity: { text: (workout.workoutActivityType ?? '').replace(TYPE_PREFIX, '') },
  duration: createCell(workout.duration, workout.durationUnit),
  distance: createCell(workout.totalDistance, workout.totalDistanceUnit),
});

/** A session's calories include basal energy, so `cells.burned` needs both the active and basal statistics. */
function addStatistic(
  { cells, energies }: Required<Entry>,
  { type = '', sum: total, average, unit }: Attributes,
): void {
  if (type.includes('Distance')) cells.distance = createCell(total, unit);
  else if (type.endsWith('HeartRate')) cells.avgHr = createCell(average);
  else if (type.endsWith('EnergyBurned') && energies.push(Number(total)) === 2)
    cells.burned = createCell(sum(energies).toFixed(1), unit);
}

function parseSleepStage(value = ''): ParsedSleepStage['stage'] {
  if (value.includes('Asleep')) return 'asleep';
  return value.endsWith('Awake') ? 'awake' : 'inBed';
}

/** Parses an Apple Health export file. Does not access HealthKit. */
export async function* readAppleHealth(
  content: Content,
  context: ReadContext,
): AsyncGenerator<ParsedRecord[], void> {
  const { homeZone, now, report } = context;
  // Apple Health states every unit, so only the decimal mark is used.
  const conventions: Conventions = {
    weightUnit: () => 'kg',
    distanceUnit: () => 'km',
    decimalMark: () => '.',
  };
  const pendingRecords: ParsedRecord[] = [];
  let parentEntry: Required<Entry> | undefined;
  let inCorrelation = false;

  const skipRow = (reason: string, line: number): void => report.skip(content.name, 'row', reason, line);

  // The offset is the phone's at export time, so only the instant is used, with the offset of `homeZone`.
  function parseTime(text = ''): ParsedTime | undefined {
    const parts = parseDateTime(text);
    const midnight = parts?.day?.DMY;
    if (!parts || midnight === undefined || midnight !== parts.day?.MDY) return undefined;
    return momentAt(resolveTime(midnight, parts, homeZone).at, homeZone);
  }

  function addEntry({ attributes, line, cells }: Entry): void {
    const { type, value, startDate, endDate, sourceName: by } = attributes;
    const time = parseTime(startDate);
    const end = endDate === startDate ? time : parseTime(endDate);
    if (!time || !end) return skipRow('No date', line);
    if (!isPlausibleTime(time.at, now) || !isPlausibleTime(end.at, now))
      return skipRow(IMPLAUSIBLE_DATE_MESSAGE, line);
    report.usedHomeZone = true;
    const start = { at: time.at, utcOffsetMin: time.utcOffsetMin, by };
    if (type === SLEEP)
      return void pendingRecords.push({
        is: 'sleepStage',
        ...start,
        end,
        row: line,
        stage: parseSleepStage(value),
      });

    const valueReader = new ValueReader(cells, conventions);
    const records = parseRow(valueReader, {
      start,
      end,
      day: start,
      row: line,
      partial: true,
      stepIntervals: true,
    });
    pendingRecords.push(...records);
    if (records.length === 0) skipRow(valueReader.problems[0] ?? 'No values', line);
    else for (const problem of valueReader.problems) report.skip(content.name, 'value', problem, line);
  }

  function openRecord(attributes: Attributes, line: number): void {
    const { type = '', value = '', unit = 'no unit' } = attributes;
    // Records in a correlation are repeated at the top level. Only blood pressure correlations add a pairing.
    if (inCorrelation && !parentEntry) return;
    if (type === SLEEP) return addEntry({ attributes, line, cells: {} });
    const metricCell = createMetricCell(type.replace(TYPE_PREFIX, ''), value, unit || 'no unit');
    if (!metricCell.ok) return skipRow(metricCell.failure, line);
    const [role, cell] = metricCell.value;
    if (parentEntry && inCorrelation) parentEntry.cells[role] = cell;
    else addEntry({ attributes, line, cells: { [role]: cell } });
  }

  const xmlWalker = walkXml(content, 'HealthData', {
    open(name, attributes, line) {
      if (name === 'Record') openRecord(attributes, line);
      else if (name === 'Workout')
        parentEntry = { attributes, line, cells: createWorkoutCells(attributes), energies: [] };
      else if (name === 'Correlation') {
        inCorrelation = true;
        if (attributes.type === PRESSURE) parentEntry = { attributes, line, cells: {}, energies: [] };
      } else if (name === 'WorkoutStatistics' && parentEntry) addStatistic(parentEntry, attributes);
    },
    close(name) {
      if (name !== 'Workout' && name !== 'Correlation') return;
      if (parentEntry) addEntry(parentEntry);
      parentEntry = undefined;
      inCorrelation = false;
    },
  });
  while (!(await xmlWalker.next()).done) yield pendingRecords.splice(0);
}
