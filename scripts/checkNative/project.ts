import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const OFFLINE_VARIABLES = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs an executable from node_modules in `directory` and returns its standard output. */
export function runCommand(
  directory: string,
  command: string,
  args: string[],
  variables: Record<string, string> = {},
): string {
  return execFileSync(path.join(PROJECT_ROOT, 'node_modules/.bin', command), args, {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, ...OFFLINE_VARIABLES, ...variables },
  });
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}

/** Returns the path of each file below `directory` whose relative path matches `pattern`. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((file) => pattern.test(file))
    .map((file) => path.join(directory, file));
}
