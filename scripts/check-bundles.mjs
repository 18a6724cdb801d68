// Exports the Android and iOS bundles, then checks their sources and the Android bundle's size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['android', 'ios'];
const MAXIMUM_ANDROID_BYTES = 7_000_000;
const DEVELOPMENT_SOURCE =
  /^\/(dev|e2e|test)\/|^\/node_modules\/(maplibre-gl|react-dom|react-native-web)\//;
// The bundles are only inspected, so the required settings have example values.
const EXPORT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_MAPBOX_TOKEN: 'pk.example',
  EXPO_PUBLIC_HELPLINE_PHONE: '+923800000900',
  EXPO_PUBLIC_WHATSAPP_PHONE: '+923800000901',
};

function exportBundles() {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'expo',
    ['export', ...platformOptions, '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, ...EXPORT_ENVIRONMENT },
    },
  );
}

function readJson(file) {
  return JSON.parse(readFileSync(file, 'utf8'));
}

function checkBundle(platform, bundleFile) {
  const { sources } = readJson(`${bundleFile}.map`);
  const byteCount = statSync(bundleFile).size;
  console.log(`${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB`);

  // This also proves that the sources have the form that DEVELOPMENT_SOURCE expects.
  assert(sources.includes('/src/App.tsx'), `${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
    `${platform} bundle contains development sources`,
  );
  assert(
    platform !== 'android' || byteCount < MAXIMUM_ANDROID_BYTES,
    `android bundle of ${byteCount} bytes exceeds maximum ${MAXIMUM_ANDROID_BYTES}`,
  );
}

exportBundles();
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
