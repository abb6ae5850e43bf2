import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { drawIcon } from './drawIcon';
import { ICON_FILES, type IconFile } from './iconFiles';

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '../../../..');

async function writeIconFile({ filePath, sizePixels, design }: IconFile): Promise<void> {
  const outputPath = path.join(REPOSITORY_ROOT, filePath);
  const image = sharp(Buffer.from(drawIcon(design, sizePixels)));
  if (design.background?.shape === 'square') {
    // The App Store rejects a main icon that has an alpha channel.
    image.removeAlpha();
  }
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

await Promise.all(ICON_FILES.map(writeIconFile));
console.log(`Wrote ${ICON_FILES.length} icon files.`);
