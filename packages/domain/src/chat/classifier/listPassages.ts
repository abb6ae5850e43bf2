import type { Span } from '../keywords/findPhrase';
import { SENTENCE_BREAKS } from '../text/functionWords';
import { splitSpans } from '../text/splitSpans';

/** The number of runs grows quadratically, so a longer message is read by single sentences. */
const MAX_SENTENCE_COUNT_FOR_RUNS = 5;
const MAX_WORD_COUNT_FOR_RUNS = 120;

/**
 * Returns the whole message, then each shorter run of consecutive sentences. The classifier scores them
 * all, so that a harmless sentence before or after a complaint does not dilute it.
 */
export function listPassages(words: string[]): Span[] {
  const sentences = splitSpans(words, SENTENCE_BREAKS);
  const isLong = sentences.length > MAX_SENTENCE_COUNT_FOR_RUNS || words.length > MAX_WORD_COUNT_FOR_RUNS;
  const maxRunLength = isLong ? 1 : sentences.length - 1;
  const runs = sentences.flatMap(({ start }, index) =>
    sentences.slice(index, index + maxRunLength).map(({ end }) => ({ start, end })),
  );
  return [{ start: 0, end: words.length }, ...runs];
}
