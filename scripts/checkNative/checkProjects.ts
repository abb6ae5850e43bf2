import path from 'node:path';

import { XMLValidator } from 'fast-xml-parser';
import difference from 'lodash/difference';

import type { PhoneProjects } from './readProjects';

/** Its package copies this file into both apps, but iOS loads it only if Info.plist lists it. */
const ICON_FONT_FILE_NAME = 'MaterialDesignIcons.ttf';

function checkXmlSyntax({ xmlSources }: PhoneProjects): string[] {
  return Object.entries(xmlSources).flatMap(([filePath, source]) => {
    const result = XMLValidator.validate(source);
    return result === true ? [] : `${filePath}:${result.err.line}: ${result.err.msg}`;
  });
}

function checkComponentName({ appName, entrySources }: PhoneProjects): string[] {
  return Object.entries(entrySources)
    .filter(([, source]) => !source.includes(`"${appName}"`))
    .map(([filePath]) => `${filePath} does not name the root component "${appName}" from app.json`);
}

function checkXcodeFiles({ xcodeFiles }: PhoneProjects): string[] {
  return xcodeFiles
    .filter(file => !file.exists)
    .map(file => `The Xcode project references the missing file ${file.filePath}`);
}

function checkXcodeVersions({ appVersion, xcodeVersions }: PhoneProjects): string[] {
  return difference(xcodeVersions, [appVersion]).map(
    version => `MARKETING_VERSION is ${version}, but package.json has version ${appVersion}`,
  );
}

/** Gradle copies the whole font directory, so only iOS can miss a font. */
function checkIosFonts({ fontFileNames, infoPlist, xcodeFiles }: PhoneProjects): string[] {
  const xcodeFileNames = xcodeFiles.map(file => path.basename(file.filePath));
  const unlistedFonts = difference([...fontFileNames, ICON_FONT_FILE_NAME], infoPlist.UIAppFonts as string[]);
  return [
    ...difference(fontFileNames, xcodeFileNames).map(fileName => `The Xcode project lacks ${fileName}`),
    ...unlistedFonts.map(fileName => `UIAppFonts in Info.plist lacks ${fileName}`),
  ];
}

export function checkProjects(projects: PhoneProjects): string[] {
  const checks = [checkXmlSyntax, checkComponentName, checkXcodeFiles, checkXcodeVersions, checkIosFonts];
  return checks.flatMap(check => check(projects));
}
