import { join } from 'node:path';

export const FIXTURE_DIRECTORY = join(__dirname, '../fixtures');
export const FIXTURE_TIME = '2026-06-10T09:00:00Z';
export const FIXTURE_CREDENTIALS = { email: 'fixture@example.com', password: 'correct horse battery' };
export const FIXTURE_BIRTH_DATE = '1980-01-01';
export const FIXTURE_GOAL = { metric: 'weight', direction: 'reach', period: 'byDate', target: 72 } as const;
export const DELETED_READING_ID = 'deleted-reading';
export const UNSENT_READING_ID = 'unsent-reading';
