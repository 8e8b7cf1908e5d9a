import Papa from 'papaparse';

import { ImportError } from '../import-error';
import { checkRawRowCount } from '../limits';
import { createRow, type Row } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLE_LENGTH = 20_000;

// Papa's own guess wants rows of equal width, so title rows and sections make it split at decimal commas.
function chooseDelimiter(text: string): string {
  const valueCounts = DELIMITERS.map((delimiter) => {
    const cells = Papa.parse<string[]>(text.slice(0, SAMPLE_LENGTH), { delimiter }).data.flat();
    return cells.filter((cell) => /\d/.test(cell) && !/[\t;|]/.test(cell)).length;
  });
  return DELIMITERS[valueCounts.indexOf(Math.max(...valueCounts))] ?? ',';
}

/** A quote opens a cell only directly after the delimiter. */
function removeSpacesBeforeQuotes(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  return text.replace(new RegExp(`(^|[${delimiter}]) *((?:"[^"]*")+)`, 'gm'), '$1$2');
}

function countLineBreaks(cells: string[]): number {
  return cells.reduce((count, cell) => (cell.includes('\n') ? count + cell.split('\n').length - 1 : count), 0);
}

/** `text` must have LF line ends. */
export function parseCsv(text: string): Row[] {
  const delimiter = chooseDelimiter(text);
  const rows: Row[] = [];
  let line = 1;
  Papa.parse<string[]>(removeSpacesBeforeQuotes(text, delimiter).trimEnd(), {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text first, which would delay the refusal of an oversized file.
    fastMode: false,
    step({ data: cells, errors }) {
      const lineBreakCount = countLineBreaks(cells);
      // Such a cell has absorbed the rows after it, which would be lost without notice.
      if (errors.length > 0 && lineBreakCount > 0) {
        throw new ImportError('unclosedQuote', `Line ${line} opens a quote that is not closed`, { line });
      }
      const row = createRow(line, cells, (cell) => cell.trim());
      if (row) rows.push(row);
      checkRawRowCount(rows.length);
      line += 1 + lineBreakCount;
    },
  });
  return rows;
}
