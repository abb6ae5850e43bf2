import type { Linking, NativeLibrary } from './readLinking';

export function checkLinking(libraries: NativeLibrary[], linking: Linking): string[] {
  const { platform, isProjectDetected, linkedPackageNames, generatedPaths } = linking;
  const problems = isProjectDetected ? [] : [`Autolinking does not detect the ${platform} project`];
  for (const { packageName, codegenName } of libraries) {
    if (!linkedPackageNames.includes(packageName)) {
      problems.push(`${packageName} is not autolinked for ${platform}`);
    }
    if (codegenName && !generatedPaths.some(generatedPath => generatedPath.includes(codegenName))) {
      problems.push(`Codegen wrote no ${platform} file for ${packageName}`);
    }
  }
  return problems;
}
