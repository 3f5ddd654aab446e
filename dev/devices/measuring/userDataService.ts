import { ByteReader } from '@health/bluetooth/codecs/byteReader';
import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { attributeAt, attributes } from '@health/bluetooth/gatt/uuids';
import { userOpcodes, userResults } from '@health/bluetooth/measuring/userData';
import type { PeripheralConnection, SimulatedCharacteristic } from '../radio/peripheral';
import type { VendorService } from './behaviours';

const SLOT_COUNT = 8;
const profileFields = ['birthDate', 'sex', 'height', 'changeCounter'] as const;

export type ScaleUser = { code: number } & Partial<Record<(typeof profileFields)[number], number[]>>;

export interface ScaleState {
  /** Slot 1 is at index 0. */
  users: ScaleUser[];
  /** The slot to which the next measurement is assigned. */
  weighsNextAs?: number;
  displayedCode?: number;
}

/** Creates the User Data service, with Beurer's two vendor characteristics if `vendorService` is set. */
export function createUserDataService(
  scale: ScaleState,
  vendorService: VendorService | undefined,
  connection: PeripheralConnection,
  onConsent: (slot: number) => void,
): SimulatedCharacteristic[] {
  let consentedSlot = 0;
  function getConsentedUser(): ScaleUser {
    const user = scale.users[consentedSlot - 1];
    if (!user) throw new BluetoothError('refused');
    return user;
  }

  function executeRequest(opcode: number, request: ByteReader): number[] {
    if (opcode === userOpcodes.register)
      return scale.users.length < SLOT_COUNT
        ? [userResults.success, scale.users.push({ code: request.u16() })]
        : [userResults.failed];
    const slot = request.u8();
    if (scale.users[slot - 1]?.code !== request.u16()) return [userResults.notAuthorised];
    consentedSlot = slot;
    onConsent(slot);
    return [userResults.success];
  }

  function handleControlWrite(bytes: Uint8Array): void {
    const request = new ByteReader(bytes);
    const opcode = request.u8();
    connection.send(
      attributes.userControl,
      Uint8Array.of(userOpcodes.answer, opcode, ...executeRequest(opcode, request)),
    );
  }

  const createVendorCharacteristics = ({
    service,
    userList,
    weighNow,
  }: VendorService): SimulatedCharacteristic[] => [
    {
      attribute: attributeAt(service, userList),
      write: ([byte = 0]) => void (scale.displayedCode = scale.users[byte - 0x11]?.code),
    },
    { attribute: attributeAt(service, weighNow), write: () => void (scale.weighsNextAs = consentedSlot) },
  ];

  return [
    { attribute: attributes.userControl, write: handleControlWrite },
    ...(vendorService ? createVendorCharacteristics(vendorService) : []),
    ...profileFields.map((field): SimulatedCharacteristic => ({
      attribute: attributes[field],
      read: () => Uint8Array.from(getConsentedUser()[field] ?? []),
      write: (bytes) => void (getConsentedUser()[field] = [...bytes]),
    })),
  ];
}
