import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';

import { sumBy, uniq } from 'es-toolkit';

import { PROJECT_ROOT, readText, runCommand } from './project';
import { runCheck } from './runCheck';

interface PlatformExport {
  bundle: string;
  assets: { path: string }[];
}

const PLATFORMS = ['ios', 'android'] as const;

/** Source map paths are relative to the project root and start with a slash. */
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench|scripts)\/|^\/src\/.*__tests__\//;

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

function formatTotalSize(directory: string, files: string[]): string {
  const byteCount = sumBy(files, (file) => statSync(path.join(directory, file)).size);
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkBundle(directory: string, platform: string, { bundle, assets }: PlatformExport) {
  const { sources } = JSON.parse(readText(directory, `${bundle}.map`)) as { sources: string[] };

  if (HAS_HERMES_COMPILER) {
    runCheck(`${platform}: the bundle is Hermes bytecode`, () => {
      assert.equal(path.extname(bundle), '.hbc');
    });
  } else {
    console.log(`  skip  ${platform}: no Hermes compiler for linux-${process.arch}`);
  }

  runCheck(`${platform}: the bundle contains the production entry`, () => {
    assert.ok(sources.includes('/index.ts'), '/index.ts is not in the source map');
  });

  runCheck(`${platform}: the bundle contains no development or test code`, () => {
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
      [],
    );
  });

  const assetFiles = uniq(assets.map((asset) => asset.path));
  console.log(
    `  size  ${platform}: bundle ${formatTotalSize(directory, [bundle])}, ` +
      `${assetFiles.length} assets ${formatTotalSize(directory, assetFiles)}`,
  );
}

export function checkBundles(outputDirectory: string): void {
  runCommand(PROJECT_ROOT, 'expo', [
    'export',
    '--source-maps',
    `--output-dir=${outputDirectory}`,
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = JSON.parse(readText(outputDirectory, 'metadata.json')) as {
    fileMetadata: Record<(typeof PLATFORMS)[number], PlatformExport>;
  };
  for (const platform of PLATFORMS) checkBundle(outputDirectory, platform, fileMetadata[platform]);
}
