import type { DeviceType } from '@health/domain/devices/deviceType';
import { ByteReader, hasBit } from '../codecs/byteReader';
import type { Advert } from '../gatt/radio';
import { attributes } from '../gatt/uuids';
import type { Recognition } from '../lifecycle/driver';
import { type Channel, channels } from '../packets/rawPacket';
import { cuffTypes, modelNamed } from './models';

export const typesByChannel: Record<Channel, readonly DeviceType[]> = {
  bloodPressure: cuffTypes,
  weight: ['scale'],
  bodyComposition: ['scale'],
  temperature: ['earThermometer'],
};

const OMRON_COMPANY = 0x020e;

function isOmronInPairingMode(manufacturerData: Uint8Array): boolean {
  const reader = new ByteReader(manufacturerData);
  return reader.u16() === OMRON_COMPANY && reader.u8() === 1 && hasBit(reader.u8(), 3);
}

export function recognise({ name, services, manufacturerData }: Advert): Recognition | undefined {
  const model = modelNamed(name);
  const advertised = channels
    .filter((channel) => services.includes(attributes[channel].service))
    .flatMap((channel) => typesByChannel[channel]);
  const types = advertised.length > 0 ? advertised : model.types;
  if (types.length === 0) return undefined;
  return {
    types,
    name: model.label(name ?? ''),
    hint: manufacturerData && isOmronInPairingMode(manufacturerData) ? 'Ready to pair' : model.hint,
    unsupported: model.unsupported,
  };
}
