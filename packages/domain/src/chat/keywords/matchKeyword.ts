import type { AnalysedMessage } from './analyseMessage';
import { findPhrase, type Span } from './findPhrase';
import type { Keyword, Phrase } from './parseKeyword';

/** In content words. An exclusion has the shorter reach, because it can hide a red flag. */
const MAX_PAIR_DISTANCE = 7;
const MAX_EXCLUSION_DISTANCE = 3;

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

function measureDistance(first: Span, second: Span, { positions }: AnalysedMessage): number {
  const laterStart = positions[Math.max(first.start, second.start)] ?? 0;
  const earlierEnd = positions[Math.min(first.end, second.end) - 1] ?? 0;
  return laterStart - earlierEnd;
}

function isSameClause(first: Span, second: Span, { clauseIndexes }: AnalysedMessage): boolean {
  return clauseIndexes[first.start] === clauseIndexes[second.start];
}

function isInCompleteClause(span: Span, message: AnalysedMessage): boolean {
  return message.completeClauseIndexes.has(message.clauseIndexes[span.start] ?? 0);
}

/** False for "sore" and "chest" in "sore mouth and a rash on my chest", where each has its own partner. */
function canPair(first: Span, second: Span, message: AnalysedMessage): boolean {
  const isOverlapping = first.start < second.end && second.start < first.end;
  if (isOverlapping || measureDistance(first, second, message) > MAX_PAIR_DISTANCE) {
    return false;
  }
  return (
    isSameClause(first, second, message) ||
    !isInCompleteClause(first, message) ||
    !isInCompleteClause(second, message)
  );
}

function isExcluded(span: Span, exclusions: Span[], message: AnalysedMessage): boolean {
  return exclusions.some(
    other =>
      isSameClause(span, other, message) && measureDistance(span, other, message) <= MAX_EXCLUSION_DISTANCE,
  );
}

/** Returns one span for each required phrase of the first hit of `keyword`, or no spans without a hit. */
export function matchKeyword(keyword: Keyword, message: AnalysedMessage): Span[] {
  const findSpans = (phrase: Phrase): Span[] => findAffirmedSpans(phrase, message);
  const firstSpans = findSpans(keyword.phrase);
  if (firstSpans.length === 0 || keyword.excludedContextPhrases.flatMap(findSpans).length > 0) {
    return [];
  }
  const contextSpans = keyword.contextPhrases.map(phrase => findSpans(phrase)[0]);
  const nearbyCandidates = keyword.nearbyPhrases.map(findSpans);
  const exclusions = keyword.excludedNearbyPhrases.flatMap(findSpans);

  for (const span of firstSpans) {
    const nearbySpans = nearbyCandidates.map(candidates =>
      candidates.find(other => canPair(span, other, message)),
    );
    const spans = [span, ...nearbySpans, ...contextSpans];
    if (spans.every(required => required !== undefined) && !isExcluded(span, exclusions, message)) {
      return spans;
    }
  }
  return [];
}
