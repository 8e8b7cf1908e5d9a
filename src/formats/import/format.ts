import type { ExpenseCategory } from '@/domain/expense';
import type { DistanceUnit } from '@/domain/units';

import type { DateOrder } from './cells/date';
import type { Field, RecordKind } from './fields';
import type { SkipReason } from './records/record';
import type { Row } from './sheets/sheet';
import type { Header } from './tables/header';

/**
 * Header names separated by `|`, in order of preference. Letter case, accents, punctuation and a unit
 * such as `(km)` or `in kWh` are ignored.
 */
type HeaderNames = string;

/** Names, a zero-based index, or a function that returns an index or -1. */
export type ColumnSelector = HeaderNames | number | ((headers: Header[], rows: Row[]) => number);

/** Returns the text of the named column, or '' when there is none. */
export type CellLookup = (names: HeaderNames) => string;

/** What a format knows about one row, beyond its mapped columns. */
export interface RowTraits {
  skipReason?: SkipReason;
  kind?: RecordKind;
  category?: ExpenseCategory;
  isHome?: boolean;
  isEnergyEstimated?: boolean;
  isOdometerEstimated?: boolean;
  /** The change in battery level then says nothing about the energy used. */
  hasChargingStop?: boolean;
}

/** One kind of table that a format writes. */
export interface Layout {
  kind: RecordKind;
  /** A row is this layout's header when every selector finds a column. */
  signature: ColumnSelector[];
  /** Must match the folded title of the table's section. */
  section?: RegExp;
  columns: Partial<Record<Field, ColumnSelector>>;
  /** Factors to km or kWh, for columns whose header gives no unit or the wrong one. */
  factors?: Partial<Record<Field, number>>;
  /** A caveat to show with the preview. */
  hint?: 'threeMonthDefault' | 'unnamedFuel';
  /** `getProperty` reads the first row of the format's `propertiesSection`. */
  getRowTraits?(getCell: CellLookup, getProperty: CellLookup): RowTraits;
}

/** What holds for a whole file, unless its cells or headers say otherwise. */
export interface FileDefaults {
  dateOrder?: DateOrder;
  distanceUnit?: DistanceUnit;
  isUtc?: boolean;
  vehicleName?: string;
  capacityKwh?: number;
}

export interface Format {
  id: string;
  /** The product's own name. */
  name: string;
  /** The first layout that matches is used. */
  layouts: Layout[];
  getDefaults?(getProperty: CellLookup): FileDefaults;
  /** The section that describes the vehicle. */
  propertiesSection?: RegExp;
  /** Sections that hold no history, and are not reported as skipped. */
  auxiliarySections?: RegExp;
  /** The file to read when an archive holds the same history several times. */
  primaryFile?: RegExp;
  /** True when cells mean exactly what they say: a zero is a zero, text is the owner's, and no number is grouped. */
  isLiteral?: boolean;
  /** Turns invalid CSV into valid CSV. It runs when `opening` matches the start of the file. */
  repair?: { opening: RegExp; repairText(text: string): string };
}
