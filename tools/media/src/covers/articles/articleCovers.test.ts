import { describe, expect, it } from 'vitest';

import { loadLibraryItems } from '../../../../../server/src/features/content/library/loadLibraryItems';
import { PLATE_COVERS } from '../plateCovers';
import { ARTICLE_COVERS } from './articleCovers';

describe('ARTICLE_COVERS', () => {
  it('has an entry for exactly the library items without a video poster or plate cover', () => {
    const expectedIds = loadLibraryItems()
      .filter(({ id, format }) => format !== 'video' && !(id in PLATE_COVERS))
      .map(({ id }) => id);

    expect(Object.keys(ARTICLE_COVERS).sort()).toEqual(expectedIds.sort());
  });

  it('contains no duplicate SVG documents', () => {
    const svgDocuments = Object.values(ARTICLE_COVERS).map(cover => cover.toString());

    expect(new Set(svgDocuments).size).toBe(svgDocuments.length);
  });
});
