import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from 'plist';
import { project as openXcodeProject } from 'xcode';

import { readJsonFile } from '../phoneTools';

/** The parts of android/ and ios/ that must agree with each other and with the JavaScript app. */
export interface PhoneProjects {
  appName: string;
  appVersion: string;
  fontFileNames: string[];
  /** By path: the native sources that name the root component. */
  entrySources: Record<string, string>;
  /** By path: manifests, resources, property lists and schemes. */
  xmlSources: Record<string, string>;
  infoPlist: Record<string, unknown>;
  xcodeFiles: { filePath: string; exists: boolean }[];
  xcodeVersions: string[];
}

const XML_DIRECTORIES = ['android/app/src', 'ios/Sorrel', 'ios/Sorrel.xcodeproj/xcshareddata'];
const XML_FILE_PATTERN = /\.(xml|plist|xcprivacy|xcscheme)$/;
const ENTRY_SOURCE_PATHS = [
  'android/app/src/main/java/health/sorrel/app/MainActivity.kt',
  'ios/Sorrel/AppDelegate.swift',
];

function readSources(filePaths: string[]): Record<string, string> {
  return Object.fromEntries(filePaths.map(filePath => [filePath, readFileSync(filePath, 'utf8')]));
}

function listXmlFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(fileName => XML_FILE_PATTERN.test(fileName))
    .map(fileName => path.join(directory, fileName));
}

function readXcodeProject(): Pick<PhoneProjects, 'xcodeFiles' | 'xcodeVersions'> {
  const project = openXcodeProject('ios/Sorrel.xcodeproj/project.pbxproj').parseSync();
  const xcodeFiles = Object.values(project.pbxFileReferenceSection())
    .filter(entry => typeof entry !== 'string')
    // `pod install` generates the .xcconfig files.
    .filter(reference => reference.sourceTree === '"<group>"' && !reference.path.includes('.xcconfig'))
    .map(reference => path.join('ios', reference.path.replaceAll('"', '')))
    .map(filePath => ({ filePath, exists: existsSync(filePath) }));
  const xcodeVersions = Object.values(project.pbxXCBuildConfigurationSection())
    .filter(entry => typeof entry !== 'string')
    .flatMap(({ buildSettings }) => buildSettings.MARKETING_VERSION ?? []);
  return { xcodeFiles, xcodeVersions };
}

/** Throws when the Xcode project or Info.plist cannot be parsed. */
export function readProjects(): PhoneProjects {
  return {
    appName: readJsonFile<{ name: string }>('app.json').name,
    appVersion: readJsonFile<{ version: string }>('package.json').version,
    fontFileNames: readdirSync('src/assets/fonts').filter(fileName => fileName.endsWith('.ttf')),
    entrySources: readSources(ENTRY_SOURCE_PATHS),
    xmlSources: readSources(XML_DIRECTORIES.flatMap(listXmlFiles)),
    infoPlist: plist.parse(readFileSync('ios/Sorrel/Info.plist', 'utf8')) as plist.PlistObject,
    ...readXcodeProject(),
  };
}
