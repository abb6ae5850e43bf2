/** Length limits count code points, so that an emoji is one character and not two. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Every variant of `word` with two adjacent letters swapped, which Levenshtein distance counts as two edits. */
export function listTranspositions(word: string): string[] {
  return Array.from(
    word.slice(1),
    (letter, index) => word.slice(0, index) + letter + word.charAt(index) + word.slice(index + 2),
  );
}
