import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

export function readJsonFile<Content>(filePath: string): Content {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Content;
}

export function resolvePackageFile(specifier: string): string {
  return createRequire(import.meta.url).resolve(specifier);
}

/** Returns the standard output. Throws, with the standard error in the message, on a non-zero exit code. */
export function runProgram(programPath: string, programArguments: string[]): string {
  return execFileSync(programPath, programArguments, {
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
    stdio: 'pipe',
  });
}

export function runPackageScript(specifier: string, scriptArguments: string[]): string {
  return runProgram(process.execPath, [resolvePackageFile(specifier), ...scriptArguments]);
}

/** Prints `problems`, and makes the process exit with status 1 if there are any. */
export function reportProblems(problems: string[]): void {
  for (const problem of problems) {
    console.error(problem);
    process.exitCode = 1;
  }
}
