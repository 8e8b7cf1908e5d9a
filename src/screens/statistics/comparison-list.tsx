import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Caption, Text } from '@/ui/text';
import { SPACE } from '@/ui/theme';

import type { Comparison, ComparisonRow } from './content/comparison';
import { Notes } from './figure-views';

function ComparisonItem({ row }: { row: ComparisonRow }): ReactNode {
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
            <Text variant="label">{value}</Text>
            <Caption>{label}</Caption>
          </View>
        ))}
      </View>
    </Column>
  );
}

export function ComparisonList({ comparison }: { comparison: Comparison }): ReactNode {
  return (
    <>
      {comparison.rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          <ComparisonItem row={row} />
        </Fragment>
      ))}
      <Notes notes={comparison.notes} />
    </>
  );
}

// Equal columns line each figure up with the same figure of the other rows.
const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.sm },
  figure: { minWidth: '33%', maxWidth: '100%', paddingRight: SPACE.sm },
});
