import type { Formats } from '@health/domain/format/formats';

export const formatCount = (
  formats: Formats,
  count: number,
  singular: string,
  plural = `${singular}s`,
): string => `${formats.number(count)} ${count === 1 ? singular : plural}`;

/** Returns `path` without its directories. */
export const getBaseName = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
