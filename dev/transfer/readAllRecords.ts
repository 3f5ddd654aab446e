import type { Zone } from '@health/domain/time/clock';
import type { ParsedRecord } from '@health/files/import/parsedRecord';
import { mergePartialRecords } from '@health/files/import/plan/mergePartialRecords';
import { readFiles } from '@health/files/import/readFiles';
import { type Choices, Report, type Topic } from '@health/files/import/report';
import type { SourceFile } from '@health/files/source/sourceFile';

export type AnswersByTopic = Partial<Record<Topic, string>>;

const UTC: Zone = { utcOffsetMinAt: () => 0 };
// Constant, so that the result does not depend on the current date.
const NOW = Date.UTC(2069, 0, 1);

/** Parses `file` into memory with the app's importer, resolving each question from `answers` by topic. */
export async function readAllRecords(
  file: SourceFile,
  answers: AnswersByTopic = {},
  homeZone = UTC,
): Promise<{ records: ParsedRecord[]; report: Report }> {
  const choices: Choices = { answers: {}, roles: {} };
  for (;;) {
    const report = new Report();
    const batches: ParsedRecord[][] = [];
    for await (const { records } of readFiles([file], { choices, homeZone, now: NOW, report }))
      batches.push(records);
    const answerable = report.openQuestions.filter(({ id, topic }) => choices.answers[id] !== answers[topic]);
    for (const { id, topic } of answerable) choices.answers[id] = answers[topic];
    if (answerable.length > 0) continue;
    if (report.openQuestions.length > 0) return { records: [], report };
    return {
      records: mergePartialRecords(batches.flat(), (reason, row) =>
        report.skip(file.name, 'row', reason, row),
      ),
      report,
    };
  }
}
