import { CLAUSE_BREAKS, PHRASE_FILLER_WORDS } from '../text/functionWords';
import type { Phrase, Slot } from './parseKeyword';

/** A range of word indexes. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface IndexedWords {
  words: string[];
  /** For each term in the message, the end index of its longest occurrence at each start index. */
  occurrences: Map<string, Map<number, number>>;
}

const MAX_GAP_CONTENT_WORDS = 3;
const MAX_SKIPPED_WORDS = 7;

export function addOccurrence({ occurrences }: IndexedWords, term: string, { start, end }: Span): void {
  const endByStart = occurrences.get(term) ?? new Map<number, number>();
  endByStart.set(start, Math.max(end, endByStart.get(start) ?? end));
  occurrences.set(term, endByStart);
}

/** Matches `slots` in order from `fromIndex`, and returns the end index of the last one. */
function matchSlots(
  slots: Slot[],
  fromIndex: number,
  message: IndexedWords,
  fillerWords: ReadonlySet<string>,
): number | undefined {
  const slot = slots[0];
  if (!slot) {
    return fromIndex;
  }
  let skippableCount = slot.followsGap ? MAX_GAP_CONTENT_WORDS : 0;
  for (let index = fromIndex; index <= fromIndex + MAX_SKIPPED_WORDS && skippableCount >= 0; index++) {
    for (const term of slot.terms) {
      const slotEnd = message.occurrences.get(term)?.get(index);
      const phraseEnd =
        slotEnd === undefined ? undefined : matchSlots(slots.slice(1), slotEnd, message, fillerWords);
      if (phraseEnd !== undefined) {
        return phraseEnd;
      }
    }
    const word = message.words[index];
    if (word === undefined || CLAUSE_BREAKS.has(word)) {
      return undefined;
    }
    if (!fillerWords.has(word)) {
      skippableCount--;
    }
  }
  return undefined;
}

function hasAllSlots(phrase: Phrase, { occurrences }: IndexedWords): boolean {
  return phrase.every(slot => slot.terms.some(term => occurrences.has(term)));
}

/** Finds every occurrence of `phrase`, denied or not. `fillerWords` may stand between its words. */
export function findPhrase(phrase: Phrase, message: IndexedWords, fillerWords = PHRASE_FILLER_WORDS): Span[] {
  if (!hasAllSlots(phrase, message)) {
    return [];
  }
  const spans: Span[] = [];
  const otherSlots = phrase.slice(1);
  for (const term of phrase[0]?.terms ?? []) {
    message.occurrences.get(term)?.forEach((firstSlotEnd, start) => {
      const end = matchSlots(otherSlots, firstSlotEnd, message, fillerWords);
      if (end !== undefined) {
        spans.push({ start, end });
      }
    });
  }
  return spans;
}
