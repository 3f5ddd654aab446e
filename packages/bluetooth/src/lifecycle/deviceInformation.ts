import { bytesToHex } from '@noble/hashes/utils.js';
import { decodeBattery } from '../codecs/battery';
import { optional, unlessRefused } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import { type Attribute, attributes } from '../gatt/uuids';
import type { Identity } from './driver';

/** Zeros, all ones, and the words that chip makers' sample firmware ships with. */
const PLACEHOLDER = /^(0*|f+|serial number)$/i;

const asText = (bytes: Uint8Array): string => new TextDecoder().decode(bytes).replaceAll('\0', '').trim();

/** A dropped link still fails: passing over a serial number would give the device a second identity. */
async function readIfOffered(link: Link, attribute: Attribute): Promise<Uint8Array> {
  const bytes = link.has(attribute) ? await unlessRefused(link.read(attribute)) : undefined;
  return bytes ?? new Uint8Array();
}

/** From the Device Information service. A device with no number of its own goes by its name. */
export async function readIdentity(link: Link, advertisedName = ''): Promise<Identity> {
  const model = asText(await readIfOffered(link, attributes.modelNumber));
  const serialNumber = asText(await readIfOffered(link, attributes.serialNumber));
  const systemId = bytesToHex(await readIfOffered(link, attributes.systemId));
  const firmware = asText(await readIfOffered(link, attributes.firmware));
  const serial = [serialNumber, systemId].find((text) => !PLACEHOLDER.test(text)) ?? advertisedName;
  return { model, serial, firmware };
}

/** Never fails. Working Omron cuffs report 0%, and a device that can answer is not flat, so that is unknown. */
export async function readBatteryPct(link: Link): Promise<number | undefined> {
  const bytes = link.has(attributes.battery) ? await optional(link.read(attributes.battery)) : undefined;
  const decoded = bytes && decodeBattery(bytes);
  return decoded?.ok && decoded.value.batteryPct > 0 ? decoded.value.batteryPct : undefined;
}
