import { createZip } from './support';

const RELATIONSHIP = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
/** Indexes into the `cellXfs` below. */
const STYLE_INDEXES = { date: 1, time: 2, percent: 3 };
const STYLES =
  '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/><xf numFmtId="21"/><xf numFmtId="9"/></cellXfs></styleSheet>';

function renderCell(cell, address) {
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  const [[style, value]] = Object.entries(cell);
  return `<c r="${address}" s="${STYLE_INDEXES[style]}"><v>${value}</v></c>`;
}

function renderWorksheet(rows) {
  const renderRow = (cells, index) =>
    `<row r="${index + 1}">${cells.map((cell, column) => renderCell(cell, String.fromCharCode(65 + column) + (index + 1))).join('')}</row>`;
  return `<worksheet><sheetData>${rows.map(renderRow).join('')}</sheetData></worksheet>`;
}

/** Builds an XLSX file. A cell is text, a number, or a formatted number such as `{ date: 46056.5 }`. */
export function createWorkbook(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({ name, rows, id: index + 1 }));
  const sheetTags = sheets.map(({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`);
  const relationships = [
    ...sheets.map(
      ({ id }) => `<Relationship Id="rId${id}" Type="${RELATIONSHIP}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
    ),
    `<Relationship Id="styles" Type="${RELATIONSHIP}/styles" Target="styles.xml"/>`,
  ];
  return createZip({
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIP}"><sheets>${sheetTags.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml': STYLES,
    ...Object.fromEntries(sheets.map(({ id, rows }) => [`xl/worksheets/sheet${id}.xml`, renderWorksheet(rows)])),
  });
}
