import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import ANDROID_HERMES_FLAGS from '../plugins/hermesFlags.json';
import { createTemporaryDirectory, runExpo } from './expoCli';

export const PLATFORMS = ['android', 'ios'] as const;

export type TPlatform = (typeof PLATFORMS)[number];

const HERMES_COMPILERS: Record<string, string> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe'
};

// Xcode adds the second flag when SOURCEMAP_FILE is set, and takes no others.
const HERMES_FLAGS = { android: ANDROID_HERMES_FLAGS, ios: ['-O', '-output-source-map'] };

/** hermes-compiler has no binary for Linux on Arm. */
export const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

export interface IReleaseBundles {
  readOutput(platform: TPlatform, extension: '.js' | '.map'): string;
  /** Compiles with a release build's flags. */
  compileBytecode(platform: TPlatform): Buffer;
  deleteOutput(): void;
}

/** Exports each platform's bundle to a temporary directory. Gradle and Xcode do not minify it. */
export function exportReleaseBundles({ shouldMinify = false } = {}): IReleaseBundles {
  const outputDirectory = createTemporaryDirectory();
  const exportFlags = ['--no-bytecode', '--source-maps', ...(shouldMinify ? [] : ['--no-minify'])];
  runExpo(['export', ...exportFlags, '--output-dir', outputDirectory]);

  function getOutputPath(platform: TPlatform, extension: string): string {
    const directory = path.join(outputDirectory, '_expo/static/js', platform);
    const [fileName] = readdirSync(directory).filter((name) => name.endsWith(extension));
    return path.join(directory, fileName);
  }

  return {
    readOutput: (platform, extension) => readFileSync(getOutputPath(platform, extension), 'utf8'),
    compileBytecode(platform) {
      const bytecodePath = path.join(outputDirectory, `${platform}.hbc`);
      const flags = ['-emit-binary', '-w', ...HERMES_FLAGS[platform]];
      execFileSync(
        path.join('node_modules/hermes-compiler/hermesc', HERMES_COMPILERS[process.platform]),
        [...flags, '-out', bytecodePath, getOutputPath(platform, '.js')]
      );
      return readFileSync(bytecodePath);
    },
    deleteOutput: () => rmSync(outputDirectory, { recursive: true })
  };
}
