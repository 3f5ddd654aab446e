import { ByteReader } from '../codecs/byteReader';
import { optional, unlessRefused } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import { type Attribute, attributes, shortUuid } from '../gatt/uuids';
import { channels } from '../packets/rawPacket';
import { openControlPoint } from './controlPoint';

const characteristic = shortUuid(0x2a52);

export const omronRecordAccess: Attribute = {
  service: '5df5e817-a945-4f81-89c0-3d4e9759c07c',
  characteristic,
};

const places = [
  omronRecordAccess,
  ...channels.map((channel) => ({ ...attributes[channel], characteristic })),
];

const COUNT_ALL = [0x04, 0x01];
const COUNT_ANSWER = [0x05, 0x00];
const REPORT_ALL = [0x01, 0x01];

/** Asks the Record Access Control Point for every stored record. Nothing is ever deleted through it. */
export async function requestStoredRecords(link: Link, onCount: (count: number) => void): Promise<void> {
  const attribute = places.find((place) => link.has(place));
  if (!attribute) return;
  // Besides giving progress, the count proves that the subscriptions are active before the records flow.
  const count = await optional(openControlPoint(link, attribute)(COUNT_ALL, COUNT_ANSWER, 2));
  if (count) onCount(new ByteReader(count).u16());
  await unlessRefused(link.write(attribute, Uint8Array.from(REPORT_ALL)));
}
