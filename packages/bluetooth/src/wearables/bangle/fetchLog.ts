import type { SyncRequest } from '../wearableSource';
import { batchOf, type Dating, entryIn } from './logLines';
import type { LogEntry, LogStatus } from './protocol';
import type { WatchConsole } from './watchConsole';

async function fetchPage(
  watch: WatchConsole,
  position: number,
): Promise<{ entries: LogEntry[]; damaged: boolean; next: number }> {
  const { value, lines } = await watch.collect<number>(
    (request) => `healthTracker.fetch(${request},${position})`,
  );
  const entries = lines.flatMap((line) => entryIn(line) ?? []);
  return { entries, damaged: entries.length < lines.length, next: value };
}

/** Stores the log a page at a time, each with its cursor, so a dropped link resumes where it stopped. */
export async function fetchLog(
  watch: WatchConsole,
  log: LogStatus,
  dating: Dating,
  { cursor, save, onProgress }: SyncRequest,
): Promise<void> {
  const resumable = cursor?.logId === log.logId && cursor.position <= log.end;
  const start = resumable ? Math.max(cursor.position, log.start) : log.start;
  for (let position = start; position < log.end;) {
    onProgress((position - start) / (log.end - start));
    const { entries, damaged, next } = await fetchPage(watch, position);
    // Damage on the air is gone at the second try. Damage in the watch's flash is passed over.
    if (damaged) entries.push(...(await fetchPage(watch, position)).entries);
    position = next > position ? next : log.end;
    await save({ ...batchOf(entries, dating), cursor: { logId: log.logId, position } });
  }
}
