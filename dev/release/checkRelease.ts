import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import expected from './permissions.json';

const MOBILE_ROOT = join(__dirname, '../../apps/mobile');

const expo = (...args: string[]): string =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: MOBILE_ROOT,
    encoding: 'utf8',
    env: {
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://health.example',
    },
  });

function checkBundles(): void {
  // Hermes's compiler has no build for Linux on Arm.
  expo('export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--source-maps');
  for (const platform of ['ios', 'android']) {
    const folder = join(MOBILE_ROOT, 'dist/_expo/static/js', platform);
    const sources = readdirSync(folder)
      .filter((file) => file.endsWith('.map'))
      .flatMap(
        (file) => (JSON.parse(readFileSync(join(folder, file), 'utf8')) as { sources: string[] }).sources,
      );
    assert(
      sources.some((source) => source.endsWith('apps/mobile/src/app/startApp.tsx')),
      `The ${platform} bundle lacks the app`,
    );
    const strays = sources.filter((source) => /^\/?(dev|test|bench)\/|@health\/dev|\.test\.ts$/.test(source));
    assert.deepEqual(strays, [], `The ${platform} bundle holds files that must not ship`);
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or bench/`);
  }
}

interface ManifestNode {
  $: Record<string, string>;
}

interface NativeConfig {
  android: { manifest: { manifest: Partial<Record<string, ManifestNode[]>> } };
  ios: { infoPlist: Record<string, unknown>; entitlements: object };
}

/** Compares what the config plugins generate with the reviewed list, so that no library widens it unnoticed. */
function checkPermissions(): void {
  const introspected = JSON.parse(expo('config', '--type', 'introspect', '--json')) as {
    _internal: { modResults: NativeConfig };
  };
  const { android, ios } = introspected._internal.modResults;
  const { manifest } = android.manifest;
  const application = manifest.application?.[0]?.$;
  assert.deepEqual(
    {
      android: {
        permissions: ['uses-permission', 'uses-permission-sdk-23']
          .flatMap((tag) => manifest[tag] ?? [])
          .filter(({ $ }) => $['tools:node'] !== 'remove')
          .map(({ $ }) => $['android:name']?.replace('android.permission.', ''))
          .sort(),
        allowBackup: application?.['android:allowBackup'],
        usesCleartextTraffic: application?.['android:usesCleartextTraffic'] ?? 'false',
      },
      ios: {
        purposes: Object.keys(ios.infoPlist)
          .filter((key) => key.endsWith('UsageDescription'))
          .sort(),
        backgroundModes: (ios.infoPlist.UIBackgroundModes as string[]).sort(),
        transportSecurity: ios.infoPlist.NSAppTransportSecurity,
        entitlements: Object.keys(ios.entitlements),
      },
    },
    expected,
  );
  console.log('Permissions match dev/release/permissions.json');
}

checkPermissions();
checkBundles();
