import { getCueUrl, SPOKEN_CUES, type Routine } from '@sorrel/domain';
import compact from 'lodash/compact';

import { useMediaDownload, type MediaDownload } from '../../../hooks/useMediaDownload';

/** Caches every clip, poster and spoken cue that the guided view of `routine` needs. */
export function useRoutineDownload({ items }: Routine): MediaDownload {
  return useMediaDownload([
    ...SPOKEN_CUES.map(getCueUrl),
    ...compact(items.flatMap(({ exercise }) => [exercise.videoUrl, exercise.posterUrl])),
  ]);
}
