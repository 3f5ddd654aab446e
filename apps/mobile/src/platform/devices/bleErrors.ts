import { BluetoothError, type FailureReason } from '@health/bluetooth/gatt/failure';
import { SECOND_MS } from '@health/domain/time/durations';

/** react-native-ble-plx's codes. Importing its enums would load the native module, which tests cannot. */
export const bleCodes = {
  cancelled: 2,
  timedOut: 3,
  unauthorised: 101,
  poweredOff: 102,
  resetting: 104,
  connectionFailed: 200,
  disconnected: 201,
  alreadyConnected: 203,
  notFound: 204,
  notConnected: 205,
  locationOff: 601,
};

/** Android fails a protected operation while its pairing request is still open, for up to half a minute. */
export const BONDING_PAUSES_MS = [1, 4, 10, 15].map((seconds) => seconds * SECOND_MS);

/** Insufficient authentication, authorisation or encryption, and Android's own failed authentication. */
const BOND_STATUSES: unknown[] = [0x05, 0x08, 0x0f, 0x89];
const IOS_PEER_REMOVED_PAIRING = 14;
const IOS_ENCRYPTION_TIMED_OUT = 15;

const reasonByCode: Record<number, FailureReason> = {
  [bleCodes.cancelled]: 'cancelled',
  [bleCodes.timedOut]: 'timedOut',
  [bleCodes.unauthorised]: 'radioOff',
  [bleCodes.poweredOff]: 'radioOff',
  [bleCodes.resetting]: 'radioOff',
  [bleCodes.connectionFailed]: 'unreachable',
  // iOS has given the device a new identifier.
  [bleCodes.notFound]: 'notBonded',
  [bleCodes.disconnected]: 'disconnected',
  [bleCodes.notConnected]: 'disconnected',
};

type Codes = Partial<
  Record<'errorCode' | 'attErrorCode' | 'iosErrorCode' | 'androidErrorCode', number | null>
>;

export const codeOf = (error: unknown): number => (error as Codes).errorCode ?? 0;

export function reasonOf(error: unknown): FailureReason {
  if (error instanceof BluetoothError) return error.reason;
  const { attErrorCode, iosErrorCode, androidErrorCode } = error as Codes;
  if (iosErrorCode === IOS_PEER_REMOVED_PAIRING) return 'staleBond';
  if (iosErrorCode === IOS_ENCRYPTION_TIMED_OUT) return 'notBonded';
  // The code comes first: with a disconnection, Android's status 8 means out of range.
  return (
    reasonByCode[codeOf(error)] ??
    (BOND_STATUSES.includes(attErrorCode ?? androidErrorCode) ? 'notBonded' : 'refused')
  );
}
