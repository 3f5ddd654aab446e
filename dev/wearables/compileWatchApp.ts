import { join } from 'node:path';
import type { WatchApp } from '@health/bluetooth/wearables/bangle/protocol';
import { QUICK_KCAL_BOUNDS } from '@health/domain/food/foodFields';
import { MOTION_EPOCH_S } from '@health/domain/wearables/motionEpoch';
import { buildSync } from 'esbuild';

/** Raise it with each release that changes the watch app: the phone replaces an older one when it syncs. */
const VERSION = 1;

export const WATCH_SOURCE = join(__dirname, '../../apps/watch/src');

// esbuild rewrites these, or refuses the source where it cannot.
const syntaxEspruinoLacks = [
  'destructuring',
  'default-argument',
  'rest-argument',
  'array-spread',
  'object-extensions',
  'template-literal',
  'generator',
];

function compile(entry: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [join(WATCH_SOURCE, entry)],
    bundle: true,
    write: false,
    format: 'cjs',
    external: ['Storage'],
    target: 'es2015',
    supported: Object.fromEntries(syntaxEspruinoLacks.map((feature) => [feature, false])),
    minifyIdentifiers: true,
    minifyWhitespace: true,
    define: { APP_VERSION: `${VERSION}`, EPOCH_S: `${MOTION_EPOCH_S}`, MAX_KCAL: `${QUICK_KCAL_BOUNDS.max}` },
  });
  return `(function(){${outputFiles.map(({ text }) => text.trim()).join('')}})();`;
}

export function compileWatchApp(): WatchApp {
  const code = { 'htracker.app.js': compile('calories.ts'), 'htracker.boot.js': compile('logger.ts') };
  // With this file the launcher lists the app, and the Bangle.js App Loader can remove it.
  const info = {
    id: 'htracker',
    name: 'Calories',
    src: 'htracker.app.js',
    version: `${VERSION}`,
    files: ['htracker.info', ...Object.keys(code)].join(),
    data: 'htracker.json,htracker.state;htracker.log*',
  };
  // The logger reports the version, so it goes last: an interrupted install is then repeated.
  return { version: VERSION, files: { 'htracker.info': JSON.stringify(info), ...code } };
}
