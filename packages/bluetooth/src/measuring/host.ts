import type { ClockCheck } from '@health/domain/devices/clockChecks';
import type { DeviceUser } from '@health/domain/devices/deviceUser';
import type { Delivery } from '@health/domain/devices/readingTimes';
import type { UserProfile } from '@health/domain/profile/profile';
import type { Clock } from '@health/domain/time/clock';
import type { RawPacket } from '../packets/rawPacket';

/** What a session with a cuff, scale or thermometer needs from the app. Writes are durable once they resolve. */
export interface MeasuringHost {
  clock: Clock;
  randomId(): string;
  /** Settles what earlier connections left behind. It fails while the phone cannot store anything. */
  recover(deviceId: string): Promise<void>;
  savePacket(packet: RawPacket): Promise<void>;
  /** Turns a connection's saved packets into readings. Resolves with the number that had not been seen before. */
  settle(linkId: string, state: Delivery['state'], linkOpen: boolean): Promise<number>;
  getClockChecks(deviceId: string): Promise<ClockCheck[]>;
  saveClockChecks(deviceId: string, checks: ClockCheck[]): Promise<void>;
  getUser(deviceId: string): Promise<DeviceUser>;
  updateUser(deviceId: string, changes: Partial<DeviceUser>): Promise<void>;
  getProfile(): Promise<Pick<UserProfile, 'birthDate' | 'sex' | 'heightCm'> | undefined>;
}
