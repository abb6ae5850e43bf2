import escape from 'lodash/escape';
import sharp from 'sharp';

import { COVER_HEIGHT, COVER_WIDTH } from '../covers/landscape';
import {
  applyOpacity,
  createSvgDocument,
  drawCircle,
  drawRectangle,
  groupShapes,
  placeShapes,
  repeatShape,
} from '../covers/svg';
import { drawText } from './diagramParts';
import type { Scene } from './scenes';
import { COLORS, TEXT_FONT_FAMILY } from './theme';

const FRAME_WIDTH = 1280;
const FRAME_HEIGHT = 720;
const MARGIN = 48;
const DIAGRAM_TOP = 100;
const CAPTION_TOP = 552;
const CAPTION_HEIGHT = FRAME_HEIGHT - CAPTION_TOP;

interface Frame {
  scenes: Scene[];
  sceneIndex: number;
  /** The index of the caption's sentence within its scene. */
  sentenceIndex: number;
  caption: string;
  newLayerOpacity: number;
}

function drawFrame({ scenes, sceneIndex, sentenceIndex, newLayerOpacity }: Frame): string {
  const { heading, layers } = scenes[sceneIndex];
  return groupShapes(
    drawRectangle(0, 0, FRAME_WIDTH, FRAME_HEIGHT, COLORS.ground),
    drawText(MARGIN, 70, heading, { anchor: 'start', fontSize: 48, color: COLORS.primary }),
    repeatShape(scenes.length, index =>
      drawCircle(
        FRAME_WIDTH - MARGIN - (scenes.length - 1 - index) * 30,
        54,
        9,
        index <= sceneIndex ? COLORS.green : COLORS.border,
      ),
    ),
    placeShapes(
      0,
      DIAGRAM_TOP,
      1,
      ...layers.slice(0, sentenceIndex),
      applyOpacity(newLayerOpacity, layers.at(sentenceIndex) ?? ''),
    ),
    drawRectangle(0, CAPTION_TOP, FRAME_WIDTH, CAPTION_HEIGHT, COLORS.summary),
  );
}

export async function renderFrame(frame: Frame, outputPath: string): Promise<void> {
  const { data: captionImage, info: captionSize } = await sharp({
    text: {
      text: `<span foreground="${COLORS.card}">${escape(frame.caption)}</span>`,
      font: `${TEXT_FONT_FAMILY} 36`,
      width: FRAME_WIDTH - 2 * MARGIN,
      align: 'centre',
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  if (captionSize.height > CAPTION_HEIGHT) {
    throw new Error(`caption exceeds ${CAPTION_HEIGHT} px in height: "${frame.caption}"`);
  }
  const left = Math.round((FRAME_WIDTH - captionSize.width) / 2);
  const top = CAPTION_TOP + Math.round((CAPTION_HEIGHT - captionSize.height) / 2);
  await sharp(createSvgDocument(FRAME_WIDTH, FRAME_HEIGHT, drawFrame(frame)))
    .composite([{ input: captionImage, left, top }])
    .toFile(outputPath);
}

export async function renderPoster(poster: string, outputPath: string): Promise<void> {
  const content = drawRectangle(0, 0, COVER_WIDTH, COVER_HEIGHT, COLORS.greenSurface) + poster;
  await sharp(createSvgDocument(COVER_WIDTH, COVER_HEIGHT, content))
    .webp({ quality: 85 })
    .toFile(outputPath);
}
