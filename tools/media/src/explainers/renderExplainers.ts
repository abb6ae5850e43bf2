import type { LibraryItem } from '@sorrel/domain';

import { loadLibraryItems } from '../../../../server/src/features/content/library/loadLibraryItems';
import { getMediaPath } from '../shared/mediaPath';
import { createMp4OutputArguments, isRenderedFrom } from '../shared/mp4Metadata';
import { NARRATION_STYLES, planNarration, renderNarration, type NarrationPlan } from '../speech/narration';
import { encodeVideo } from './encodeVideo';
import { renderPoster } from './frames';
import { parseScenes, type Scene } from './scenes';
import { STORYBOARDS } from './storyboards';
import { registerFonts } from './theme';

const SCENE_PAUSE_SEC = 2;

function assertEveryLayerAppears(scenes: Scene[], { sentences }: NarrationPlan): void {
  for (const [sceneIndex, { heading, layers }] of scenes.entries()) {
    const sentenceCount = sentences.filter(sentence => sentence.segmentIndex === sceneIndex).length;
    if (layers.length > sentenceCount) {
      throw new Error(`scene "${heading}" has ${layers.length} layers but only ${sentenceCount} sentences`);
    }
  }
}

async function renderExplainer({ id, body }: LibraryItem): Promise<void> {
  const storyboard = STORYBOARDS[id];
  if (!storyboard || body === null) {
    throw new Error(`video "${id}" requires a body and an entry in STORYBOARDS`);
  }
  const scenes = parseScenes(body, storyboard.diagrams);
  const plan = planNarration(
    scenes.map(({ text }) => ({ text, pauseSec: SCENE_PAUSE_SEC })),
    NARRATION_STYLES.explainer,
  );
  assertEveryLayerAppears(scenes, plan);
  await renderPoster(storyboard.poster, getMediaPath(`library/${id}.webp`));

  const outputPath = getMediaPath(`library/${id}.mp4`);
  const inputs = { scenes, plan };
  if (!isRenderedFrom(outputPath, inputs)) {
    await encodeVideo(scenes, renderNarration(plan), createMp4OutputArguments(outputPath, inputs));
    console.log(`Rendered ${outputPath}`);
  }
}

await registerFonts();
for (const item of loadLibraryItems().filter(({ format }) => format === 'video')) {
  await renderExplainer(item);
}
