import { type ClockCheck, withCheck } from '@health/domain/devices/clockChecks';
import { SECOND_MS } from '@health/domain/time/durations';
import { currentMoment, wallTimeOf } from '@health/domain/time/moment';
import { ByteReader } from '../codecs/byteReader';
import { encodeCurrentTime, encodeDateTime, readDateTime } from '../codecs/time';
import { optional, unlessRefused } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import { type Attribute, attributes, shortUuid } from '../gatt/uuids';
import { within } from '../gatt/waiting';
import { channels } from '../packets/rawPacket';
import type { MeasuringHost } from './host';

const ANNOUNCEMENT_WAIT_MS = 3 * SECOND_MS;

/** A&D has no time service, and keeps a Date Time beside the measurement instead. */
export const dateTimeBeside = ({ service }: Attribute): Attribute => ({
  service,
  characteristic: shortUuid(0x2a08),
});

const clocks = [
  { attribute: attributes.currentTime, encode: encodeCurrentTime },
  ...channels.map((channel) => ({ attribute: dateTimeBeside(attributes[channel]), encode: encodeDateTime })),
];

const announcement = (link: Link, attribute: Attribute): Promise<Uint8Array | undefined> =>
  optional(within(link, ANNOUNCEMENT_WAIT_MS, new Promise((resolve) => link.subscribe(attribute, resolve))));

/** Reads the device's clock and then sets it. Resolves with whether the device took the time. */
export async function checkAndSetClock(
  link: Link,
  host: MeasuringHost,
  deviceId: string,
  when: 'atOnce' | 'onceAnnounced',
): Promise<boolean> {
  const clock = clocks.find(({ attribute }) => link.has(attribute));
  if (!clock) return false;

  const earlier = await host.getClockChecks(deviceId);
  const announced = when === 'onceAnnounced' ? await announcement(link, clock.attribute) : undefined;
  const bytes = announced ?? (await unlessRefused(link.read(clock.attribute)));
  const shown = bytes && readDateTime(new ByteReader(bytes));
  const now = currentMoment(host.clock);
  const check: ClockCheck = { ...now, aheadMs: shown === undefined ? undefined : shown - now.at, set: false };

  // Setting the clock destroys the only evidence of when the stored readings were taken, so that is saved first.
  await host.saveClockChecks(deviceId, withCheck(earlier, check));
  const time = clock.encode(wallTimeOf(currentMoment(host.clock)));
  const set = (await unlessRefused(link.write(clock.attribute, time).then(() => true))) ?? false;
  if (set) await host.saveClockChecks(deviceId, withCheck(earlier, { ...check, set }));
  return set;
}
