import type { DeviceType } from '@health/domain/devices/deviceType';
import { SECOND_MS } from '@health/domain/time/durations';
import { type Attribute, attributeAt } from '../gatt/uuids';

/** A step does nothing on a device that lacks its characteristic. */
export type Step =
  | 'battery'
  | 'clock'
  /** Waits for the device to announce its time before setting it. */
  | 'announcedClock'
  | 'subscribe'
  | 'consent'
  | 'storedRecords';

/** How one family of cuffs, scales or thermometers differs from the standard. */
export interface Model {
  advertisedAs: RegExp;
  /** Gives the name to show. */
  label(advertisedName: string): string;
  /** What it is, for an advert that names no service. */
  types: readonly DeviceType[];
  /** In the order that the device needs. */
  steps: readonly Step[];
  pairingSteps?: readonly Step[];
  /** No device marks its last record, so this much silence ends a sync. */
  quietMs: number;
  /** It sends its whole memory on every connection. */
  resends: boolean;
  hint?: string;
  /** Makes a scale show a user's consent code. */
  userList?: Attribute;
  /** Makes a scale give its next weighing to the user who has consented. */
  weighNow?: Attribute;
  /** Its readings are in the maker's own format, even where it offers a standard characteristic. */
  unsupported?: true;
}

export const cuffTypes = ['bpUpperArm', 'bpWrist'] as const;

const spaced = (name: string): string => name.replaceAll('_', ' ').trim();

const standard: Model = {
  advertisedAs: /./,
  label: spaced,
  types: [],
  // Subscribing comes late because some devices then send everything and hang up.
  steps: ['battery', 'clock', 'subscribe', 'consent', 'storedRecords'],
  quietMs: 15 * SECOND_MS,
  resends: false,
};

const beurerScale = (advertisedAs: RegExp, service: number, userList: number, weighNow: number): Model => ({
  ...standard,
  advertisedAs,
  label: (name) => name.replace(/^BF/i, 'Beurer BF').replace(/^SBF/i, 'Sanitas SBF'),
  types: ['scale'],
  steps: ['subscribe', 'clock', 'battery', 'consent'],
  quietMs: 30 * SECOND_MS,
  userList: attributeAt(service, userList),
  weighNow: attributeAt(service, weighNow),
});

/** The first entry that matches the advertised name applies. */
const models: readonly Model[] = [
  {
    ...standard,
    advertisedAs: /renpho|ES-WBE28|xiaomi|^MI[ _]?SCALE|^MIB[CF]S|soehnle|^Shape ?\d|SBF ?70\b/i,
    types: ['scale'],
    unsupported: true,
  },
  {
    ...standard,
    advertisedAs: /^A&D|^boso/i,
    label: (name) => spaced(name.replace(/_[\dA-F]{6}$/i, '')),
    // It hangs up unless both come within about five seconds.
    steps: ['clock', 'subscribe', 'battery'],
    pairingSteps: ['clock', 'battery'],
    hint: 'Hold its button until it shows “Pr”',
  },
  {
    ...standard,
    advertisedAs: /^BLEsmart_|omron/i,
    label: (name) => name.replace(/^BLEsmart_.*(.{4})$/i, 'Omron $1'),
    steps: ['subscribe', 'announcedClock', 'battery', 'consent', 'storedRecords'],
    hint: 'Hold its Bluetooth button until “P” flashes',
  },
  {
    ...standard,
    advertisedAs: /\bS?B[MC] ?\d\d\b/i,
    label: (name) => name.replace(/^B(?=[MC])/i, 'Beurer B'),
    types: cuffTypes,
    resends: true,
    hint: 'If it shows a code, type that into your phone',
  },
  beurerScale(/\bBF ?(600|850)\b/i, 0xfff0, 0xfff2, 0xfff4),
  beurerScale(/\bBF ?500\b/i, 0xffff, 0xfff1, 0xfff4),
  beurerScale(/\b(BF ?(105|720|788|915|950|990|1000)|SBF ?7[2367])\b/i, 0xffff, 0x0001, 0x0006),
];

export const modelNamed = (advertisedName = ''): Model =>
  models.find(({ advertisedAs }) => advertisedAs.test(advertisedName)) ?? standard;
