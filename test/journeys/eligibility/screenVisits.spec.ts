import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from '../support/journey';
import { screenOpeners } from './screenVisits';

const FEATURES_DIRECTORY = join(__dirname, '../../../apps/mobile/src/features');
const TAB_ROUTE_NAMES = ['Dashboard', 'Activities', 'Food', 'Devices'];

/** Parsed from the source, because the screen modules import React Native and cannot load in Node. */
function listStackRouteNames() {
  return readdirSync(FEATURES_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((path) => basename(path) === 'screens.ts')
    .map((path) => readFileSync(join(FEATURES_DIRECTORY, path), 'utf8'))
    .flatMap((source) => source.match(/\w+(?=: \{\s+title:)/g) ?? []);
}

test('screenOpeners has an entry for every route', () => {
  const expectedRouteNames = [...TAB_ROUTE_NAMES, ...listStackRouteNames()];
  expect(Object.keys(screenOpeners).sort()).toEqual(expectedRouteNames.sort());
});
