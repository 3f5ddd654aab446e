import type { Entity } from '@health/domain/entities/definition';
import { MINUTE_MS } from '@health/domain/time/durations';
import { isLocalDay } from '@health/domain/time/localDay';

const DATE_TIME = /^((\d{4}-\d\d-\d\d)T[\d:.]+)(Z|[+-]\d\d:\d\d)$/;

/** For people writing by hand: the id comes from the path, and an ISO 8601 time gives an instant and its offset. */
export function completeBody(entity: Entity, id: string, body: unknown): unknown {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) return body;
  const { fields } = entity.schema;
  const completed: Record<string, unknown> = { id, ...body };
  for (const [name, value] of Object.entries(completed)) {
    if (!name.endsWith('At') || !(name in fields) || typeof value !== 'string') continue;
    const [, wallTime, day = ''] = DATE_TIME.exec(value) ?? [];
    if (!isLocalDay(day)) continue;
    const at = Date.parse(value);
    completed[name] = at;
    if ('utcOffsetMin' in fields) completed.utcOffsetMin ??= (Date.parse(`${wallTime}Z`) - at) / MINUTE_MS;
  }
  return completed;
}
