import type { AnalysedMessage } from './analyseMessage';

/** The clauses about something other than health. "In the car" is a location, not a subject. */
function listUnrelatedClauses({ occurrences, clauseIndexes }: AnalysedMessage): number[] {
  if (occurrences.has('$health_context')) {
    return [];
  }
  const locationEnds = new Set(occurrences.get('$unrelated_location')?.values());
  return [...(occurrences.get('$unrelated_subject') ?? [])]
    .filter(([, end]) => !locationEnds.has(end))
    .map(([start]) => clauseIndexes[start] ?? 0);
}

export function hasUnrelatedSubject(message: AnalysedMessage): boolean {
  return listUnrelatedClauses(message).length > 0;
}

/** True for "drain" in "the kitchen drain is blocked": each word is ambiguous and in an unrelated clause. */
export function isEverydayUsage(wordIndexes: number[], message: AnalysedMessage): boolean {
  const unrelatedClauses = listUnrelatedClauses(message);
  return wordIndexes.every(
    index =>
      message.occurrences.get('$ambiguous_word')?.has(index) &&
      unrelatedClauses.includes(message.clauseIndexes[index] ?? 0),
  );
}
