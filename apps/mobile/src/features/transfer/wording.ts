import type { Formats } from '@health/domain/format/formats';

export const counted = (formats: Formats, count: number, one: string, many = `${one}s`): string =>
  `${formats.number(count)} ${count === 1 ? one : many}`;

/** Without the folders of its archive. */
export const fileLabel = (path: string): string => path.slice(path.lastIndexOf('/') + 1);
