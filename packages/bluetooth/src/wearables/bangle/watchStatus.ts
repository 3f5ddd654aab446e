import type { LogStatus } from './protocol';
import type { WatchConsole } from './watchConsole';

export interface WatchStatus {
  firmware: string;
  batteryPct: number;
  nowS: number;
  /** Missing where our app is not installed. */
  log?: LogStatus;
}

export const readStatus = (watch: WatchConsole, quietMs?: number): Promise<WatchStatus> =>
  watch.evaluate(
    '{firmware:process.env.VERSION,batteryPct:E.getBattery(),nowS:getTime(),log:global.healthTracker&&healthTracker.status()}',
    quietMs,
  );
