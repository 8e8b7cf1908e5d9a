/** Sorts `lines`, and joins consecutive ones: 2, 3, 4, 9 gives `2–4` and `9`. */
export function formatLineRanges(lines: readonly number[]): string[] {
  const ranges: { first: number; last: number }[] = [];
  for (const line of Uint32Array.from(lines).sort()) {
    const range = ranges.at(-1);
    if (range && line <= range.last + 1) range.last = line;
    else ranges.push({ first: line, last: line });
  }
  return ranges.map(({ first, last }) => (first === last ? String(first) : `${first}–${last}`));
}
