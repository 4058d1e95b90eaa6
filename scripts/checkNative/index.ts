// Usage: npm run check:native [-- swift prebuild bundles]. Needs no network and no platform SDK.

import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from './bundles';
import { checkPrebuild } from './prebuild';
import { checkSwiftSyntax } from './swiftSyntax';

type Part = (temporaryDirectory: string) => void | Promise<void>;

const PARTS = new Map<string, Part>([
  ['swift', checkSwiftSyntax],
  ['prebuild', checkPrebuild],
  ['bundles', checkBundles],
]);

async function runParts(names: string[]) {
  for (const name of names) {
    const runPart = PARTS.get(name);
    if (!runPart) {
      throw new Error(`Unknown part "${name}". Expected one of: ${[...PARTS.keys()].join(', ')}`);
    }
    console.log(name);
    const temporaryDirectory = realpathSync(mkdtempSync(path.join(tmpdir(), `jotday-${name}-`)));
    try {
      await runPart(temporaryDirectory);
    } finally {
      rmSync(temporaryDirectory, { recursive: true });
    }
  }
}

const requestedNames = process.argv.slice(2);
void runParts(requestedNames.length > 0 ? requestedNames : [...PARTS.keys()]);
