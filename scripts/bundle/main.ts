import { mkdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import {
  PHONE_PLATFORMS,
  readJsonFile,
  reportProblems,
  resolvePackageFile,
  runPackageScript,
  runProgram,
  type PhonePlatform,
} from '../phoneTools';
import { checkBundle, type Bundle } from './checkBundle';

function getHermesCompilerPath(): string {
  switch (process.platform) {
    case 'darwin':
      return resolvePackageFile('hermes-compiler/hermesc/osx-bin/hermesc');
    case 'win32':
      return resolvePackageFile('hermes-compiler/hermesc/win64-bin/hermesc.exe');
    default:
      return resolvePackageFile('hermes-compiler/hermesc/linux64-bin/hermesc');
  }
}

/** Runs Metro and Hermes with the options of the Gradle release build. */
function buildBundle(platform: PhonePlatform): Bundle {
  const outputDirectory = path.join('build', platform);
  const scriptPath = path.join(outputDirectory, 'index.js');
  const sourceMapPath = `${scriptPath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  runPackageScript('react-native/cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${scriptPath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${outputDirectory}`,
  ]);
  runProgram(getHermesCompilerPath(), [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    scriptPath,
  ]);

  const { sources } = readJsonFile<{ sources: string[] }>(sourceMapPath);
  return { bytecodePath, sizeBytes: statSync(bytecodePath).size, modulePaths: sources };
}

for (const platform of PHONE_PLATFORMS) {
  const bundle = buildBundle(platform);
  const sizeMegabytes = (bundle.sizeBytes / 1_000_000).toFixed(2);
  console.log(`${bundle.bytecodePath}: ${sizeMegabytes} MB, ${bundle.modulePaths.length} modules`);
  reportProblems(checkBundle(bundle, process.cwd()));
}
