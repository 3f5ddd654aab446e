import type { Channel } from '@health/bluetooth/packets/rawPacket';

/** The 16-bit UUIDs of the vendor service on a Beurer or Sanitas scale. */
export interface VendorService {
  service: number;
  userList: number;
  weighNow: number;
}

/** The documented protocol behaviour of the model that a simulated device represents. */
export interface Behaviour {
  name: string;
  serial: string;
  channels: readonly Channel[];
  /**
   * `demanded`: disconnects after five seconds unless the time is written before the subscription.
   * `announced`: accepts a time write only after notifying its own time. `hidden`: timestamps readings but
   * has no clock characteristic.
   */
  clock: 'settable' | 'demanded' | 'announced' | 'readOnly' | 'hidden' | 'none';
  /** With `none`, a reading is retained only while the device advertises. */
  memory: 'erases' | 'resends' | 'none';
  /** The request that is required, after the subscription, before stored records are sent. */
  gate?: 'recordAccess' | 'consent';
  vendorService?: VendorService;
  /** The delay between the last packet and the disconnection. */
  idleTimeoutMs: number;
  batteryPct?: number;
  manufacturerData?: Uint8Array;
}

const noIdleTimeout = { idleTimeoutMs: 0 };

export const behaviours = {
  andCuff: {
    ...noIdleTimeout,
    name: 'A&D_UA-651BLE_5C31A0',
    serial: '5170900417',
    channels: ['bloodPressure'],
    clock: 'demanded',
    memory: 'erases',
    batteryPct: 82,
  },
  omronCuff: {
    name: 'BLEsmart_0000011FEC21E5A17B42',
    serial: '20240301542',
    channels: ['bloodPressure'],
    clock: 'announced',
    memory: 'erases',
    gate: 'recordAccess',
    idleTimeoutMs: 500,
    batteryPct: 0,
    manufacturerData: Uint8Array.of(0x0e, 0x02, 0x01, 0b10_1001),
  },
  beurerCuff: {
    ...noIdleTimeout,
    name: 'Beurer BM85',
    serial: '85-002291',
    channels: ['bloodPressure'],
    clock: 'settable',
    memory: 'resends',
    batteryPct: 15,
  },
  beurerScale: {
    name: 'BF720',
    serial: '720-118346',
    channels: ['weight', 'bodyComposition'],
    clock: 'settable',
    memory: 'erases',
    gate: 'consent',
    vendorService: { service: 0xffff, userList: 0x0001, weighNow: 0x0006 },
    idleTimeoutMs: 1000,
    batteryPct: 64,
  },
  andScale: {
    ...noIdleTimeout,
    name: 'A&D_UC-352BLE_0E77C4',
    serial: '5180200963',
    channels: ['weight'],
    clock: 'demanded',
    memory: 'erases',
    batteryPct: 100,
  },
  thermometer: {
    ...noIdleTimeout,
    name: 'Pyle PHTM60BTBL',
    serial: '',
    channels: ['temperature'],
    clock: 'none',
    memory: 'none',
    batteryPct: 47,
  },
} satisfies Record<string, Behaviour>;
