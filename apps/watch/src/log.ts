import type { LogEntry, LogStatus } from '@health/bluetooth/wearables/bangle/protocol';
import { send, storage, type StorageFile } from './firmware';

// A page stays within one 40 kB block of flash, so the whole log takes at most 2.6 MB of the 8.
const FULL_PAGE_BYTES = 39_000;
const MAX_PAGES = 64;
/** A position in the log is its page times this, plus the bytes into that page. */
const PAGE_SPAN = 40_000;
const PREFIX = 'htracker.log';
const SKIP_BYTES = 1024;
const LINES_PER_TURN = 8;

let knownPages: number[] | undefined;
let appending: { file: StorageFile; length: number } | undefined;
let currentFetch = 0;

const open = (page: number, mode: 'r' | 'a'): StorageFile => storage.open(PREFIX + page, mode);

function pages(): number[] {
  if (!knownPages) {
    knownPages = storage
      .list(/^htracker\.log/, { sf: true })
      .map((name) => parseInt(name.slice(PREFIX.length), 10));
    knownPages.sort((a, b) => a - b);
  }
  return knownPages;
}

const lastPage = (): number => pages()[pages().length - 1] || 0;

export const extent = (): Pick<LogStatus, 'start' | 'end'> => ({
  start: (pages()[0] || 0) * PAGE_SPAN,
  end: lastPage() * PAGE_SPAN + open(lastPage(), 'r').getLength(),
});

export function append(entry: LogEntry): void {
  if (pages().length === 0) pages().push(0);
  if (!appending) appending = { file: open(lastPage(), 'a'), length: open(lastPage(), 'r').getLength() };
  if (appending.length >= FULL_PAGE_BYTES) {
    pages().push(lastPage() + 1);
    while (pages().length > MAX_PAGES) open(pages().shift() || 0, 'r').erase();
    appending = { file: open(lastPage(), 'a'), length: 0 };
  }
  const json = JSON.stringify(entry);
  const line = json + '*' + E.CRC32(json) + '\n';
  appending.file.write(line);
  appending.length += line.length;
}

export function erase(): void {
  pages().forEach((page) => open(page, 'r').erase());
  knownPages = appending = undefined;
}

/** Sends the rest of one page, a few lines at a time so that logging carries on. A newer fetch ends it. */
export function fetch(request: number, position: number): void {
  const page = Math.floor(position / PAGE_SPAN);
  const file = open(page, 'r');
  let reached = position;
  for (let left = position % PAGE_SPAN; left > 0; left -= SKIP_BYTES) file.read(Math.min(left, SKIP_BYTES));
  const thisFetch = ++currentFetch;

  function sendSome(): void {
    if (currentFetch !== thisFetch) return;
    for (let i = 0; i < LINES_PER_TURN; i++) {
      const line = file.readLine();
      if (!line) return send({ re: request, value: page < lastPage() ? (page + 1) * PAGE_SPAN : reached });
      reached += line.length;
      Bluetooth.println((i === 0 ? '\r\n' : '') + line.trim());
    }
    setTimeout(sendSome, 0);
  }
  sendSome();
}
