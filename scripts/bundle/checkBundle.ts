import path from 'node:path';

const MAX_BYTECODE_BYTES = 8_000_000;
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test)[\\/]|\.test\.tsx?$/;

export interface Bundle {
  bytecodePath: string;
  sizeBytes: number;
  /** Absolute paths, from the source map. */
  modulePaths: string[];
}

export function checkBundle({ bytecodePath, sizeBytes, modulePaths }: Bundle, projectRoot: string): string[] {
  const relativePaths = modulePaths.map(modulePath => path.relative(projectRoot, modulePath));
  const problems = relativePaths
    .filter(modulePath => DEVELOPMENT_MODULE_PATTERN.test(modulePath))
    .map(modulePath => `${bytecodePath} contains the development module ${modulePath}`);

  // With paths in any other form, the pattern above could never match.
  if (!relativePaths.includes('index.js')) {
    problems.push(`The source map of ${bytecodePath} does not list index.js below ${projectRoot}`);
  }
  if (sizeBytes > MAX_BYTECODE_BYTES) {
    problems.push(`${bytecodePath} has ${sizeBytes} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
  return problems;
}
