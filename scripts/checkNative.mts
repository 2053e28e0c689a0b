import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'] as const;
const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE_PATTERN = /^(dev|test)\/|^src\/.*\.test\./;

type Platform = (typeof PLATFORMS)[number];

function runCommand(command: string, commandArguments: string[]): string {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

function runReactNative(commandArguments: string[]): string {
  return runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    ...commandArguments,
  ]);
}

function checkAutolinking(): void {
  const { project, dependencies } = JSON.parse(runReactNative(['config'])) as {
    project: Partial<Record<Platform, object>>;
    dependencies: Record<
      string,
      { platforms: Record<Platform, object | null> }
    >;
  };
  for (const platform of PLATFORMS) {
    const unlinkedNames = Object.entries(dependencies)
      .filter(([, { platforms }]) => !platforms[platform])
      .map(([name]) => name);
    if (!project[platform]) {
      throw new Error(`react-native config finds no ${platform} project`);
    }
    if (unlinkedNames.length > 0) {
      throw new Error(`Not linked on ${platform}: ${unlinkedNames.join(', ')}`);
    }
  }
  console.log(`${Object.keys(dependencies).length} native libraries link`);
}

function checkCodegen(platform: Platform, outputDirectory: string): void {
  runReactNative([
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  console.log(`${platform}: codegen passes`);
}

function checkBundle(platform: Platform, outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${outputDirectory}`,
  ]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const developmentSources = sources
    .map(source => path.relative('.', source).replaceAll(path.sep, '/'))
    .filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }

  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMES_COMPILERS[process.platform]}`,
    ['-w', '-O', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  );
  console.log(
    `${platform}: ${sources.length} modules compile with Hermes, none from dev/ or test/`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'waypost-native-'));
try {
  checkAutolinking();
  for (const platform of PLATFORMS) {
    checkCodegen(platform, temporaryDirectory);
    checkBundle(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
