import { SECOND_MS } from '../../time/durations';
import type { ActivitySession } from '../activitySession';
import type { DeletedSession } from '../deletedSession';
import { lengthMs, overlaps, type Span, spansOutside } from '../span';
import { type Effort, OPENING_MS } from './detectEfforts';

export interface NewEffort extends Effort {
  kindEdited?: boolean;
  /** It was part of a stored session, so a tombstone under its id was not the user's doing. */
  splitOff: boolean;
}

export interface Reconciled {
  /** Stored sessions with a new end or kind, whose figures are now out of date. */
  changed: ActivitySession[];
  added: NewEffort[];
  removed: ActivitySession[];
}

/** The same on every phone. A later `attempt` is for an id whose earlier session was merged away. */
export const detectedId = ({ startAt }: Span, attempt: number): string =>
  `auto-${startAt / SECOND_MS}-${attempt}`;

/** The user marked this time out, so nothing is detected in it. */
export const isMarkedOut = (session: DeletedSession & { importId?: string }): boolean =>
  session.detectedBy === 'manual' && !session.importId;

const startsInside = (inner: Span, outer: Span): boolean =>
  inner.startAt > outer.startAt && inner.startAt < outer.endAt;

/** Any other overlap may mean that this phone has only part of the session's samples. */
const isSupersededBy = (session: Span, effort: Span): boolean =>
  startsInside(session, effort) &&
  (session.startAt < effort.startAt + OPENING_MS || effort.endAt >= session.startAt + OPENING_MS);

const wasDeleted = (effort: Span, deleted: Span): boolean =>
  overlaps(effort, deleted) && (effort.startAt <= deleted.startAt || effort.endAt <= deleted.endAt);

/**
 * A stored session that no effort confirms is never simply dropped, because its samples may still be on
 * their way from another phone. It goes only when a longer effort or a manual session takes its place.
 */
function reviseSession(
  session: ActivitySession,
  efforts: readonly Effort[],
  manual: readonly Span[],
): ActivitySession | undefined {
  const same = efforts.find(({ startAt }) => startAt === session.startAt);
  if (same) return { ...session, endAt: same.endAt, kind: session.kindEdited ? session.kind : same.kind };
  if (efforts.some((effort) => isSupersededBy(session, effort))) return undefined;

  const inside = efforts.filter((effort) => startsInside(effort, session));
  const endAt = Math.max(session.endAt, ...inside.map((effort) => effort.endAt));
  const [free] = spansOutside({ startAt: session.startAt, endAt }, manual);
  if (free?.startAt !== session.startAt) return undefined;
  return free.endAt === endAt || lengthMs(free) >= OPENING_MS ? { ...session, endAt: free.endAt } : undefined;
}

/** What to write so that the stored sessions match the efforts, keeping the user's edits and deletes. */
export function reconcile(
  efforts: readonly Effort[],
  stored: readonly ActivitySession[],
  deleted: readonly DeletedSession[],
): Reconciled {
  const manual = [...stored, ...deleted].filter(isMarkedOut);
  const unwanted = deleted.filter((session) => !isMarkedOut(session));
  const detected = stored.filter(({ detectedBy, importId }) => detectedBy === 'auto' && !importId);
  const kept: ActivitySession[] = [];
  const changed: ActivitySession[] = [];
  const removed: ActivitySession[] = [];
  for (const session of detected) {
    const doubled = detected.some(({ id, startAt }) => startAt === session.startAt && id > session.id);
    // Detected by a phone that had yet to hear of the delete. The deleted one itself may still be undone.
    const revived = unwanted.some((other) => other.startAt !== session.startAt && wasDeleted(session, other));
    const revised = doubled || revived ? undefined : reviseSession(session, efforts, manual);
    if (!revised) removed.push(session);
    else kept.push(revised);
    if (revised && (revised.endAt !== session.endAt || revised.kind !== session.kind)) changed.push(revised);
  }

  const added = efforts
    .filter(({ startAt }) => kept.every((session) => startAt < session.startAt || startAt >= session.endAt))
    .filter((effort) => !unwanted.some((session) => wasDeleted(effort, session)))
    .map((effort): NewEffort => {
      const splitOff = detected.some((session) => overlaps(session, effort));
      const edited = removed.find((session) => session.kindEdited && overlaps(session, effort));
      return { ...effort, splitOff, ...(edited && { kind: edited.kind, kindEdited: true }) };
    });
  return { changed, added, removed };
}
