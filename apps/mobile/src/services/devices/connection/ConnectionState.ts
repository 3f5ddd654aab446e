import type { DeviceFailure } from '@health/bluetooth/gatt/failure';
import type { Link, Stop } from '@health/bluetooth/gatt/radio';
import type { DeviceSession } from '@health/bluetooth/lifecycle/driver';
import type { DeviceStatus } from '@health/bluetooth/lifecycle/status';
import { makeAutoObservable } from 'mobx';

export type SyncOutcome = 'synced' | 'asleep' | 'failed';

export type SyncRequest = (outcome: SyncOutcome) => void;

export interface OpenLink {
  link: Link;
  session: DeviceSession;
}

/** What is wanted of one device, and what its connection is doing. */
export class ConnectionState {
  activity: 'idle' | 'connecting' | 'syncing' | 'connected' = 'idle';
  progress: number | undefined = undefined;
  failure: DeviceFailure | undefined = undefined;
  /** The link that pairing made, which the first sync carries on with. */
  handedOver: OpenLink | undefined = undefined;
  requests: readonly SyncRequest[] = [];
  holds = 0;
  resting = false;
  /** The duration passed to the latest `rest` call. */
  restMs = 0;
  private restTimer: ReturnType<typeof setTimeout> | undefined = undefined;

  constructor() {
    makeAutoObservable(this, {}, { deep: false });
  }

  get status(): DeviceStatus {
    const { activity, progress, failure } = this;
    if (this.handedOver) return { phase: 'syncing' };
    if (activity === 'syncing' || activity === 'connected') return { phase: activity, progress };
    const sought = activity === 'connecting' || this.requests.length > 0 || this.holds > 0;
    return { phase: sought ? 'searching' : 'waiting', failure };
  }

  update(changes: Partial<ConnectionState>): void {
    Object.assign(this, changes);
  }

  hold(): Stop {
    let held = true;
    this.holds++;
    if (this.activity === 'idle') this.rest(0);
    return () => {
      if (held) this.update({ holds: this.holds - 1 });
      held = false;
    };
  }

  /** The device counts as asleep if nothing has been heard of it after `lookMs`. */
  request(lookMs: number): Promise<SyncOutcome> {
    return new Promise((resolve) => {
      const giveUp = setInterval(() => {
        if (this.activity !== 'idle') return;
        this.update({ requests: this.requests.filter((request) => request !== answer) });
        answer('asleep');
      }, lookMs);
      const answer: SyncRequest = (outcome) => {
        clearInterval(giveUp);
        resolve(outcome);
      };
      this.requests = [...this.requests, answer];
    });
  }

  /** Gives the way to answer all who are waiting now. Later requests wait for the next sync. */
  takeRequests(): SyncRequest {
    const taken = this.requests;
    this.requests = [];
    return (outcome) => taken.forEach((answer) => answer(outcome));
  }

  rest(ms: number): void {
    clearTimeout(this.restTimer);
    this.resting = ms > 0;
    this.restMs = ms;
    if (ms > 0 && Number.isFinite(ms)) this.restTimer = setTimeout(() => this.update({ resting: false }), ms);
  }
}
