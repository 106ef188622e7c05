import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { RESULT_LIST_PROPS, useScrollReset } from '../../components/resultList';
import { sizes, spacing } from '../../components/theme';
import type { Shade } from '../../domain/collection';
import { CELL_GAP, ShadeCell, type ShadeCellRole } from './ShadeCell';

const SIDE_PADDING = spacing.screen - CELL_GAP / 2;
const MIN_CELL_WIDTH = { phone: 104, tablet: 150 };
const MIN_COLUMN_COUNT = 2;
/** Allows for a total that has one more digit than the typical one. */
const WIDTH_PER_TOTAL_CHARACTER = 9;

/** What a screen decides about the cells. Stable values keep them from rendering again. */
export interface ShadeGridOptions {
  cellRole: ShadeCellRole;
  selectedIds?: readonly string[];
  /** Called only for the cells that are rendered. */
  formatTotal?: (shade: Shade) => string;
  onPressShade: (shade: Shade) => void;
  bottomInset?: number;
}

interface ShadeGridProps extends ShadeGridOptions {
  shades: readonly Shade[];
  favoriteIds: ReadonlySet<string>;
  /** The grid returns to its top when this changes. */
  searchKey: string;
  /** Long amounts get wider cells, so that no number breaks across lines. */
  typicalTotalLength: number;
  emptyState: ReactElement | null;
}

function getColumnCount(gridWidth: number, fontScale: number, totalLength: number): number {
  const cellWidth = Math.max(
    MIN_CELL_WIDTH[gridWidth > sizes.maxContentWidth ? 'tablet' : 'phone'],
    totalLength * WIDTH_PER_TOTAL_CHARACTER,
  );
  const columnCount = Math.floor((gridWidth - 2 * SIDE_PADDING) / (cellWidth * fontScale));
  return Math.max(MIN_COLUMN_COUNT, columnCount);
}

export const ShadeGrid = memo(function VirtualizedShadeGrid({
  shades,
  favoriteIds,
  searchKey,
  typicalTotalLength,
  emptyState,
  cellRole,
  selectedIds,
  formatTotal,
  onPressShade,
  bottomInset = 0,
}: ShadeGridProps) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowWidth);
  const [gridHeight, setGridHeight] = useState(0);
  const listRef = useScrollReset<Shade>(searchKey);

  const renderShade = useCallback<ListRenderItem<Shade>>(
    ({ item: shade }) => (
      <ShadeCell
        shade={shade}
        role={cellRole}
        isSelected={selectedIds?.includes(shade.id) ?? false}
        isFavorite={favoriteIds.has(shade.id)}
        totalText={formatTotal?.(shade)}
        onPress={onPressShade}
      />
    ),
    [cellRole, selectedIds, favoriteIds, formatTotal, onPressShade],
  );

  return (
    <View
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => {
        setGridWidth(layout.width);
        setGridHeight(layout.height);
      }}
    >
      <FlashList
        ref={listRef}
        data={shades}
        renderItem={renderShade}
        keyExtractor={shade => shade.id}
        numColumns={getColumnCount(gridWidth, fontScale, typicalTotalLength)}
        ListEmptyComponent={emptyState}
        ListEmptyComponentStyle={[styles.emptyState, { minHeight: gridHeight - bottomInset }]}
        {...RESULT_LIST_PROPS}
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset }]}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flex: 1 },
  // Keeps the empty state's button in view on a small phone.
  emptyState: { marginTop: -spacing.lg },
  content: { paddingHorizontal: SIDE_PADDING, paddingTop: spacing.xs },
});
