import { fail, type Result, succeed } from '@health/domain/result';
import type { RemoteFailure, RemoteStore } from '../remote/remoteStore';
import type { Outgoing, Replica } from './replica';

export type Round = Result<'more' | 'done', RemoteFailure>;

async function recover(replica: Replica, failure: RemoteFailure, outgoing?: Outgoing): Promise<Round> {
  const { reason } = failure;
  if (reason === 'historyChanged') {
    await replica.startOver();
    return succeed('more');
  }
  if (outgoing && (reason === 'tooLarge' || reason === 'invalid')) {
    // Halving a batch that was refused whole finds the record to blame.
    if (outgoing.records.length > 1) await outgoing.postpone();
    else await outgoing.setAside({ index: 0, reason, message: 'The request was refused' });
    return succeed('more');
  }
  // A slow link may only ever carry a smaller batch.
  if (reason === 'unreachable') await outgoing?.postpone();
  return fail(failure);
}

/** Pushes one batch and pulls one page, so that neither a long queue nor a long history holds up the other. */
export async function exchange(replica: Replica, remote: RemoteStore, signal?: AbortSignal): Promise<Round> {
  let cursor = await replica.getCursor();
  let remaining = 1;

  // A first pull sets the phone's clock and brings the profile, so it goes ahead of any push.
  const outgoing = cursor === undefined ? undefined : await replica.nextOutgoing();
  if (outgoing) {
    const reply = await remote.push({ records: outgoing.records, cursor }, signal);
    if (!reply.ok) return recover(replica, reply.failure, outgoing);
    await outgoing.acknowledge(reply.value);
    ({ cursor, remaining } = reply.value);
  }

  if (remaining > 0) {
    const page = await remote.pull(cursor, signal);
    if (!page.ok) return recover(replica, page.failure);
    await replica.receive(page.value);
    ({ remaining } = page.value);
  }
  return succeed(remaining > 0 || (await replica.hasWaiting()) ? 'more' : 'done');
}
