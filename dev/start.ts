// Starts the dev server and opens it in the default browser. Expo does not open it in headless
// mode, which .env sets so that the server needs no network.

import { spawn } from 'node:child_process';

import open from 'open';

const expoCliPath = require.resolve('expo/bin/cli');
const server = spawn(
  process.execPath,
  [expoCliPath, 'start', '--web', '--localhost', ...process.argv.slice(2)],
  {
    stdio: ['inherit', 'pipe', 'inherit']
  }
);

function openPrintedUrl(output: Buffer): void {
  const url = /http:\/\/localhost:\d+/.exec(output.toString())?.[0];
  if (!url) return;
  server.stdout.off('data', openPrintedUrl);
  if (process.stdout.isTTY) void open(url);
}

server.stdout.on('data', openPrintedUrl).pipe(process.stdout);
server.on('exit', (exitCode) => process.exit(exitCode));
process.on('SIGTERM', () => server.kill());
