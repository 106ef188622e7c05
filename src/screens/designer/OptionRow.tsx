import { useRef, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../components/theme';

export interface OptionRowProps<Option> {
  label: string;
  options: readonly Option[];
  /** The row opens with this option in view. */
  selectedId: string | null;
  /** At the default text size. */
  optionWidth: number;
  renderOption: (option: Option) => ReactElement;
  header?: ReactElement;
}

/** A horizontal, virtualised row of equally wide options that spans the panel. */
export function OptionRow<Option extends { id: string }>({
  label,
  options,
  selectedId,
  optionWidth,
  renderOption,
  header,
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
      onContentSizeChange={revealSelection}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, marginHorizontal: -spacing.screen },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
