import { existsSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { loadRecipes } from '../../../../../server/src/features/content/recipes/loadRecipes';
import { getPicturePath } from './pictureFiles';

describe('content/media/recipes', () => {
  it('has a picture for every recipe', () => {
    const filePaths = loadRecipes().map(({ id }) => getPicturePath(id));

    expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });
});
