import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from '@playwright/test';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

// The first two would render the address bar's popups in each new context, at a second of CPU time.
// The flag replaces Playwright's own, so the rest repeat that list.
const LAUNCH_ARGUMENTS = [
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter,OptimizationHints,PaintHolding,Translate'
];

function findOnPath(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return directories
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(existsSync);
}

/** Selects the browser at CHROMIUM_PATH, or Chromium on PATH, or else an installed Chrome. */
export function getLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  return {
    args: LAUNCH_ARGUMENTS,
    ...(executablePath ? { executablePath } : { channel: 'chrome' })
  };
}
