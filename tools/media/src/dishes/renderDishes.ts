import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { indexIngredients } from '@sorrel/domain';

import { loadIngredients } from '../../../../server/src/features/content/ingredients/loadIngredients';
import { loadRecipes } from '../../../../server/src/features/content/recipes/loadRecipes';
import { readManifest, writeManifest } from '../shared/manifestFile';
import { hashScene, MANIFEST_PATH } from './output/manifest';
import { getPicturePath, PICTURE_DIRECTORY } from './output/pictureFiles';
import { FILTER_OPTIONS, filterRecipes } from './output/recipeFilter';
import type { RenderResult } from './output/renderWorker';
import { buildScene } from './scene/buildScene';

const WORKER_COUNT = 2;

const { values: options } = parseArgs({
  options: { ...FILTER_OPTIONS, force: { type: 'boolean', default: false } },
});
const recipes = loadRecipes();
const ingredientsById = indexIngredients(loadIngredients());
const manifest = readManifest(MANIFEST_PATH);
const queue = filterRecipes(recipes, options)
  .map(recipe => ({ recipe, hash: hashScene(buildScene(recipe, ingredientsById)) }))
  .filter(
    ({ recipe, hash }) =>
      options.force || manifest[recipe.id] !== hash || !existsSync(getPicturePath(recipe.id)),
  );

function removeOrphanedPictures(): void {
  const recipeIds = new Set(recipes.map(({ id }) => id));
  for (const orphanId of Object.keys(manifest).filter(id => !recipeIds.has(id))) {
    rmSync(getPicturePath(orphanId), { force: true });
    delete manifest[orphanId];
  }
  writeManifest(MANIFEST_PATH, manifest);
}

async function processQueue(): Promise<void> {
  const worker = fork(path.join(import.meta.dirname, 'output/renderWorker.ts'));
  for (let job = queue.pop(); job; job = queue.pop()) {
    worker.send(job.recipe);
    const [{ errorMessage }] = (await once(worker, 'message')) as [RenderResult];
    if (errorMessage === undefined) {
      manifest[job.recipe.id] = job.hash;
      writeManifest(MANIFEST_PATH, manifest);
    } else {
      console.error(`recipe ${job.recipe.id}: ${errorMessage}`);
      process.exitCode = 1;
    }
  }
  worker.disconnect();
}

mkdirSync(PICTURE_DIRECTORY, { recursive: true });
removeOrphanedPictures();
console.log(`Rendering ${queue.length} of ${recipes.length} pictures`);
await Promise.all(Array.from({ length: Math.min(WORKER_COUNT, queue.length) }, processQueue));
