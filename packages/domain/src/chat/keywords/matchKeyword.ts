import type { AnalysedMessage } from './analyseMessage';
import { findPhrase, hasAllSlots, type Span } from './findPhrase';
import type { Keyword, Phrase } from './parseKeyword';

/** The reach of `+` and `!`, in content words. */
const MAX_DISTANCE = 7;

/** Only the first word counts, so a phrase that contains its own cue ("no appetite") is not denied. */
function isDenied({ start }: Span, message: AnalysedMessage): boolean {
  return message.deniedIndexes.has(start);
}

function splitsExpression({ start, end }: Span, { expressionByWordIndex }: AnalysedMessage): boolean {
  const expressionStart = expressionByWordIndex.get(start)?.start ?? start;
  const expressionEnd = expressionByWordIndex.get(end - 1)?.end ?? end;
  return expressionStart < start || expressionEnd > end;
}

function findAffirmedSpans(phrase: Phrase, message: AnalysedMessage): Span[] {
  return findPhrase(phrase, message).filter(
    span => !isDenied(span, message) && !splitsExpression(span, message),
  );
}

function isNear(first: Span, second: Span, { positions }: AnalysedMessage): boolean {
  const laterStart = positions[Math.max(first.start, second.start)] ?? 0;
  const earlierEnd = positions[Math.min(first.end, second.end) - 1] ?? 0;
  return laterStart - earlierEnd <= MAX_DISTANCE;
}

/** False for "sore" and "chest" in "sore mouth and a rash on my chest", where each has its own partner. */
function canPair(first: Span, second: Span, message: AnalysedMessage): boolean {
  const isOverlapping = first.start < second.end && second.start < first.end;
  if (isOverlapping || !isNear(first, second, message)) {
    return false;
  }
  const clauseIndexes = [first, second].map(span => message.clauseIndexes[span.start] ?? 0);
  return (
    clauseIndexes[0] === clauseIndexes[1] ||
    !clauseIndexes.every(index => message.completeClauseIndexes.has(index))
  );
}

/** Returns one span for each required phrase of the first hit of `keyword`, or no spans without a hit. */
export function matchKeyword(keyword: Keyword, message: AnalysedMessage): Span[] {
  if (!hasAllSlots(keyword.phrase, message)) {
    return [];
  }
  const findSpans = (phrase: Phrase): Span[] => findAffirmedSpans(phrase, message);
  const contextSpans = keyword.contextPhrases.map(phrase => findSpans(phrase)[0]);
  const nearbyCandidates = keyword.nearbyPhrases.map(findSpans);
  const excludedSpans = keyword.excludedPhrases.flatMap(findSpans);

  for (const span of findSpans(keyword.phrase)) {
    const nearbySpans = nearbyCandidates.map(candidates =>
      candidates.find(other => canPair(span, other, message)),
    );
    const spans = [span, ...nearbySpans, ...contextSpans];
    if (
      spans.every(required => required !== undefined) &&
      !excludedSpans.some(other => isNear(span, other, message))
    ) {
      return spans;
    }
  }
  return [];
}
