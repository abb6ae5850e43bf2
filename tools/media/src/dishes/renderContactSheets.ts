import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { DISH_FORMS, type RecipeSource } from '@sorrel/domain';
import chunk from 'lodash/chunk';
import escape from 'lodash/escape';
import sharp, { type OverlayOptions } from 'sharp';

import { loadRecipes } from '../../../../server/src/features/content/recipes/loadRecipes';
import { getPicturePath } from './output/pictureFiles';
import { FILTER_OPTIONS, filterRecipes } from './output/recipeFilter';

const COLUMN_COUNT = 6;
const ROW_COUNT = 5;
const THUMBNAIL_WIDTH = 216;
const THUMBNAIL_HEIGHT = 162;
const CAPTION_HEIGHT = 16;
const CELL_WIDTH = THUMBNAIL_WIDTH + 4;
const CELL_HEIGHT = THUMBNAIL_HEIGHT + CAPTION_HEIGHT;

async function createCell(recipe: RecipeSource, index: number): Promise<OverlayOptions[]> {
  const left = (index % COLUMN_COUNT) * CELL_WIDTH;
  const top = Math.floor(index / COLUMN_COUNT) * CELL_HEIGHT;
  const thumbnail = await sharp(getPicturePath(recipe.id))
    .resize(THUMBNAIL_WIDTH)
    .png({ compressionLevel: 0 })
    .toBuffer();
  const caption = `<svg width="${THUMBNAIL_WIDTH}" height="${CAPTION_HEIGHT}">
    <text y="11" font-family="sans-serif" font-size="10">${escape(recipe.title)}</text>
  </svg>`;
  return [
    { input: thumbnail, left, top },
    { input: Buffer.from(caption), left, top: top + THUMBNAIL_HEIGHT },
  ];
}

async function writeSheet(recipes: RecipeSource[], filePath: string): Promise<void> {
  const cells = await Promise.all(recipes.map(createCell));
  const height = Math.ceil(recipes.length / COLUMN_COUNT) * CELL_HEIGHT;
  await sharp({ create: { width: COLUMN_COUNT * CELL_WIDTH, height, channels: 3, background: 'white' } })
    .composite(cells.flat())
    .jpeg({ quality: 90 })
    .toFile(filePath);
}

const { values: options } = parseArgs({
  options: { ...FILTER_OPTIONS, output: { type: 'string', default: '.cache/dish-sheets' } },
});
const recipes = filterRecipes(loadRecipes(), options).sort(
  (first, second) => DISH_FORMS.indexOf(first.form) - DISH_FORMS.indexOf(second.form),
);
const sheets = chunk(recipes, COLUMN_COUNT * ROW_COUNT);

mkdirSync(options.output, { recursive: true });
for (const [index, sheetRecipes] of sheets.entries()) {
  await writeSheet(sheetRecipes, path.join(options.output, `${String(index + 1).padStart(2, '0')}.jpg`));
}
console.log(`Wrote ${sheets.length} contact sheets to ${path.resolve(options.output)}`);
