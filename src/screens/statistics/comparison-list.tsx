import { Fragment, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Divider } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Caption, Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import type { Comparison, ComparisonRow } from './content/comparison';
import { Notes } from './figure-views';

const CHARACTER_WIDTH = 7.5;

function ComparisonItem({ row, valueWidth }: { row: ComparisonRow; valueWidth: number }): ReactNode {
  const [mainFigure, ...otherFigures] = row.figures;
  return (
    <Column role="group" aria-label={row.name} gap="sm">
      <Row justify="space-between" align="baseline" wraps>
        <Text variant="control">{row.name}</Text>
        <Text variant="strong">{mainFigure.value}</Text>
      </Row>
      <Meter fraction={row.share} />
      <View style={styles.figures}>
        {otherFigures.map(({ label, value }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="label" style={{ minWidth: valueWidth }}>
              {value}
            </Text>
            <Caption>{label}</Caption>
          </View>
        ))}
      </View>
    </Column>
  );
}

export function ComparisonList({ comparison }: { comparison: Comparison }): ReactNode {
  const { fontScale } = useWindowDimensions();
  // One width for the longest value lines each figure up with the same figure of the other rows.
  const lengths = comparison.rows.flatMap((row) => row.figures.slice(1).map((figure) => figure.value.length));
  const valueWidth = Math.max(...lengths) * CHARACTER_WIDTH * fontScale;
  return (
    <>
      {comparison.rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          <ComparisonItem row={row} valueWidth={valueWidth} />
        </Fragment>
      ))}
      <Notes notes={comparison.notes} />
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  figure: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACE.sm },
});
