import { describe, expect, it } from 'vitest';

import { createPlaybackState, reducePlayback } from './playback';

const PLAY = { type: 'play', positionSec: 200 };
const PAUSE = { type: 'pause' };
const NATIVE_PAUSE = { type: 'nativeStateChange', isPlaying: false, isSeeking: false };

const buildProgress = positionSec => ({ type: 'progress', positionSec });
const buildSeek = positionSec => ({ type: 'seek', positionSec });
const applyActions = (...actions) => actions.reduce(reducePlayback, createPlaybackState(300));

describe('reducePlayback', () => {
  it('ignores the first event of 0 when resuming at 200 s', () => {
    expect(applyActions(PLAY, buildProgress(0), PAUSE)).toMatchObject({
      positionSec: 200,
      checkpointSec: 200,
    });
  });

  it('ignores the old position during a seek', () => {
    expect(applyActions(PLAY, buildProgress(200), buildSeek(185), buildProgress(201)).positionSec).toBe(185);
  });

  it('follows a seek made on the lock screen', () => {
    expect(applyActions(PLAY, buildProgress(200), buildProgress(40)).positionSec).toBe(40);
  });

  it.each([
    [219, 200],
    [220, 220],
  ])('at %d s has the checkpoint %d s', (positionSec, expectedSec) => {
    expect(applyActions(PLAY, buildProgress(200), buildProgress(positionSec)).checkpointSec).toBe(
      expectedSec,
    );
  });

  it.each([
    [-15, 0],
    [315, 299],
  ])('clamps a seek to %d s at %d s', (targetSec, expectedSec) => {
    expect(applyActions(buildSeek(targetSec)).positionSec).toBe(expectedSec);
  });

  it('follows a pause made on the lock screen', () => {
    expect(applyActions(PLAY, buildProgress(200), buildProgress(207), NATIVE_PAUSE)).toMatchObject({
      status: 'paused',
      checkpointSec: 207,
    });
  });

  it('follows a resume made on the lock screen', () => {
    expect(applyActions(PLAY, PAUSE, { ...NATIVE_PAUSE, isPlaying: true }).status).toBe('playing');
  });

  it('does not take the stop during a seek for a pause', () => {
    expect(applyActions(PLAY, buildProgress(200), buildSeek(100), NATIVE_PAUSE).status).toBe('playing');
  });

  it('restarts when the file is shorter than the saved position', () => {
    expect(applyActions(PLAY, { type: 'load', durationSec: 120 }).pendingSeekSec).toBe(0);
  });

  it('keeps the position at 0 when a progress event follows the end', () => {
    expect(applyActions(PLAY, { type: 'end' }, buildProgress(300))).toMatchObject({
      positionSec: 0,
      checkpointSec: 0,
    });
  });

  it('keeps the position after an error', () => {
    expect(applyActions(PLAY, buildProgress(203), { type: 'error' })).toMatchObject({
      status: 'idle',
      positionSec: 203,
    });
  });
});
