import { createDateFormatter, type DateFormatter } from './date-formatter';
import type { FormatContext } from './format-context';
import { createInputFormatter, type InputFormatter } from './input-formatter';
import { createNumberFormatter, type NumberFormatter } from './number-formatter';

export type Formatter = NumberFormatter & DateFormatter & InputFormatter;

export function createFormatter(context: FormatContext): Formatter {
  return { ...createNumberFormatter(context), ...createDateFormatter(context), ...createInputFormatter(context) };
}

/** Joins the parts of a caption, and skips those that are absent. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
