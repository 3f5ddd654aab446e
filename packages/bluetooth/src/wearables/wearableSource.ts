import type { Clock } from '@health/domain/time/clock';
import type { Moment } from '@health/domain/time/moment';
import type { SampleOrigin, SamplesByStream } from '@health/domain/wearables/sample';
import type { Advert, Link } from '../gatt/radio';
import type { DeviceDriver, Identity, PairingDialog, SessionContext, SyncReport } from '../lifecycle/driver';

/** How far a wearable's log has been stored. */
export interface LogCursor {
  logId: number;
  position: number;
}

export interface QuickCalories {
  /** The same whenever, and to whichever phone, the entry is sent. */
  key: string;
  kcal: number;
  moment: Moment;
}

/** Stored as a whole or not at all. */
export interface WearableBatch {
  samples: SamplesByStream;
  quickCalories?: readonly QuickCalories[];
  cursor?: LogCursor;
}

export interface SyncRequest {
  cursor: LogCursor | undefined;
  save(batch: WearableBatch): Promise<void>;
  onProgress(fraction: number): void;
}

/** Hears `undefined` when the sensor loses the pulse. */
export type RateListener = (bpm: number | undefined) => void;

/** A watch, band or strap on one link. Expected failures are thrown as `BluetoothError`. */
export interface WearableSource {
  identify(): Promise<Identity>;
  /** `cursor` is set where this account has synced it on this phone before. */
  pair?(dialog: PairingDialog, cursor: LogCursor | undefined): Promise<void>;
  sync(request: SyncRequest): Promise<SyncReport>;
  /** Resolves with the way to stop. */
  startLive(onRate: RateListener): Promise<() => Promise<void>>;
}

export interface SourceContext extends SessionContext {
  clock: Clock;
  /** Unguessable, as passkeys come from it. */
  randomId(): string;
}

/** One family of wearables. */
export interface WearableKind extends Pick<DeviceDriver, 'staysConnected' | 'restMs'> {
  type: Exclude<SampleOrigin['source'], 'import'>;
  /** The name to show, where the advert is of this family. */
  nameIn(advert: Advert): string | undefined;
  pairingSteps: readonly string[];
  wakeAdvice: string;
  /** How long a live rate stays on show without another. */
  rateLastsMs: number;
  open(link: Link, context: SourceContext): WearableSource;
}
