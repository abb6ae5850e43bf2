import findLastIndex from 'lodash/findLastIndex';

import type { ScriptSegment } from './mindSession';

/** A seek can land slightly before its target, which must not highlight the previous segment. */
const LEAD_SEC = 0.3;

/** The index of the segment whose speech or pause contains `positionSec`, or -1 before the first or without timings. */
export function findScriptSegmentIndex(script: readonly ScriptSegment[], positionSec: number): number {
  return findLastIndex(script, ({ startSec }) => startSec !== null && startSec <= positionSec + LEAD_SEC);
}
