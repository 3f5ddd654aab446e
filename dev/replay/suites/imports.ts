import { type Moment, wallTimeOf } from '@health/domain/time/moment';
import type { ParsedRecord } from '@health/files/import/parsedRecord';
import { parseUnit } from '@health/files/import/vocabulary/units';
import { UserFacingError } from '@health/files/source/errors';
import { openSourceFile } from '../../transfer/nodeFiles';
import { type AnswersByTopic, readAllRecords } from '../../transfer/readAllRecords';

interface ImportCase {
  file: string;
  answers?: AnswersByTopic & { originalFileName?: string; personHeightCm?: number; personName?: string };
}

const formatLocalTime = (moment: Moment): string => new Date(wallTimeOf(moment)).toISOString().slice(0, 19);

/** Returns no values for sessions and markers, which the replay output cannot represent. */
function extractValues(record: ParsedRecord): [values: Record<string, number | undefined>, details?: object] {
  switch (record.is) {
    case 'reading':
      return [record.values, { flags: record.flags, note: record.note }];
    case 'figure':
      return [{ [record.type]: record.value }];
    case 'heartRate':
      return [{ hr: Math.round(record.value) }];
    case 'steps':
      return [
        { steps: record.value },
        { endLocalTime: formatLocalTime({ ...record, at: record.endAt }), source: record.by },
      ];
    case 'sleep':
      return [
        {
          sleepInBedMin: record.inBedMin,
          sleepAsleepMin: record.asleepMin,
          sleepAwakenings: record.awakenings,
        },
        { endLocalTime: record.end && formatLocalTime(record.end) },
      ];
    case 'food': {
      const { is, at, by, row, kcal, ...details } = record;
      return [{ foodKcal: kcal }, details];
    }
    default:
      return [{}];
  }
}

function toOutputRecords(record: ParsedRecord): object[] {
  const [values, details] = extractValues(record);
  const { utcOffsetMin, dateOnly } = record;
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([type, value]) => {
      const basis = record.is === 'reading' && type === 'musclePct' ? (record.basis ?? 'unknown') : undefined;
      return { type, value, localTime: formatLocalTime(record), utcOffsetMin, dateOnly, basis, ...details };
    });
}

/** Returns the values parsed from `file`, with UTC as the home zone. */
export async function answer({ file, answers = {} }: ImportCase): Promise<object> {
  try {
    const { records, report } = await readAllRecords(openSourceFile(file, answers.originalFileName), {
      height: answers.personHeightCm?.toString(),
      person: answers.personName,
      ...answers,
      weightUnit: parseUnit(answers.weightUnit ?? ''),
    });
    const questions = report.openQuestions.map(({ topic, example, options }) => ({
      topic,
      example,
      options,
    }));
    if (questions.length > 0) return { questions };
    if (records.length > 0) return records.flatMap(toOutputRecords);
    return { error: 'Nothing was found', skipped: [...report.skipped.values()].map(({ reason }) => reason) };
  } catch (error) {
    if (error instanceof UserFacingError) return { error: error.message };
    throw error;
  }
}
