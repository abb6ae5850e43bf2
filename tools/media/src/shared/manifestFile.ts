import { existsSync, readFileSync, writeFileSync } from 'node:fs';

/** For each content id, the hash of the inputs that its media was rendered from. */
type Manifest = Record<string, string>;

/** Returns an empty manifest when `filePath` does not exist. */
export function readManifest(filePath: string): Manifest {
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Manifest) : {};
}

export function writeManifest(filePath: string, manifest: Manifest): void {
  writeFileSync(filePath, `${JSON.stringify(manifest, Object.keys(manifest).sort(), 2)}\n`);
}
