import type { Span } from '../keywords/findPhrase';

/** Returns the non-empty ranges of `words` between the `separators`. */
export function splitSpans(words: string[], separators: ReadonlySet<string>): Span[] {
  const ends = [...words.flatMap((word, index) => (separators.has(word) ? [index] : [])), words.length];
  return ends
    .map((end, index) => ({ start: (ends[index - 1] ?? -1) + 1, end }))
    .filter(span => span.start < span.end);
}
