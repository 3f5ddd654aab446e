// What the phone and the watch app say to each other. Both compile against these types.

export interface WatchApp {
  version: number;
  /** Each file's content by name, in the order of writing. */
  files: Record<string, string>;
}

/** One worn minute. Its names are short because every byte crosses a slow link. */
export interface MinuteEntry {
  /** Minutes since 1970, UTC. */
  t: number;
  /** The watch's UTC offset in minutes. */
  z: number;
  /** Movement in each half minute. */
  m: [number, number];
  /** Six epochs, unless the wrist was still. */
  e?: [steps: number, intensityMg: number, tiltDecideg: number][];
  h?: [second: number, bpm: number][];
}

interface CaloriesEntry {
  at: number;
  z: number;
  kcal: number;
}

/** Stored and sent as a line of JSON, an asterisk and the JSON's CRC-32. */
export type LogEntry = MinuteEntry | CaloriesEntry;

export interface LogStatus {
  version: number;
  /** Changes when the log is erased, and positions start again. */
  logId: number;
  /** The positions between which the log still has lines. */
  start: number;
  end: number;
  /** When a phone gave the watch its present UTC offset, to within a day. */
  clockSetS: number;
}

/** The global `healthTracker` on the watch. */
export interface WatchCommands {
  status: () => LogStatus;
  /** Sends some lines from that position, then replies with the position after them. */
  fetch: (request: number, position: number) => void;
  setClock: (nowS: number, utcOffsetMin: number) => void;
  setLive: (live: boolean) => void;
  eraseLog: () => void;
  addCalories: (kcal: number) => void;
}

/** Every other line of JSON. */
export interface WatchMessage {
  /** The request that `value` answers, or that `failed`. */
  re?: number;
  value?: unknown;
  failed?: boolean;
  bpm?: number;
  /** The log has an entry that should not wait for the next sync. */
  news?: boolean;
}
