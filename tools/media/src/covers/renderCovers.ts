import sharp from 'sharp';

import { getMediaPath } from '../shared/mediaPath';
import { ARTICLE_COVERS } from './articles/articleCovers';
import { MINDFULNESS_COVERS } from './mindfulnessCovers';
import { PLATE_COVERS } from './plateCovers';
import { PROGRAMME_COVERS } from './programmeCovers';
import { RELAXATION_COVERS } from './relaxationCovers';

async function renderCovers(directoryName: string, svgDocumentsById: Record<string, Buffer>): Promise<void> {
  for (const [id, svgDocument] of Object.entries(svgDocumentsById)) {
    await sharp(svgDocument)
      .webp({ quality: 88, smartSubsample: true })
      .toFile(getMediaPath(`${directoryName}/${id}.webp`));
  }
}

await renderCovers('mind', { ...RELAXATION_COVERS, ...MINDFULNESS_COVERS, ...PROGRAMME_COVERS });
await renderCovers('library', { ...PLATE_COVERS, ...ARTICLE_COVERS });
