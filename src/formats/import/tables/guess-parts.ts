import type { ColumnIndexes } from '../fields';
import type { Header } from './header';

/** The parts within one pattern exclude each other. Those of different patterns, such as home and solar, overlap. */
const PARTITIONS = [
  /\b(?:day|night|tag|nacht)\b/,
  /\b(?:(?:off )?peak|ht|nt)\b/,
  /\b(?:home|public|work)\b/,
  /\b(?:solar|pv|grid|netz)\b/,
];

/** The columns whose headers differ from that of `index` only in the part that they name, `index` included. */
function findParts(headers: Header[], [index = -1]: number[] = []): number[] {
  const partition = PARTITIONS.find((pattern) => pattern.test(headers[index]?.words ?? ''));
  const templates = headers.map(({ words }) => (partition?.test(words) ? words.replace(partition, '*') : null));
  return templates.flatMap((template, partIndex) => (template && template === templates[index] ? partIndex : []));
}

/** Maps every part of an energy that is split with no total, such as `Day kWh` and `Night kWh`, and of its cost. */
export function includeParts(headers: Header[], columns: ColumnIndexes): ColumnIndexes {
  const energy = findParts(headers, columns.energy);
  if (energy.length < 2) return columns;
  const { price, ...otherColumns } = columns;
  const cost = findParts(headers, columns.cost);
  const isPriceOfPart = findParts(headers, price).length > 0;
  return { ...otherColumns, energy, ...(cost.length > 1 && { cost }), ...(price && !isPriceOfPart && { price }) };
}
