import type { Zone } from '@health/domain/time/clock';
import type { Found } from '@health/files/import/found';
import { joinParts } from '@health/files/import/plan/joinParts';
import { readFiles } from '@health/files/import/readFiles';
import { type Choices, Report, type Topic } from '@health/files/import/report';
import type { SourceFile } from '@health/files/source/sourceFile';

export type AnswersByTopic = Partial<Record<Topic, string>>;

const UTC: Zone = { utcOffsetMinAt: () => 0 };
// Fixed, so that a file reads the same on whatever day it is replayed.
const NOW = Date.UTC(2069, 0, 1);

/** Reads a small file as the app would, answering each question by its topic. */
export async function readWhole(
  file: SourceFile,
  answers: AnswersByTopic = {},
  homeZone = UTC,
): Promise<{ found: Found[]; report: Report }> {
  const choices: Choices = { answers: {}, roles: {} };
  for (;;) {
    const report = new Report();
    const batches: Found[][] = [];
    for await (const { found } of readFiles([file], { choices, homeZone, now: NOW, report }))
      batches.push(found);
    const answerable = report.openQuestions.filter(({ id, topic }) => choices.answers[id] !== answers[topic]);
    for (const { id, topic } of answerable) choices.answers[id] = answers[topic];
    if (answerable.length > 0) continue;
    if (report.openQuestions.length > 0) return { found: [], report };
    return {
      found: joinParts(batches.flat(), (reason, row) => report.skip(file.name, 'row', reason, row)),
      report,
    };
  }
}
