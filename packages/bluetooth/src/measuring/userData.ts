import { ByteReader, u16Bytes, u32Bytes } from '../codecs/byteReader';
import { BluetoothError, unlessRefused } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import { type Attribute, attributes } from '../gatt/uuids';
import { openControlPoint } from './controlPoint';
import type { MeasuringHost } from './host';

export const userOpcodes = { register: 0x01, consent: 0x02, answer: 0x20 };
export const userResults = { success: 1, badParameter: 3, failed: 4, notAuthorised: 5 };

/** The control point of the User Data service, 0x2A9F. */
export interface UserControl {
  /** Resolves with the new user's slot. */
  register(code: number): Promise<number>;
  /** False for a wrong code or an empty slot, which the scale does not tell apart. */
  consent(slot: number, code: number): Promise<boolean>;
}

export function openUserControl(link: Link): UserControl {
  const ask = openControlPoint(link, attributes.userControl);
  const { register, consent, answer } = userOpcodes;
  return {
    async register(code) {
      // Once only: a second try could fill a second slot.
      const [result, slot] = await ask([register, ...u16Bytes(code)], [answer, register], 1);
      if (result === userResults.success && slot !== undefined && slot !== 0xff) return slot;
      throw new BluetoothError(result === userResults.failed ? 'slotsFull' : 'refused');
    },
    async consent(slot, code) {
      const [result] = await ask([consent, slot, ...u16Bytes(code)], [answer, consent], 3);
      if (result === userResults.notAuthorised || result === userResults.badParameter) return false;
      if (result === userResults.success) return true;
      // A busy scale: the next connection tries again, and nobody is registered twice.
      throw new BluetoothError('refused');
    },
  };
}

export async function writeIfOffered(
  link: Link,
  attribute: Attribute | undefined,
  bytes: number[],
): Promise<void> {
  if (attribute && link.has(attribute)) await unlessRefused(link.write(attribute, Uint8Array.from(bytes)));
}

/** A scale computes composition from these, and uses them only once their change counter has risen. */
export async function writeProfile(link: Link, host: MeasuringHost): Promise<void> {
  const profile = await host.getProfile();
  if (!profile) return;
  const [year = 0, month = 0, day = 0] = profile.birthDate.split('-').map(Number);
  await writeIfOffered(link, attributes.birthDate, [...u16Bytes(year), month, day]);
  await writeIfOffered(link, attributes.sex, [profile.sex === 'male' ? 0 : 1]);
  await writeIfOffered(link, attributes.height, u16Bytes(Math.round(profile.heightCm)));
  if (!link.has(attributes.changeCounter)) return;
  const counter = (await unlessRefused(link.read(attributes.changeCounter))) ?? new Uint8Array();
  await writeIfOffered(link, attributes.changeCounter, u32Bytes(new ByteReader(counter).u32() + 1));
}
