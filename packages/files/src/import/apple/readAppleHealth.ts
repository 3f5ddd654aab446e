import { sum } from '@health/domain/lists';
import { momentAt } from '@health/domain/time/moment';
import type { Content } from '../../source/sourceFile';
import { type Attributes, walkXml } from '../../source/xml';
import { type Cell, type Cells, type Conventions, FigureReader } from '../cells/figureReader';
import { isLikely, placeTime, UNLIKELY_DATE } from '../cells/placeTime';
import { parseWrittenTime } from '../cells/writtenTime';
import type { Found, FoundSleepStage, FoundTime } from '../found';
import { recordsOfRow } from '../records/recordsOfRow';
import type { ReadContext } from '../report';
import { namedCell } from '../tables/rowCells';
import { unitNamed } from '../vocabulary/units';

/** An element whose values may come from the elements inside it. */
interface Entry {
  attributes: Attributes;
  line: number;
  cells: Cells;
  energies?: number[];
}

const TYPE_PREFIX = /^HK(?:[A-Za-z]+TypeIdentifier|WorkoutActivityType|DataType)/;
const SLEEP = 'HKCategoryTypeIdentifierSleepAnalysis';
const PRESSURE = 'HKCorrelationTypeIdentifierBloodPressure';

export const isAppleHealth = (opening: string): boolean => /<(!DOCTYPE )?HealthData\b/.test(opening);

const cellOf = (text: string | undefined, unit = ''): Cell | undefined =>
  text ? { text, unit: unitNamed(unit) } : undefined;

const workoutCells = (workout: Attributes): Cells => ({
  activity: { text: (workout.workoutActivityType ?? '').replace(TYPE_PREFIX, '') },
  duration: cellOf(workout.duration, workout.durationUnit),
  distance: cellOf(workout.totalDistance, workout.totalDistanceUnit),
});

/** A session's calories include the resting burn, so they are kept only where the file gives both parts. */
function addStatistic(
  { cells, energies }: Required<Entry>,
  { type = '', sum: total, average, unit }: Attributes,
): void {
  if (type.includes('Distance')) cells.distance = cellOf(total, unit);
  else if (type.endsWith('HeartRate')) cells.avgHr = cellOf(average);
  else if (type.endsWith('EnergyBurned') && energies.push(Number(total)) === 2)
    cells.burned = cellOf(sum(energies).toFixed(1), unit);
}

function stageOf(value = ''): FoundSleepStage['stage'] {
  if (value.includes('Asleep')) return 'asleep';
  return value.endsWith('Awake') ? 'awake' : 'inBed';
}

/** Reads the export file alone. The phone's health store is never asked. */
export async function* readAppleHealth(
  content: Content,
  context: ReadContext,
): AsyncGenerator<Found[], void> {
  const { homeZone, now, report } = context;
  // Apple Health states every unit, so only the decimal mark is used.
  const conventions: Conventions = {
    weightUnit: () => 'kg',
    distanceUnit: () => 'km',
    decimalMark: () => '.',
  };
  const found: Found[] = [];
  let outer: Required<Entry> | undefined;
  let inCorrelation = false;

  const skip = (reason: string, line: number): void => report.skip(content.name, 'row', reason, line);

  // The offset is that of the phone on the day of the export, so it gives the instant but not the place.
  function timeOf(text = ''): FoundTime | undefined {
    const written = parseWrittenTime(text);
    const midnight = written?.day?.DMY;
    if (!written || midnight === undefined || midnight !== written.day?.MDY) return undefined;
    return momentAt(placeTime(midnight, written, homeZone).at, homeZone);
  }

  function add({ attributes, line, cells }: Entry): void {
    const { type, value, startDate, endDate, sourceName: by } = attributes;
    const time = timeOf(startDate);
    const end = endDate === startDate ? time : timeOf(endDate);
    if (!time || !end) return skip('No date', line);
    if (!isLikely(time.at, now) || !isLikely(end.at, now)) return skip(UNLIKELY_DATE, line);
    report.usedHomeZone = true;
    const start = { at: time.at, utcOffsetMin: time.utcOffsetMin, by };
    if (type === SLEEP)
      return void found.push({ is: 'sleepStage', ...start, end, row: line, stage: stageOf(value) });

    const figures = new FigureReader(cells, conventions);
    const records = recordsOfRow(figures, {
      start,
      end,
      day: start,
      row: line,
      partial: true,
      stepIntervals: true,
    });
    found.push(...records);
    if (records.length === 0) skip(figures.problems[0] ?? 'No values', line);
    else for (const problem of figures.problems) report.skip(content.name, 'value', problem, line);
  }

  function openRecord(attributes: Attributes, line: number): void {
    const { type = '', value = '', unit = 'no unit' } = attributes;
    // Every record inside a correlation is also listed by itself. Only the pairing of pressures is news.
    if (inCorrelation && !outer) return;
    if (type === SLEEP) return add({ attributes, line, cells: {} });
    const named = namedCell(type.replace(TYPE_PREFIX, ''), value, unit || 'no unit');
    if (!named.ok) return skip(named.failure, line);
    const [role, cell] = named.value;
    if (outer && inCorrelation) outer.cells[role] = cell;
    else add({ attributes, line, cells: { [role]: cell } });
  }

  const pieces = walkXml(content, 'HealthData', {
    open(name, attributes, line) {
      if (name === 'Record') openRecord(attributes, line);
      else if (name === 'Workout')
        outer = { attributes, line, cells: workoutCells(attributes), energies: [] };
      else if (name === 'Correlation') {
        inCorrelation = true;
        if (attributes.type === PRESSURE) outer = { attributes, line, cells: {}, energies: [] };
      } else if (name === 'WorkoutStatistics' && outer) addStatistic(outer, attributes);
    },
    close(name) {
      if (name !== 'Workout' && name !== 'Correlation') return;
      if (outer) add(outer);
      outer = undefined;
      inCorrelation = false;
    },
  });
  while (!(await pieces.next()).done) yield found.splice(0);
}
