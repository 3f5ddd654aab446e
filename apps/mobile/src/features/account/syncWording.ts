import type { Refusal } from '@health/sync/remote/remoteStore';

export const STORAGE_ADVICE =
  'This phone could not save. Its storage may be full: free some space, and syncing will carry on.';

export const changes = (count: number, locale: string): string =>
  `${count.toLocaleString(locale)} ${count === 1 ? 'change' : 'changes'}`;

export const refusalWords: Record<Refusal['reason'], string> = {
  invalid: 'The server found a value missing, out of range or damaged. Editing it sends it again.',
  unknownEntity: 'The server is older than this app. It will be sent once the server is updated.',
  tooLarge: 'It is larger than the server allows.',
};

const recordNames: Record<string, string> = {
  profiles: 'Profile',
  measurements: 'Reading',
  devices: 'Device',
  deviceUsers: 'Device setting',
  sampleChunks: 'Watch or band data',
  sleepNights: 'Sleep',
  activitySessions: 'Activity',
  activityRoutes: 'Route',
  deletedSessions: 'Deleted activity',
  foodEntries: 'Food entry',
  ownFoods: 'Your own food',
  recipes: 'Recipe',
  goals: 'Goal',
  guidanceSteps: 'Guidance step',
  homeWeeks: 'Week of home readings',
  markers: 'Chart marker',
  imports: 'Import',
};

export const recordNameOf = (entity: string): string => recordNames[entity] ?? 'Other data';
