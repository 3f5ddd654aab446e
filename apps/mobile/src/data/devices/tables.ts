import type { Advert } from '@health/bluetooth/gatt/radio';
import type { RawPacket } from '@health/bluetooth/packets/rawPacket';
import type { ClockCheck } from '@health/domain/devices/clockChecks';
import type { HeldReading } from '@health/domain/devices/review';
import type { Identified, LocalTable } from '@health/domain/entities/definition';

/** How this phone reaches a device. Its id is the device's. */
export type DeviceAddress = Identified & Pick<Advert, 'bleId' | 'name' | 'services'>;

/** What came of the last connection that brought anything new. Its id is the device's. */
export interface SyncSummary extends Identified {
  linkId: string;
  saved: number;
  failed: number;
  /** Adds up over connections until the user dismisses it, because each may be a lost reading. */
  malformed: number;
  otherUsers: boolean;
}

export const deviceAddresses: LocalTable<DeviceAddress> = { name: 'deviceAddresses' };

export const deviceClocks: LocalTable<Identified & { checks: ClockCheck[] }> = { name: 'deviceClocks' };

/** These may be a housemate's, so they are dropped as soon as they have been read. */
export const rawPackets: LocalTable<RawPacket> = { name: 'rawPackets' };

/** The review inbox. */
export const heldReadings: LocalTable<HeldReading> = { name: 'heldReadings' };

/** The ids of discarded readings and reported faults, so that a resend does not raise them again. */
export const dismissedReadings: LocalTable = { name: 'dismissedReadings' };

export const syncSummaries: LocalTable<SyncSummary> = { name: 'deviceSyncSummaries' };

export const deviceTables: LocalTable[] = [
  deviceAddresses,
  deviceClocks,
  rawPackets,
  heldReadings,
  dismissedReadings,
  syncSummaries,
];
