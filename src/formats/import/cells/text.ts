import { MAX_LABEL_LENGTH, MAX_NOTE_LENGTH } from '@/domain/fields';

/** Trimmed text, or a workbook's number, whose decimal mark is never in doubt. */
export type Cell = string | number;

const PLACEHOLDER = /^(?:[-–—?]*|n\/?a|null|nan|none|undefined)$/i;
const NON_ASCII = /[^ -~]/;
const CONTROL_CHARACTERS = /(?![\n\t])\p{Cc}/gu;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

export function isBlank(cell: Cell): boolean {
  return typeof cell === 'string' && PLACEHOLDER.test(cell);
}

/** Replaces full-width characters and no-break spaces with their ASCII forms. */
export function normalizeWidth(text: string): string {
  return NON_ASCII.test(text) ? text.normalize('NFKC') : text;
}

/** Removes letter case and accents, for comparison. */
export function foldText(text: string): string {
  return (NON_ASCII.test(text) ? text.normalize('NFKD').replace(/\p{M}/gu, '') : text).toLowerCase();
}

/** Folded words joined by spaces: `startSoC_%` gives `start soc pct`, and `€/kWh` gives `€ per kwh`. */
export function extractWords(text: string): string {
  const spaced = foldText(text.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'))
    .replace(/\//g, ' per ')
    .replace(/%/g, ' pct ');
  const words = spaced.match(/\p{L}+|\p{N}+|\p{Sc}/gu) ?? [];
  return words.join(' ').replace(/\b(?:k wh?|so c)\b/g, (term) => term.replace(' ', ''));
}

function cleanText(text: string, maxLength: number): string | null {
  const printable = NON_ASCII.test(text) ? text.normalize('NFC').replace(CONTROL_CHARACTERS, '') : text;
  return printable.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, '').trim() || null;
}

/** Truncates `text` to a valid note. Returns null when nothing is left. */
export function convertToNote(text: string): string | null {
  return cleanText(text, MAX_NOTE_LENGTH);
}

/** Truncates `text` to a valid label of one line. Returns null when nothing is left. */
export function convertToLabel(text: string): string | null {
  return cleanText(text.replace(/\s+/g, ' '), MAX_LABEL_LENGTH);
}
