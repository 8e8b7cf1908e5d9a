import { extractWords, foldText, normalizeWidth, type Cell } from '../cells/text';

export interface Header {
  text: string;
  /** The key that formats match: `Start SoC in %` and `start_soc (%)` both give `startsoc`. */
  name: string;
  /** All of `text`, as `extractWords` gives it. */
  words: string;
  /** The text in brackets, such as a time zone. */
  qualifier: string;
}

const MAX_HEADER_LENGTH = 120;
const BRACKETS = /[([](.*?)[)\]]/g;
const UNIT_SUFFIX = /[ _]in[ _].*/;
// A leading sign and a percent sign are kept: `+kWh` is not `-kWh`, and `% Start` is not `Start`.
const PUNCTUATION = /(?!^[-+])[^\p{L}\p{N}%]/gu;

export function parseHeader(cell: Cell): Header {
  const text = normalizeWidth(String(cell).slice(0, MAX_HEADER_LENGTH)).replace(/\s+/g, ' ').trim();
  return {
    text,
    name: foldText(text).replace(BRACKETS, '').replace(UNIT_SUFFIX, '').replace(PUNCTUATION, ''),
    words: extractWords(text),
    qualifier: [...text.matchAll(BRACKETS)][0]?.[1] ?? '',
  };
}

// The keys come from the format declarations, so the cache is bounded.
const parsedNames = new Map<string, string[]>();

/** The index of the first column with each of the `|`-separated `names`, in the order of `names`. */
export function findColumns(headers: readonly Header[], names: string): number[] {
  const keys = parsedNames.get(names) ?? names.split('|').map((name) => parseHeader(name).name);
  parsedNames.set(names, keys);
  return keys.map((key) => headers.findIndex((header) => header.name === key)).filter((index) => index >= 0);
}
