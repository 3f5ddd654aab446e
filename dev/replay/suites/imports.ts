import { type Moment, wallTimeOf } from '@health/domain/time/moment';
import type { Found } from '@health/files/import/found';
import { unitNamed } from '@health/files/import/vocabulary/units';
import { Refusal } from '@health/files/source/refusal';
import { fileAt } from '../../transfer/nodeFiles';
import { type AnswersByTopic, readWhole } from '../../transfer/readWhole';

interface ImportCase {
  file: string;
  answers?: AnswersByTopic & { originalFileName?: string; personHeightCm?: number; personName?: string };
}

const localTimeOf = (moment: Moment): string => new Date(wallTimeOf(moment)).toISOString().slice(0, 19);

/** Sessions and markers are not single figures, so this listing has no form for them. */
function figuresOf(found: Found): [values: Record<string, number | undefined>, details?: object] {
  switch (found.is) {
    case 'reading':
      return [found.values, { flags: found.flags, note: found.note }];
    case 'figure':
      return [{ [found.type]: found.value }];
    case 'heartRate':
      return [{ hr: Math.round(found.value) }];
    case 'steps':
      return [
        { steps: found.value },
        { endLocalTime: localTimeOf({ ...found, at: found.endAt }), source: found.by },
      ];
    case 'sleep':
      return [
        { sleepInBedMin: found.inBedMin, sleepAsleepMin: found.asleepMin, sleepAwakenings: found.awakenings },
        { endLocalTime: found.end && localTimeOf(found.end) },
      ];
    case 'food': {
      const { is, at, by, row, kcal, ...details } = found;
      return [{ foodKcal: kcal }, details];
    }
    default:
      return [{}];
  }
}

function recordsOf(found: Found): object[] {
  const [values, details] = figuresOf(found);
  const { utcOffsetMin, dateOnly } = found;
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([type, value]) => {
      const basis = found.is === 'reading' && type === 'musclePct' ? (found.basis ?? 'unknown') : undefined;
      return { type, value, localTime: localTimeOf(found), utcOffsetMin, dateOnly, basis, ...details };
    });
}

/** A file's figures, read with UTC as the home zone. */
export async function answer({ file, answers = {} }: ImportCase): Promise<object> {
  try {
    const { found, report } = await readWhole(fileAt(file, answers.originalFileName), {
      height: answers.personHeightCm?.toString(),
      person: answers.personName,
      ...answers,
      weightUnit: unitNamed(answers.weightUnit ?? ''),
    });
    const questions = report.openQuestions.map(({ topic, example, options }) => ({
      topic,
      example,
      options,
    }));
    if (questions.length > 0) return { questions };
    if (found.length > 0) return found.flatMap(recordsOf);
    return { error: 'Nothing was found', skipped: [...report.skipped.values()].map(({ reason }) => reason) };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}
