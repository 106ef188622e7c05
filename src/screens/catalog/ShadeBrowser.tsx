import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PinnedTextLimit } from '../../components/fontScale';
import { SearchField } from '../../components/SearchField';
import { spacing } from '../../components/theme';
import { searchShades, type ShadeFilter } from '../../domain/collection';
import { selectShadeIndex } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { NoShadesFound } from './NoShadesFound';
import { ShadeFilterChips } from './ShadeFilterChips';
import { ShadeGrid, type ShadeGridOptions } from './ShadeGrid';

/** The search field, filter chips and grid of the Catalog, the picker and the comparison. */
export function ShadeBrowser(gridOptions: ShadeGridOptions): ReactNode {
  const index = useAppSelector(selectShadeIndex);
  const favoriteShadeIds = useAppSelector(state => selectSettings(state).favoriteShadeIds);
  const [typedQuery, setTypedQuery] = useState('');
  const [filter, setFilter] = useState<ShadeFilter>('all');
  // Deferred, so that rendering the grid does not block typing.
  const query = useDeferredValue(typedQuery.trim());

  const favoriteIds = useMemo(() => new Set(favoriteShadeIds), [favoriteShadeIds]);
  const shades = useMemo(
    () => searchShades(index, query, filter, favoriteIds),
    [index, query, filter, favoriteIds],
  );
  const firstShade = index.entries[0]?.shade;
  const typicalTotalText = firstShade && gridOptions.formatTotal?.(firstShade);

  return (
    <>
      <View style={styles.controls}>
        <PinnedTextLimit>
          <SearchField
            label="Search shades"
            placeholder="Name or article code"
            value={typedQuery}
            onChangeText={setTypedQuery}
          />
          <ShadeFilterChips groups={index.groups} filter={filter} onChange={setFilter} />
        </PinnedTextLimit>
      </View>
      <ShadeGrid
        {...gridOptions}
        shades={shades}
        favoriteIds={favoriteIds}
        searchKey={JSON.stringify([query, filter])}
        typicalTotalLength={typicalTotalText?.length ?? 0}
        emptyState={
          shades.length > 0 ? null : (
            <NoShadesFound
              hasQuery={query !== ''}
              filter={filter}
              onClearQuery={() => setTypedQuery('')}
              onClearFilter={() => setFilter('all')}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 6, paddingHorizontal: spacing.screen, paddingBottom: 2 },
});
