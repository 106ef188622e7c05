import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { formatAccessibleName } from '../../../components/accessibleName';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { formatMoney } from '../../../domain/money';
import { getDiscontinuedMessages } from '../../../domain/project';
import { QUANTITY_RANGE, type PricedLine } from '../../../domain/quote';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { editQuoteLine, removeQuoteLine } from '../../../store/quotes/drafts';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { describeTop } from '../quoteLabels';
import { TopSummary } from '../TopSummary';

interface LineRowProps {
  quoteId: string;
  line: PricedLine;
  lineNumber: number;
  currency: string;
  onEdit: (lineId: string) => void;
}

function toComparableLine(line: PricedLine): object {
  return { ...line, unitTotal: line.unitTotal.toFixed(), total: line.total.toFixed() };
}

function LineRowView({ quoteId, line, lineNumber, currency, onEdit }: LineRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const collection = useAppSelector(selectCollection);
  const displayUnit = useAppSelector(selectDisplayUnit);
  const { id, project, projectId, projectName, label, blockingMessage } = line;
  const description = project ? describeTop(project, collection, displayUnit) : '';
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Touchable
          aria-label={formatAccessibleName([`Line ${lineNumber}`, projectName, label, description])}
          accessibilityHint="Opens the design"
          disabled={!project}
          disabledStyle={styles.deletedDesign}
          onPress={() => navigation.navigate('Designer', { projectId })}
          style={styles.design}
        >
          <TopSummary
            lineNumber={lineNumber}
            name={projectName}
            label={label}
            description={description}
            project={project}
            collection={collection}
          />
        </Touchable>
        <IconButton
          icon={Pencil}
          iconSize={18}
          label={`Edit line ${lineNumber}`}
          tone="secondary"
          onPress={() => onEdit(id)}
        />
      </View>
      {project && blockingMessage !== null && <Badge label={blockingMessage} tone="danger" />}
      {project &&
        getDiscontinuedMessages(project, collection).map(message => (
          <Badge key={message} label={message} tone="warning" />
        ))}
      {project ? (
        <View style={styles.amounts}>
          <QuantityStepper
            label={`Quantity of line ${lineNumber}`}
            value={line.quantity}
            {...QUANTITY_RANGE}
            onChange={quantity => dispatch(editQuoteLine(quoteId, id, { quantity }))}
          />
          <View accessible style={styles.totals}>
            <Text variant="bodyStrong" tabular align="right">
              {formatMoney(line.total, currency)}
            </Text>
            <Text variant="caption" tone="secondary" tabular align="right">
              {formatMoney(line.unitTotal, currency)} each
            </Text>
          </View>
        </View>
      ) : (
        <View style={styles.amounts}>
          <Badge label={blockingMessage ?? ''} tone="danger" style={styles.badge} />
          <Button
            label="Remove"
            aria-label={`Remove line ${lineNumber}`}
            variant="dangerText"
            size="compact"
            onPress={() => dispatch(removeQuoteLine(quoteId, id))}
          />
        </View>
      )}
    </View>
  );
}

/** Repricing makes new objects for all lines, so only a line whose values changed renders again. */
export const LineRow = memo(
  LineRowView,
  ({ line: previousLine, ...previousProps }, { line, ...props }) =>
    shallowEqual(previousProps, props) &&
    shallowEqual(toComparableLine(previousLine), toComparableLine(line)),
);

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  design: { flex: 1 },
  deletedDesign: { opacity: 1 },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  totals: { flexGrow: 1, maxWidth: '100%' },
  badge: { alignSelf: 'center' },
});
