import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ListSection } from '../../components/ListSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { PAPER_OPTIONS } from '../common/paperOptions';

const CONTROL_WIDTH = 196;
const UNIT_OPTIONS = [
  { value: 'mm', label: 'mm' },
  { value: 'in', label: 'Inches' },
] as const;

interface ChoiceRowProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      <Text>{props.label}</Text>
      <View style={[styles.control, { width: CONTROL_WIDTH * fontScale }]}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

export function MeasurementsSection(): ReactNode {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  return (
    <ListSection title="Sizes and drawings">
      <ChoiceRow
        label="Units"
        options={UNIT_OPTIONS}
        value={settings.displayUnit}
        onChange={displayUnit => dispatch(settingsChanged({ displayUnit }))}
      />
      <ChoiceRow
        label="Paper size"
        options={PAPER_OPTIONS}
        value={settings.paperSize}
        onChange={paperSize => dispatch(settingsChanged({ paperSize }))}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    padding: spacing.sm,
  },
  control: { maxWidth: '100%' },
});
