import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../components/theme';

const PRICE_CHARACTER_WIDTH = 7.5;

interface OptionRowProps<Option> {
  label: string;
  options: readonly Option[];
  /** The row opens with this option in view. */
  selectedId: string | null;
  /** At the default text size. */
  optionWidth: number;
  renderOption: (option: Option) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
}

/** A horizontal, virtualised row of equally wide options that spans the panel. */
export function OptionRow<Option extends { id: string }>({
  label,
  options,
  selectedId,
  optionWidth,
  renderOption,
  header,
  footer,
}: OptionRowProps<Option>): ReactNode {
  const listRef = useRef<FlatList<Option>>(null);
  const hasRevealedSelection = useRef(false);
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const width = Math.min(optionWidth * Math.max(1, fontScale), windowWidth - 2 * spacing.screen);

  function revealSelection(): void {
    const selectedIndex = options.findIndex(option => option.id === selectedId);
    if (!hasRevealedSelection.current && selectedIndex > 0) {
      const offset = (selectedIndex - (header ? 0 : 1)) * (width + spacing.sm);
      listRef.current?.scrollToOffset({ offset, animated: false });
    }
    hasRevealedSelection.current = true;
  }

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      data={options}
      initialNumToRender={16}
      keyExtractor={option => option.id}
      renderItem={({ item }) => <View style={{ width }}>{renderOption(item)}</View>}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onContentSizeChange={revealSelection}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

/** Estimates the width that keeps the longest of the options' prices on one line. */
export function estimatePriceWidth(priceTexts: string[]): number {
  return Math.max(0, ...priceTexts.map(text => text.length)) * PRICE_CHARACTER_WIDTH;
}

/** Makes an option as tall as the row. */
export const optionStyles = StyleSheet.create({ option: { flexGrow: 1 } });

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
