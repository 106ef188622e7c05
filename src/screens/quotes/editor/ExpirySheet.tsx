import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { QuantityStepper } from '../../../components/QuantityStepper';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { formatDate } from '../../../domain/dates';
import { countRemainingDays, getCalendarDate, VALIDITY_DAY_RANGE } from '../../../domain/quote';

const DAY_COUNT_OPTIONS = ['14', '30', '60', '90'].map(value => ({
  value,
  label: `${value} days`,
}));

interface ExpirySheetProps {
  expiryDate: string;
  onChange: (expiryDate: string) => void;
  onClose: () => void;
}

/** The date is chosen as a number of days, so no typed date can be read as another one. */
export function ExpirySheet({ expiryDate, onChange, onClose }: ExpirySheetProps): ReactNode {
  const dayCount = Math.max(0, countRemainingDays(expiryDate, new Date()));
  const changeDayCount = (count: number): void => onChange(getCalendarDate(new Date(), count));
  useAnnouncement(formatDate(expiryDate));
  return (
    <Sheet title="Valid until" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <Text variant="total" tone="accent" align="center">
        {formatDate(expiryDate)}
      </Text>
      <SegmentedControl
        label="Validity"
        options={DAY_COUNT_OPTIONS}
        value={String(dayCount)}
        onChange={value => changeDayCount(Number(value))}
      />
      <View style={styles.row}>
        <Text style={styles.label}>Days from today</Text>
        <QuantityStepper
          label="Days from today"
          value={dayCount}
          {...VALIDITY_DAY_RANGE}
          onChange={changeDayCount}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
