import { fail, succeed } from '@health/domain/result';
import { hexToBytes } from '@noble/hashes/utils.js';
import { decodeBloodPressure } from '../codecs/bloodPressure';
import { type BodyComposition, decodeBodyComposition } from '../codecs/bodyComposition';
import type { Decoded } from '../codecs/byteReader';
import { decodeTemperature } from '../codecs/temperature';
import { decodeWeight } from '../codecs/weight';
import {
  fromBloodPressure,
  fromTemperature,
  fromWeight,
  type Measured,
  withComposition,
} from './measuredValues';
import type { RawPacket } from './rawPacket';

export type PacketBytes = Pick<RawPacket, 'channel' | 'hex'>;

/** The packets that one use of a device gave, and what they say. */
interface PacketGroup<Packet> {
  packets: [Packet, ...Packet[]];
  measured: Decoded<Measured>;
}

interface OpenGroup<Packet = unknown> extends Pick<PacketGroup<Packet>, 'packets'> {
  /** Absent while only body composition has come. */
  leading?: Decoded<Measured>;
  parts: BodyComposition[];
}

const read =
  <Packet>(decode: (bytes: Uint8Array) => Decoded<Packet>, convert: (packet: Packet) => Measured) =>
  (bytes: Uint8Array): Decoded<Measured> => {
    const decoded = decode(bytes);
    return decoded.ok ? succeed(convert(decoded.value)) : decoded;
  };

const readLeading = {
  bloodPressure: read(decodeBloodPressure, fromBloodPressure),
  weight: read(decodeWeight, fromWeight),
  temperature: read(decodeTemperature, fromTemperature),
};

const differ = (first: number | undefined, second: number | undefined, by: number): boolean =>
  Math.abs((first ?? NaN) - (second ?? NaN)) > by;

/** Composition belongs to the weight just before it, unless it names another person, time or weight. */
function belongsTo({ leading, parts }: OpenGroup, part: BodyComposition): boolean {
  const [first, second] = parts;
  if (first) return !second && first.multiPacket && part.multiPacket && first.bodyFatPct === part.bodyFatPct;
  if (!leading?.ok) return part.weightKg === undefined;
  const { kind, slot, deviceTime, values } = leading.value;
  return (
    kind === 'weight' &&
    !differ(slot, part.userId, 0) &&
    !differ(deviceTime, part.deviceTime, 60_000) &&
    !differ(values.weight, part.weightKg, 0.1)
  );
}

function measuredBy({ leading, parts }: OpenGroup): Decoded<Measured> {
  const weightKg = parts.find((part) => part.weightKg !== undefined)?.weightKg;
  const weighed = leading ?? (weightKg === undefined ? fail('malformed') : succeed(fromWeight({ weightKg })));
  return weighed.ok && parts.length > 0 ? succeed(withComposition(weighed.value, parts)) : weighed;
}

/** Decodes one connection's packets, in the order of arrival, and joins each weight with its composition. */
export function groupPackets<Packet extends PacketBytes>(packets: readonly Packet[]): PacketGroup<Packet>[] {
  const groups: OpenGroup<Packet>[] = [];
  for (const packet of packets) {
    const bytes = hexToBytes(packet.hex);
    if (packet.channel !== 'bodyComposition') {
      groups.push({ packets: [packet], leading: readLeading[packet.channel](bytes), parts: [] });
      continue;
    }
    const part = decodeBodyComposition(bytes);
    const last = groups.at(-1);
    const afterWeight = last?.packets.at(-1)?.channel === 'weight';
    if (!part.ok) {
      // A failed composition beside a weight means that only the weight was taken.
      if (afterWeight && part.failure === 'failed') last.packets.push(packet);
      else groups.push({ packets: [packet], leading: part, parts: [] });
    } else if (last && (afterWeight || last.parts.length > 0) && belongsTo(last, part.value)) {
      last.packets.push(packet);
      last.parts.push(part.value);
    } else groups.push({ packets: [packet], parts: [part.value] });
  }
  return groups.map((group) => ({ packets: group.packets, measured: measuredBy(group) }));
}
