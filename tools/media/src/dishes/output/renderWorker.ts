import { writeFile } from 'node:fs/promises';
import { inspect } from 'node:util';

import { indexIngredients, type RecipeSource } from '@sorrel/domain';
import sharp from 'sharp';

import { loadIngredients } from '../../../../../server/src/features/content/ingredients/loadIngredients';
import { renderScene } from '../renderScene';
import { buildScene } from '../scene/buildScene';
import { encodePicture, getPicturePath } from './pictureFiles';

/** The reply to each recipe that the parent process sends. */
export interface RenderResult {
  errorMessage?: string;
}

const ingredientsById = indexIngredients(loadIngredients());

async function renderRecipe(recipe: RecipeSource): Promise<RenderResult> {
  try {
    await writeFile(
      getPicturePath(recipe.id),
      await encodePicture(renderScene(buildScene(recipe, ingredientsById))),
    );
    return {};
  } catch (error) {
    return { errorMessage: inspect(error) };
  }
}

sharp.concurrency(1);
process.on('message', (recipe: RecipeSource) => {
  void renderRecipe(recipe).then(result => process.send?.(result));
});
