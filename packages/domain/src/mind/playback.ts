import clamp from 'lodash/clamp';

/** A progress event this close to the target of a seek shows that the seek has completed. */
const SEEK_TOLERANCE_SEC = 5;
/** Bounds what is lost when the system terminates the app during playback. */
const CHECKPOINT_INTERVAL_SEC = 20;

export interface PlaybackState {
  /** The native player exists only while the status is `playing` or `paused`. */
  status: 'idle' | 'playing' | 'paused' | 'ended';
  /** Null until the first play or seek. Until then the saved position applies, which a sync can still change. */
  positionSec: number | null;
  durationSec: number;
  /** The position that the native player must seek to and has not reported yet. */
  pendingSeekSec: number | null;
  /** The position to save. Null while there is nothing to save. */
  checkpointSec: number | null;
}

export type PlaybackAction =
  | { type: 'play' | 'seek' | 'progress'; positionSec: number }
  | { type: 'load'; durationSec: number }
  | { type: 'nativeStateChange'; isPlaying: boolean; isSeeking: boolean }
  | { type: 'pause' | 'end' | 'error' };

export function createPlaybackState(durationSec: number): PlaybackState {
  return { status: 'idle', positionSec: null, durationSec, pendingSeekSec: null, checkpointSec: null };
}

function applySeek(state: PlaybackState, targetSec: number): PlaybackState {
  // Stops short of the end, so that a seek while paused never completes a session.
  const positionSec = clamp(targetSec, 0, state.durationSec - 1);
  return { ...state, positionSec, pendingSeekSec: positionSec, checkpointSec: positionSec };
}

function applyProgress(state: PlaybackState, positionSec: number): PlaybackState {
  // Players report 0 after loading, and the old position during a seek.
  if (state.pendingSeekSec !== null && Math.abs(positionSec - state.pendingSeekSec) > SEEK_TOLERANCE_SEC) {
    return state;
  }
  const isCheckpointDue = Math.abs(positionSec - (state.checkpointSec ?? 0)) >= CHECKPOINT_INTERVAL_SEC;
  const checkpointSec = isCheckpointDue ? positionSec : state.checkpointSec;
  return { ...state, positionSec, pendingSeekSec: null, checkpointSec };
}

function applyPause(state: PlaybackState): PlaybackState {
  return state.status === 'playing'
    ? { ...state, status: 'paused', checkpointSec: state.positionSec }
    : state;
}

/** Follows the lock-screen controls and interruptions. A player also stops briefly to seek, which is not a pause. */
function applyNativeState(state: PlaybackState, isPlaying: boolean, isSeeking: boolean): PlaybackState {
  if (isPlaying) {
    return { ...state, status: 'playing' };
  }
  return isSeeking || state.pendingSeekSec !== null ? state : applyPause(state);
}

export function isPlaybackActive({ status }: Pick<PlaybackState, 'status'>): boolean {
  return status === 'playing' || status === 'paused';
}

export function reducePlayback(state: PlaybackState, action: PlaybackAction): PlaybackState {
  switch (action.type) {
    case 'play':
      return isPlaybackActive(state)
        ? { ...state, status: 'playing' }
        : {
            ...state,
            status: 'playing',
            positionSec: action.positionSec,
            pendingSeekSec: action.positionSec,
          };
    case 'pause':
      return applyPause(state);
    case 'seek':
      return applySeek(state, action.positionSec);
    case 'load': {
      const loadedState = { ...state, durationSec: action.durationSec };
      // An editor may have replaced the file with one that is shorter than the saved position.
      return (state.positionSec ?? 0) >= action.durationSec ? applySeek(loadedState, 0) : loadedState;
    }
    case 'progress':
      return isPlaybackActive(state) ? applyProgress(state, action.positionSec) : state;
    case 'nativeStateChange':
      return isPlaybackActive(state) ? applyNativeState(state, action.isPlaying, action.isSeeking) : state;
    case 'end':
      return { ...state, status: 'ended', positionSec: 0, pendingSeekSec: null, checkpointSec: 0 };
    case 'error':
      return { ...state, status: 'idle', checkpointSec: state.positionSec };
  }
}
