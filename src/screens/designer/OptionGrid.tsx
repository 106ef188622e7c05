import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../components/theme';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { SIDE_PANEL_WIDTH, useIsSideBySide } from './panelLayout';

const GRID_WIDTH = SIDE_PANEL_WIDTH - 2 * spacing.screen;
const GAP = spacing.sm;
/** The grid is not virtualised, and must not push the controls after it out of view. */
const MAX_ROW_COUNT = 4;

/** Shows every option at once in a tablet's tall panel, and an `OptionRow` elsewhere. */
export function OptionGrid<Option extends { id: string }>(
  props: Omit<OptionRowProps<Option>, 'header'>,
): ReactNode {
  const { label, options, optionWidth, renderOption } = props;
  const isSideBySide = useIsSideBySide();
  const minWidth = optionWidth * Math.max(1, useWindowDimensions().fontScale);
  const columnCount = Math.floor((GRID_WIDTH + GAP) / (minWidth + GAP));
  if (!isSideBySide || options.length > columnCount * MAX_ROW_COUNT) {
    return <OptionRow {...props} />;
  }
  const width = Math.floor((GRID_WIDTH + GAP) / columnCount - GAP);
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map(option => (
        <View key={option.id} style={{ width }}>
          {renderOption(option)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
