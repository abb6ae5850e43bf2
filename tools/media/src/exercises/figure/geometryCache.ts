import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';
import { deserialize, serialize } from 'node:v8';

import type { SkinnedGeometry } from '../sculpt/sculptGeometry';
import { BIND_POSE } from '../skeleton/bindPose';

const SCULPT_DIRECTORY = path.join(import.meta.dirname, '../sculpt');

function hashSculptInputs(): string {
  const hash = createHash('sha256').update(JSON.stringify(BIND_POSE));
  for (const fileName of readdirSync(SCULPT_DIRECTORY).sort()) {
    hash.update(readFileSync(path.join(SCULPT_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 16);
}

const CACHE_DIRECTORY = path.join(homedir(), '.cache', 'sorrel-meshes', hashSculptInputs());

export function loadGeometry(name: string, sculpt: () => SkinnedGeometry): SkinnedGeometry {
  const filePath = path.join(CACHE_DIRECTORY, `${name}.bin`);
  if (!existsSync(filePath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    // The rename is atomic, so a concurrent process never reads a partial file.
    const temporaryPath = `${filePath}.${process.pid}`;
    writeFileSync(temporaryPath, serialize(sculpt()));
    renameSync(temporaryPath, filePath);
  }
  return deserialize(readFileSync(filePath)) as SkinnedGeometry;
}
