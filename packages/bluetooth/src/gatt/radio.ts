import type { FailureReason } from './failure';
import type { Attribute, Uuid } from './uuids';

export type Stop = () => void;

export type RadioState =
  | 'starting'
  /** The user has not been asked for permission yet. */
  | 'unasked'
  | 'denied'
  | 'off'
  /** Android 11 and earlier scan only while Location is switched on. */
  | 'locationOff'
  | 'unsupported'
  | 'ready';

export type SettingsPage = 'bluetooth' | 'location' | 'permissions';

export interface Advert {
  /** Differs from phone to phone, so it is never synced. */
  bleId: string;
  name?: string;
  services: readonly Uuid[];
  /** Starts with the company's number. */
  manufacturerData?: Uint8Array;
}

/** One connection, with its services discovered. Operations reject with a `BluetoothError`. */
export interface Link {
  has(attribute: Attribute): boolean;
  /** Resolves only after every earlier subscription has taken effect. */
  read(attribute: Attribute): Promise<Uint8Array>;
  /** Waits for the device's acknowledgement where the characteristic offers one. */
  write(attribute: Attribute, bytes: Uint8Array): Promise<void>;
  /** Gives no sign of when it takes effect. A subscription that the device refuses closes the link. */
  subscribe(attribute: Attribute, onValue: (bytes: Uint8Array) => void): Stop;
  /** Called once, whichever side ends the link, and at once if it has ended already. */
  onClose(listener: (reason: FailureReason) => void): Stop;
  close(): Promise<void>;
}

export interface ConnectOptions {
  /** Without one, the connection stays pending until the device wakes. */
  timeoutMs?: number;
  /** Gives up connecting. It has no effect on a link that is already made. */
  signal: AbortSignal;
}

/** The GATT port: all that the app asks of the phone's Bluetooth. */
export interface Radio {
  /** How a sleeping device is awaited: iOS keeps a connection pending, and Android scans. */
  waitsBy: 'connecting' | 'scanning';
  /** Reports the present state too. */
  watchState(listener: (state: RadioState) => void): Stop;
  requestPermission(): Promise<void>;
  openSettings(page: SettingsPage): Promise<void>;
  /** One scan at a time. With no services it hears every device. */
  scan(services: readonly Uuid[], onAdvert: (advert: Advert) => void): Stop;
  connect(bleId: string, options: ConnectOptions): Promise<Link>;
}
