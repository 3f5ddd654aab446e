import { SECOND_MS } from '@health/domain/time/durations';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { BluetoothError, failedWith } from '../../gatt/failure';
import type { Link } from '../../gatt/radio';
import type { Attribute } from '../../gatt/uuids';
import { pause, within } from '../../gatt/waiting';
import type { WatchMessage } from './protocol';

const uartUuid = (part: number): string => `6e40000${part}-b5a3-f393-e0a9-e50e24dcca9e`;

/** The Nordic UART service. */
export const uart = {
  toWatch: { service: uartUuid(1), characteristic: uartUuid(2) },
  fromWatch: { service: uartUuid(1), characteristic: uartUuid(3) },
} satisfies Record<string, Attribute>;

export const PACKET_BYTES = 20;
export const control = { clearLine: '\x03', noEcho: '\x10', resume: '\x11', pause: '\x13' };

const QUIET_MS = 10 * SECOND_MS;
const CLEAR_LINE_DELAY_MS = 100;

/** The watch's JavaScript console. It takes one request at a time. */
export interface WatchConsole {
  /** The value of an expression. Fails once the watch has been silent for `quietMs`. */
  evaluate<Value>(expression: string, quietMs?: number): Promise<Value>;
  /** Runs code that sends its own reply, and gives that with the log lines that came before it. */
  collect<Value>(codeFor: (request: number) => string): Promise<{ value: Value; lines: string[] }>;
}

function messageIn(line: string): WatchMessage | undefined {
  try {
    return line.startsWith('{') && line.endsWith('}') ? (JSON.parse(line) as WatchMessage) : undefined;
  } catch {
    // Other apps on the watch print to the same console.
    return undefined;
  }
}

export function openWatchConsole(link: Link, onMessage: (message: WatchMessage) => void): WatchConsole {
  let pending: { request: number; lines: string[]; answer(reply: WatchMessage): void } | undefined;
  let lastRequest = 0;
  let unfinished = '';
  let resume: (() => void) | undefined;
  let resumed: Promise<void> | undefined;
  // An earlier link may have dropped in the middle of a line.
  let mustClearLine = true;

  function hear(line: string): void {
    const message = messageIn(line);
    if (message && pending && message.re === pending.request) pending.answer(message);
    else if (message) onMessage(message);
    else if (/[{*]/.test(line)) pending?.lines.push(line);
  }

  link.subscribe(uart.fromWatch, (bytes) => {
    const text = String.fromCharCode(...bytes);
    const [pausedAt, resumedAt] = [text.lastIndexOf(control.pause), text.lastIndexOf(control.resume)];
    if (pausedAt > resumedAt) resumed ??= new Promise((resolve) => (resume = resolve));
    if (resumedAt > pausedAt) {
      resume?.();
      resumed = undefined;
    }
    const lines = (unfinished + text.replaceAll(control.pause, '').replaceAll(control.resume, '')).split(
      '\n',
    );
    unfinished = lines.pop() ?? '';
    for (const line of lines) hear(line.trim());
  });

  /** The firmware handles Ctrl-C after the input that it has already buffered, and discards that input too. */
  async function clearInputLine(): Promise<void> {
    await link.write(uart.toWatch, utf8ToBytes(control.clearLine));
    await pause(CLEAR_LINE_DELAY_MS);
  }

  async function writeLine(code: string): Promise<void> {
    if (mustClearLine) await clearInputLine();
    const bytes = utf8ToBytes(`${control.noEcho}${code}\n`);
    mustClearLine = true;
    for (let from = 0; from < bytes.length; from += PACKET_BYTES) {
      if (resumed) await within(link, QUIET_MS, resumed);
      await link.write(uart.toWatch, bytes.subarray(from, from + PACKET_BYTES));
    }
  }

  async function collect<Value>(
    codeFor: (request: number) => string,
    quietMs = QUIET_MS,
  ): Promise<{ value: Value; lines: string[] }> {
    const request = ++lastRequest;
    const lines: string[] = [];
    const answered = new Promise<WatchMessage>((answer) => (pending = { request, lines, answer }));
    const whileLinesArrive = (heard: number): Promise<WatchMessage> =>
      within(link, quietMs, answered).catch((error: unknown) => {
        if (failedWith(error, 'timedOut') && lines.length > heard) return whileLinesArrive(lines.length);
        throw error;
      });
    await writeLine(codeFor(request));
    const { value, failed } = await whileLinesArrive(0);
    mustClearLine = false;
    pending = undefined;
    if (failed)
      throw new BluetoothError(
        'refused',
        'The watch could not do that. Its storage may be full: remove an app from it and try again.',
      );
    return { value: value as Value, lines };
  }

  return {
    collect,
    async evaluate<Value>(expression: string, quietMs?: number) {
      const reply = (fields: string): string => `Bluetooth.println("\\r\\n"+JSON.stringify({${fields}}))`;
      const codeFor = (request: number): string =>
        `try{${reply(`re:${request},value:(${expression})`)}}catch(e){${reply(`re:${request},failed:true`)}}`;
      return (await collect<Value>(codeFor, quietMs)).value;
    },
  };
}
