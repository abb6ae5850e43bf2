import { existsSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { readJsonFile, runPackageScript, type PhonePlatform } from '../phoneTools';

export interface NativeLibrary {
  packageName: string;
  /** Undefined for a library without Turbo Module or Fabric specifications. */
  codegenName: string | undefined;
}

export interface Linking {
  platform: PhonePlatform;
  isProjectDetected: boolean;
  linkedPackageNames: string[];
  generatedPaths: string[];
}

function hasNativeCode(packageName: string): boolean {
  const directory = path.join('node_modules', packageName);
  return (
    existsSync(path.join(directory, 'expo-module.config.json')) ||
    readdirSync(directory).some(fileName => fileName.endsWith('.podspec'))
  );
}

/** The app's direct dependencies that contain native code, other than React Native itself. */
export function listNativeLibraries(): NativeLibrary[] {
  const { dependencies } = readJsonFile<{ dependencies: object }>('package.json');
  return Object.keys(dependencies)
    .filter(packageName => packageName !== 'react-native' && hasNativeCode(packageName))
    .map(packageName => {
      const manifestPath = path.join('node_modules', packageName, 'package.json');
      const { codegenConfig } = readJsonFile<{ codegenConfig?: { name: string } }>(manifestPath);
      return { packageName, codegenName: codegenConfig?.name };
    });
}

function runAutolinking<Output>(command: string, platform: PhonePlatform): Output {
  const json = runPackageScript('expo/bin/autolinking', [command, '--json', `--platform=${platform}`]);
  return JSON.parse(json) as Output;
}

/** Returns the paths of the generated files and directories. */
function runCodegen(platform: PhonePlatform): string[] {
  const outputDirectory = path.resolve('build/codegen', platform);
  rmSync(outputDirectory, { recursive: true, force: true });
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
}

/** Runs the autolinking and code generation that settings.gradle and the Podfile depend on. */
export function readLinking(platform: PhonePlatform): Linking {
  const { project, dependencies } = runAutolinking<{ project: object; dependencies: object }>(
    'react-native-config',
    platform,
  );
  const { modules } = runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform);
  return {
    platform,
    isProjectDetected: platform in project,
    linkedPackageNames: [...Object.keys(dependencies), ...modules.map(module => module.packageName)],
    generatedPaths: runCodegen(platform),
  };
}
