import type { Figure, ReportSection } from '@/formats/report/report';

export interface ComparisonRow {
  key: string;
  name: string;
  /** The row's part of the sum of the first figure, from 0 to 1. */
  share: number;
  /** Every row has the same labels, in the same order. */
  figures: readonly [Figure, ...Figure[]];
}

/** Vehicles or locations side by side: a list on the screen, and a table in the PDF. */
export interface Comparison {
  title: string;
  nameLabel: string;
  rows: ComparisonRow[];
  notes?: string[];
}

export function convertToTable({ title, nameLabel, rows, notes }: Comparison): ReportSection {
  const figureColumns = rows[0]?.figures.map(({ label }) => ({ label, kind: 'number' as const })) ?? [];
  return {
    kind: 'table',
    title,
    notes,
    columns: [{ label: nameLabel }, ...figureColumns],
    rows: rows.map(({ name, figures }) => [name, ...figures.map((figure) => figure.value)]),
  };
}
