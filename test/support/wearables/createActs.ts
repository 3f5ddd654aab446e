import type { Act } from '@health/dev/wearables/watch/wearer';

export const createActs = (...entries: [activity: Act['doing'], durationMin: number][]): Act[] =>
  entries.map(([doing, minutes]) => ({ doing, minutes }));
