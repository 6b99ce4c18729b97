/** Exports the iOS and Android bundles into dist/, and fails if one holds a dev/ module. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'] as const;

// app.config.ts refuses a release without these. They go into the native project, not the bundle.
const PLACEHOLDER_SETTINGS = {
  API_URL: 'https://api.example.org',
  GOOGLE_MAPS_ANDROID_KEY: 'placeholder',
  GOOGLE_MAPS_IOS_KEY: 'placeholder',
};

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readJson<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY], {
  env: { ...process.env, ...PLACEHOLDER_SETTINGS },
  stdio: 'inherit',
});

const { fileMetadata } = readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  if (!sources.includes('/index.ts')) {
    throw new Error(`${bundlePath}.map lacks /index.ts, so its paths cannot be checked for /dev/`);
  }
  const devModules = sources.filter((source) => source.startsWith('/dev/'));
  if (devModules.length > 0) {
    throw new Error(`The ${platform} bundle holds dev modules: ${devModules.join(', ')}`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/`);
}
