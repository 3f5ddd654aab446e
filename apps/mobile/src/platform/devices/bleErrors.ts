import { BluetoothError, type FailureReason } from '@health/bluetooth/gatt/failure';

/** react-native-ble-plx's `BleErrorCode` values. Importing the enum would load the native module. */
export const bleErrorCodes = {
  cancelled: 2,
  timedOut: 3,
  unauthorised: 101,
  poweredOff: 102,
  resetting: 104,
  connectionFailed: 200,
  disconnected: 201,
  notFound: 204,
  notConnected: 205,
  subscribeFailed: 403,
  characteristicNotFound: 404,
  locationOff: 601,
};

/** ATT insufficient authentication, authorisation and encryption, and Android's GATT_AUTH_FAIL. */
const BOND_STATUSES = [0x05, 0x08, 0x0f, 0x89];
const IOS_PEER_REMOVED_PAIRING = 14;
const IOS_ENCRYPTION_TIMED_OUT = 15;
/** `CBError` notConnected, connectionTimeout and peripheralDisconnected. */
const IOS_DISCONNECTION_CODES = [3, 6, 7];

const reasonByErrorCode: Record<number, FailureReason> = {
  [bleErrorCodes.cancelled]: 'cancelled',
  [bleErrorCodes.timedOut]: 'timedOut',
  [bleErrorCodes.unauthorised]: 'radioOff',
  [bleErrorCodes.poweredOff]: 'radioOff',
  [bleErrorCodes.resetting]: 'radioOff',
  [bleErrorCodes.connectionFailed]: 'unreachable',
  // iOS has assigned the peripheral a new identifier, so it must be paired again.
  [bleErrorCodes.notFound]: 'notBonded',
  [bleErrorCodes.disconnected]: 'disconnected',
  [bleErrorCodes.notConnected]: 'disconnected',
  // Only discovered characteristics are used, and the library removes those from its cache on disconnection.
  [bleErrorCodes.characteristicNotFound]: 'disconnected',
};

type ErrorCodes = Partial<
  Record<'errorCode' | 'attErrorCode' | 'iosErrorCode' | 'androidErrorCode', number | null>
>;

export const getErrorCode = (error: unknown): number => (error as ErrorCodes).errorCode ?? 0;

export function getFailureReason(error: unknown): FailureReason {
  if (error instanceof BluetoothError) return error.reason;
  const { attErrorCode, iosErrorCode, androidErrorCode } = error as ErrorCodes;
  if (iosErrorCode === IOS_PEER_REMOVED_PAIRING) return 'staleBond';
  if (iosErrorCode === IOS_ENCRYPTION_TIMED_OUT) return 'notBonded';

  // errorCode takes precedence: on a disconnection, Android's status 8 is a supervision timeout.
  const reason = reasonByErrorCode[getErrorCode(error)];
  if (reason) return reason;
  if (typeof iosErrorCode === 'number' && IOS_DISCONNECTION_CODES.includes(iosErrorCode))
    return 'disconnected';

  const status = attErrorCode ?? androidErrorCode;
  if (typeof status === 'number') return BOND_STATUSES.includes(status) ? 'notBonded' : 'refused';
  // On Android the library discards the ATT status of a failed subscription. A missing bond is the usual cause.
  return getErrorCode(error) === bleErrorCodes.subscribeFailed ? 'notBonded' : 'refused';
}
