import type { Device } from '@health/domain/devices/device';
import type { DeviceType } from '@health/domain/devices/deviceType';
import type { Advert, Link } from '../gatt/radio';

/** What an advert says about a device. */
export interface Recognition {
  /** What it may be. A cuff does not say whether it is for the arm or the wrist. */
  types: readonly DeviceType[];
  /** As the user should see it. */
  name: string;
  /** Shown under the name while pairing. */
  hint?: string;
  unsupported?: boolean;
}

/** Model and serial make the device's id, so they must read the same from every phone. */
export interface Identity {
  model: string;
  serial: string;
  firmware: string;
}

export interface PairingMessage {
  title: string;
  message: string;
  /** Shown large, for the user to type into the system's pairing request. */
  passkey?: string;
}

/** The user's side of pairing. A question rejects if they leave or the link ends. */
export interface PairingDialog {
  /** `choices` maps each answer to its button's label. The first is the main one. */
  ask<Answer extends string>(question: PairingMessage, choices: Record<Answer, string>): Promise<Answer>;
  askNumber(question: PairingMessage, field: { label: string; min: number; max: number }): Promise<number>;
  /** Stays on screen while the driver carries on. */
  show(message: PairingMessage): void;
  /** Tells the user what to do next, on the page that confirms the pairing. */
  showOnceDone?(nextStep: string): void;
}

export interface SyncReport {
  batteryPct?: number;
  firmware?: string;
  /** Replaces the driver's usual rest, this once. */
  restMs?: number;
}

/** A driver's side of one link. The lifecycle calls one method at a time, and closes the link itself. */
export interface DeviceSession {
  /** Pairing's first step. */
  identify(dialog: PairingDialog): Promise<Identity>;
  /** The device is stored only once this resolves, so it must include a protected operation. A sync follows. */
  pair(device: Device, dialog: PairingDialog): Promise<void>;
  /** Fetches and stores what the device holds. Progress runs from 0 to 1. */
  sync(device: Device, onProgress: (fraction: number) => void): Promise<SyncReport>;
  /** Called on each link while the device is held. Its result is called if the hold ends before the link. */
  startLive?(device: Device): Promise<() => Promise<void>>;
}

export interface SessionContext {
  advertisedName: string | undefined;
  /** For a connected device that announces something new. */
  requestSync(): void;
}

/** All that differs between families of devices. Expected failures are thrown as `BluetoothError`. */
export interface DeviceDriver {
  /** No two drivers share a type. */
  types: readonly DeviceType[];
  recognise(advert: Advert): Recognition | undefined;
  /** What the user does to make a device of this type ready to pair. */
  pairingSteps(type: DeviceType): readonly string[];
  /** Shown when "Sync now" finds the device asleep or out of reach. */
  wakeAdvice(type: DeviceType): string;
  /** Keeps the link between syncs, for as long as the app is listening. */
  staysConnected: boolean;
  /** The pause between two syncs that nobody asked for. */
  restMs: number;
  open(link: Link, context: SessionContext): DeviceSession;
}
