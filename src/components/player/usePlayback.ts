import {
  createPlaybackState,
  progressCollection,
  reducePlayback,
  type PlaybackAction,
  type PlaybackState,
} from '@sorrel/domain';
import { useEffect, useEffectEvent, useReducer } from 'react';

import { useLocalWrite } from '../../hooks/useLocalWrite';
import { useMediaFile, type MediaFile } from '../../hooks/useMediaFile';
import { useRecords } from '../../hooks/useRecords';
import { savePlaybackPosition } from '../../session/playbackActions';

export interface Playback extends Pick<PlaybackState, 'status' | 'durationSec' | 'pendingSeekSec'> {
  positionSec: number;
  file: MediaFile;
  /** False until the saved position has been read. Playing earlier would start at 0 and overwrite it. */
  isReady: boolean;
  /** The content has no file, or its download or playback failed. */
  isUnavailable: boolean;
  dispatch: (action: PlaybackAction) => void;
}

/**
 * The state of one recording, whose position is saved under `contentId`. Render it with `AudioOutput` or
 * `VideoOutput`. `estimatedDurationSec` applies until the player has loaded the file.
 */
export function usePlayback(
  contentId: string,
  mediaUrl: string | null,
  estimatedDurationSec: number,
): Playback {
  const file = useMediaFile(mediaUrl);
  const progressRecords = useRecords(progressCollection);
  const savePosition = useLocalWrite(savePlaybackPosition);
  const [state, dispatch] = useReducer(reducePlayback, estimatedDurationSec, createPlaybackState);
  const { status, durationSec, pendingSeekSec, checkpointSec } = state;
  const savedPositionSec = progressRecords?.find(record => record.contentId === contentId)?.positionSec;
  const positionSec = state.positionSec ?? savedPositionSec ?? 0;

  useEffect(() => {
    if (checkpointSec !== null) {
      savePosition({ contentId, positionSec: checkpointSec });
    }
  }, [checkpointSec, contentId, savePosition]);

  const handleUnmount = useEffectEvent(() => {
    if (status === 'playing') {
      savePosition({ contentId, positionSec });
    }
  });
  useEffect(() => () => handleUnmount(), []);

  return {
    status,
    positionSec,
    durationSec,
    pendingSeekSec,
    file,
    isReady: progressRecords !== undefined,
    isUnavailable: mediaUrl === null || file.hasFailed,
    dispatch,
  };
}
