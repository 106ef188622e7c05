import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccessibleName } from '../../../components/accessibleName';
import { ListSection } from '../../../components/ListSection';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { formatMoney } from '../../../domain/money';
import type { IssuedLine, QuoteRevision } from '../../../domain/quote';
import { describeTop } from '../quoteLabels';
import { TopSummary } from '../TopSummary';
import { useLimitedRows } from '../useLimitedRows';
import { IssuedDrawing } from './IssuedDrawing';

export function IssuedLinesSection({ revision }: { revision: QuoteRevision }): ReactNode {
  const { lines, collection, displayUnit, currency } = revision.content;
  const { visibleLines, showAllRow } = useLimitedRows(lines);
  const [openLine, setOpenLine] = useState<IssuedLine | null>(null);
  return (
    <>
      <ListSection title="Tops" footer="Tap a top to see its drawing.">
        {visibleLines.map((line, index) => {
          const { project, label } = line;
          const description = describeTop(project, collection, displayUnit);
          const quantityText = `${line.quantity} × ${formatMoney(line.unitTotal, currency)}`;
          const totalText = formatMoney(line.total, currency);
          const texts = [project.name, label, description, quantityText, totalText];
          return (
            <Touchable
              key={index}
              aria-label={formatAccessibleName([`Line ${index + 1}`, ...texts])}
              onPress={() => setOpenLine(line)}
              style={styles.row}
            >
              <TopSummary
                lineNumber={index + 1}
                name={project.name}
                label={label}
                description={description}
                project={project}
                collection={collection}
              />
              <View style={styles.amounts}>
                <Text tone="secondary" tabular>
                  {quantityText}
                </Text>
                <Text variant="bodyStrong" tabular align="right" style={styles.total}>
                  {totalText}
                </Text>
              </View>
            </Touchable>
          );
        })}
        {showAllRow}
      </ListSection>
      {openLine && (
        <IssuedDrawing revision={revision} line={openLine} onClose={() => setOpenLine(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  total: { flexGrow: 1 },
});
