import { execFileSync } from 'node:child_process';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export function createTemporaryDirectory(): string {
  return mkdtempSync(path.join(tmpdir(), 'halora-'));
}

export function runNodeScript(
  scriptPath: string,
  scriptArguments: string[] = [],
  cwd = process.cwd()
): string {
  return execFileSync(process.execPath, [path.resolve(scriptPath), ...scriptArguments], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      JEST_WORKER_ID: undefined
    },
    encoding: 'utf8',
    stdio: 'pipe'
  });
}

export function runExpo(expoArguments: string[], cwd?: string): string {
  return runNodeScript('node_modules/expo/bin/cli', expoArguments, cwd);
}
