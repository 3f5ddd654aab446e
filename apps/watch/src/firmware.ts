import type { WatchCommands, WatchMessage } from '@health/bluetooth/wearables/bangle/protocol';

export interface StorageFile {
  read(length: number): string | undefined;
  readLine(): string | undefined;
  write(text: string): void;
  getLength(): number;
  erase(): void;
}

interface Storage {
  list(pattern: RegExp, filter: { sf: boolean }): string[];
  open(name: string, mode: 'r' | 'a'): StorageFile;
  readJSON<Value>(name: string, noExceptions: true): Value | undefined;
  writeJSON(name: string, value: object): void;
  erase(name: string): void;
}

declare function require(name: 'Storage'): Storage;
declare const global: { healthTracker: WatchCommands };

export const storage = require('Storage');

/** What the phone's console lines and the calorie screen can reach. */
export const shared = global;

/** The empty line sets it apart from any prompt that the console has printed. */
export function send(message: WatchMessage): void {
  Bluetooth.println('\r\n' + JSON.stringify(message));
}
