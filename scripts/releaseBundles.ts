import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, runExpo } from './expoCli';

export const PLATFORMS = ['android', 'ios'] as const;

export type TPlatform = (typeof PLATFORMS)[number];

const HERMES_COMPILERS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
};

/** hermes-compiler has no binary for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export interface IReleaseBundles {
  readOutput(platform: TPlatform, extension: '.js' | '.map'): string;
  /** Compiles with a release build's flags. */
  compileBytecode(platform: TPlatform): Buffer;
  deleteOutput(): void;
}

/** Exports the minified bundle of each platform to a temporary directory. */
export function exportReleaseBundles(): IReleaseBundles {
  const outputDirectory = createTemporaryDirectory();
  runExpo(['export', '--no-bytecode', '--source-maps', '--output-dir', outputDirectory]);

  function getOutputPath(platform: TPlatform, extension: string): string {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const [fileName] = readdirSync(directory).filter((name) => name.endsWith(extension));
    return path.join(directory, fileName);
  }

  return {
    readOutput: (platform, extension) => readFileSync(getOutputPath(platform, extension), 'utf8'),
    compileBytecode(platform) {
      const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
      const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
      execFileSync(
        path.join('node_modules/hermes-compiler/hermesc', HERMES_COMPILERS[process.platform]),
        [...flags, '-out', bytecodePath, getOutputPath(platform, '.js')]
      );
      return readFileSync(bytecodePath);
    },
    deleteOutput: () => rmSync(outputDirectory, { recursive: true })
  };
}
