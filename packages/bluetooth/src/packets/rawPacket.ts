import type { Moment } from '@health/domain/time/moment';

/** The characteristics that carry results, by their names in `attributes`. */
export const channels = ['bloodPressure', 'weight', 'bodyComposition', 'temperature'] as const;

export type Channel = (typeof channels)[number];

/** Bytes as they arrived, with all that is needed to read them after a restart. */
export interface RawPacket {
  id: string;
  deviceId: string;
  /** Shared by the packets of one connection. */
  linkId: string;
  sequence: number;
  connectedAt: number;
  arrived: Moment;
  channel: Channel;
  hex: string;
  /** The device sends its whole memory on every connection. */
  resends: boolean;
}
