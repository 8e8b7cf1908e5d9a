import type { ReactNode } from 'react';

import type { Figure } from '@/formats/report/report';
import { FigureRow, Stat } from '@/ui/figures';
import { Column, Grid } from '@/ui/layout';
import { Caption } from '@/ui/text';

/** The width of a character of a `Stat`'s value, to keep a long figure on one line. */
const CHARACTER_WIDTH = 11.5;
const MIN_COLUMN_WIDTH = 120;

export function StatGrid<Item extends Figure>({
  figures,
  renderDetail,
}: {
  figures: readonly Item[];
  renderDetail?(figure: Item): ReactNode;
}): ReactNode {
  const valueWidth = Math.max(...figures.map((figure) => figure.value.length)) * CHARACTER_WIDTH;
  return (
    <Grid minColumnWidth={Math.max(valueWidth, MIN_COLUMN_WIDTH)}>
      {figures.map((figure) => (
        <Stat key={figure.label} label={figure.label} value={figure.value}>
          {renderDetail?.(figure)}
        </Stat>
      ))}
    </Grid>
  );
}

export function FigureRows({ figures }: { figures: readonly Figure[] }): ReactNode {
  return figures.map(({ label, value }) => <FigureRow key={label} label={label} value={value} />);
}

export function Notes({ notes = [] }: { notes?: readonly string[] }): ReactNode {
  if (notes.length === 0) return null;
  return (
    <Column gap="xs">
      {notes.map((note) => (
        <Caption key={note}>{note}</Caption>
      ))}
    </Column>
  );
}
