/** Whether `maxCount` insertions, deletions, substitutions or adjacent transpositions turn `first` into `second`. */
export function isWithinEdits(first: string, second: string, maxCount: number): boolean {
  if (first === second) return true;
  if (maxCount === 0) return false;
  if (first[0] === second[0]) return isWithinEdits(first.slice(1), second.slice(1), maxCount);

  const isTransposed = first[0] === second[1] && first[1] === second[0];
  return (
    isWithinEdits(first.slice(1), second, maxCount - 1) ||
    isWithinEdits(first, second.slice(1), maxCount - 1) ||
    isWithinEdits(first.slice(1), second.slice(1), maxCount - 1) ||
    (isTransposed && isWithinEdits(first.slice(2), second.slice(2), maxCount - 1))
  );
}
