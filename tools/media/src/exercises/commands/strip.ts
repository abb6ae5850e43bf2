import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import chunk from 'lodash/chunk';

import { writeStripSheet } from '../output/stripSheet';
import { loadPosedExercises } from '../poses/poseFiles';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.resolve(import.meta.dirname, '../../../.cache/strips');

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { large: { type: 'boolean' } },
  });
  const { columnCount, clipsPerSheet } = values.large
    ? { columnCount: 3, clipsPerSheet: 3 }
    : { columnCount: 5, clipsPerSheet: 5 };
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const [index, posedExercises] of chunk(loadPosedExercises(positionals), clipsPerSheet).entries()) {
    const filePath = path.join(OUTPUT_DIRECTORY, `sheet-${index + 1}.png`);
    await writeStripSheet(posedExercises, columnCount, filePath);
    console.log(`${filePath}: ${posedExercises.map(({ exercise }) => exercise.id).join(' ')}`);
  }
});
