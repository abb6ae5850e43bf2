/** True if at most `maxEdits` insertions, deletions, substitutions or transpositions turn `first` into `second`. */
export function isWithinEditDistance(first: string, second: string, maxEdits: number): boolean {
  if (first === second) {
    return true;
  }
  if (maxEdits === 0 || Math.abs(first.length - second.length) > maxEdits) {
    return false;
  }
  let index = 0;
  while (first[index] === second[index]) {
    index++;
  }
  const matchesAfter = (firstOffset: number, secondOffset: number): boolean =>
    isWithinEditDistance(first.slice(index + firstOffset), second.slice(index + secondOffset), maxEdits - 1);
  const isTransposition = first[index] === second[index + 1] && first[index + 1] === second[index];
  return (
    matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isTransposition && matchesAfter(2, 2))
  );
}
