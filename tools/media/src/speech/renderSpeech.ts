import { writeFileSync } from 'node:fs';

import { loadLibraryItems } from '../../../../server/src/features/content/library/loadLibraryItems';
import {
  AUDIO_TIMINGS_PATH,
  hashScript,
  readAudioTimings,
} from '../../../../server/src/features/content/mindSessions/audioTimings';
import { loadMindSessions } from '../../../../server/src/features/content/mindSessions/loadMindSessions';
import { getMediaPath } from '../shared/mediaPath';
import { isRenderedFrom } from '../shared/mp4Metadata';
import { convertMarkdownToScript } from './articleScript';
import { renderAudioFile } from './encodeAudio';
import { listSegmentStartTimes, NARRATION_STYLES, planNarration, type NarrationPlan } from './narration';

const CUE_TEXTS = {
  'get-ready': 'Get ready.',
  begin: 'And begin.',
  'change-sides': 'Now change sides.',
  halfway: 'You are halfway there.',
  rest: 'Now take a rest.',
  'last-set': 'This is the last set.',
  'next-exercise': 'Next exercise.',
  finished: 'You have finished. Well done.',
};
const CUE_PAUSE_SEC = 0.1;

function renderIfChanged(plan: NarrationPlan, outputPath: string): void {
  if (!isRenderedFrom(outputPath, plan)) {
    renderAudioFile(plan, outputPath);
  }
}

function renderCues(): void {
  for (const [id, text] of Object.entries(CUE_TEXTS)) {
    const plan = planNarration([{ text, pauseSec: CUE_PAUSE_SEC }], NARRATION_STYLES.cue);
    renderIfChanged(plan, getMediaPath(`cues/${id}.m4a`));
  }
}

function renderArticles(): void {
  for (const { id, title, body } of loadLibraryItems().filter(item => item.format === 'audio')) {
    const plan = planNarration(convertMarkdownToScript(`${title}\n\n${body}`), NARRATION_STYLES.article);
    renderIfChanged(plan, getMediaPath(`library/${id}.m4a`));
  }
}

function renderMindSessions(): void {
  const timings = readAudioTimings();
  for (const { id, script, audioUrl } of loadMindSessions()) {
    const plan = planNarration(script, NARRATION_STYLES.meditation);
    const outputPath = getMediaPath(`mind/${id}.m4a`);
    if (audioUrl !== null && isRenderedFrom(outputPath, plan)) {
      continue;
    }
    const narration = renderAudioFile(plan, outputPath);
    timings[id] = {
      scriptHash: hashScript(script),
      durationSec: Math.round(narration.durationSec),
      startTimesSec: listSegmentStartTimes(narration),
    };
    // Written after each session, so that an interrupted run leaves the audio and its timings consistent.
    writeFileSync(AUDIO_TIMINGS_PATH, `${JSON.stringify(timings, null, 2)}\n`);
  }
}

renderCues();
renderArticles();
renderMindSessions();
