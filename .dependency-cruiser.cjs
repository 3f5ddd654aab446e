const TEST = '\\.test\\.ts$';
const app = (...layers) => `^apps/mobile/src/(${layers.join('|')})/`;
const forbid = (name, comment, from, to) => ({ name, comment, severity: 'error', from, to });
const source = (path) => ({ path, pathNot: TEST });

module.exports = {
  forbidden: [
    forbid(
      'no-cycles',
      'A cycle makes load order matter.',
      {},
      { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } },
    ),
    forbid(
      'resolvable',
      'An import must lead somewhere.',
      {},
      // Storage is a module built into the watch's firmware.
      { couldNotResolve: true, dependencyTypesNot: ['type-only'], pathNot: '^Storage$' },
    ),
    forbid(
      'ships-alone',
      'A release works with dev/, test/ and bench/ deleted.',
      source('^(apps|packages)/'),
      { path: '^(dev|test|bench)/' },
    ),
    forbid('packages-know-no-app', 'Apps build on packages, never the reverse.', source('^packages/'), {
      path: '^apps/',
    }),
    forbid(
      'packages-share-only-domain',
      'A package may import itself and domain.',
      source('^packages/([^/]+)/'),
      { path: '^packages/', pathNot: '^packages/($1|domain)/' },
    ),
    forbid(
      'server-uses-sync-and-domain',
      'The server knows nothing of phones or devices.',
      source('^apps/server/'),
      { path: '^(apps|packages)/', pathNot: '^(apps/server|packages/sync|packages/domain)/' },
    ),
    forbid(
      'no-node-on-phones',
      'Phones have no Node modules.',
      { path: '^(packages|apps/mobile/src)/', pathNot: TEST },
      { dependencyTypes: ['core'] },
    ),
    forbid(
      'only-roots-import-platform',
      'Adapters are handed in by a root.',
      source(app('app', 'features', 'services', 'data', 'ui')),
      { path: app('platform') },
    ),
    forbid('features-below-app', 'The app mounts features.', source(app('features')), { path: app('app') }),
    forbid(
      'services-need-no-view',
      'Background tasks start services without a view.',
      source(app('services', 'platform')),
      { path: app('app', 'features', 'ui') },
    ),
    forbid('data-below-services', 'Services call data.', source(app('data')), {
      path: app('app', 'features', 'ui', 'services'),
    }),
    forbid('ui-stands-alone', 'Primitives know no screens and no storage.', source(app('ui')), {
      path: app('app', 'features', 'services', 'data'),
    }),
    forbid(
      'logic-is-free-of-react',
      'Rules, storage and services also run under Node.',
      source(`${app('services', 'data')}|^packages/`),
      { path: 'node_modules/(react|react-native[^/]*|expo[^/]*|mobx-react-lite)/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(dev|apps/[^/]+|bench/screens/baseline)/(dist|\\.expo)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      mainFields: ['main', 'types'],
    },
  },
};
