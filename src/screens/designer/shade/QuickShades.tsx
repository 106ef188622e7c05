import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/Chip';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { findRecord, getActiveRecords, type Shade } from '../../../domain/collection';
import { selectCollection } from '../../../store/collection/selectors';
import { chooseShade } from '../../../store/designer/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings/selectors';
import { ControlGroup } from '../ControlGroup';
import { OptionGrid } from '../OptionGrid';
import { SWATCH_OPTION_WIDTH, SwatchOption } from '../SwatchOption';
import { useDesignField, useEditDesign, type DesignProps } from '../useDesign';

const FEATURED_SHADE_COUNT = 12;

const LISTS = {
  featured: { label: 'Featured', emptyText: 'Open All shades to choose one.' },
  recent: { label: 'Recent', emptyText: 'The shades that you try will appear here.' },
  favorites: {
    label: 'Favourites',
    emptyText: 'Mark favourites in the Catalog to keep them here.',
  },
};

type ListName = keyof typeof LISTS;

/** Shades that can be tried without leaving the scene. */
export function QuickShades({ projectId }: DesignProps): ReactNode {
  const dispatch = useAppDispatch();
  const editDesign = useEditDesign(projectId);
  const shadeId = useDesignField(projectId, 'shadeId');
  const { shades } = useAppSelector(selectCollection);
  const { recentShadeIds, favoriteShadeIds } = useAppSelector(selectSettings);
  const [listName, setListName] = useState<ListName>('featured');

  const findShades = (ids: string[]): Shade[] =>
    getActiveRecords(ids.flatMap(id => findRecord(shades, id) ?? []));
  const listedShades = {
    featured: getActiveRecords(shades).slice(0, FEATURED_SHADE_COUNT),
    recent: findShades(recentShadeIds),
    favorites: findShades(favoriteShadeIds),
  }[listName];

  function applyShade(id: string): void {
    // Recording the choice would reorder the recent shades under the user's finger.
    if (listName === 'recent') {
      editDesign({ type: 'setShade', shadeId: id });
    } else {
      dispatch(chooseShade(projectId, id));
    }
  }

  return (
    <>
      <ControlGroup>
        {(Object.keys(LISTS) as ListName[]).map(name => (
          <Chip
            key={name}
            label={LISTS[name].label}
            selected={name === listName}
            onPress={() => setListName(name)}
          />
        ))}
      </ControlGroup>
      {listedShades.length === 0 ? (
        <Text tone="secondary" align="center" style={styles.emptyText}>
          {LISTS[listName].emptyText}
        </Text>
      ) : (
        <OptionGrid
          key={listName}
          label="Shade"
          options={listedShades}
          selectedId={shadeId}
          optionWidth={SWATCH_OPTION_WIDTH}
          renderOption={shade => (
            <SwatchOption
              name={shade.name}
              imageReference={shade.swatchUrl}
              colorHex={shade.colorHex}
              selected={shade.id === shadeId}
              onPress={() => applyShade(shade.id)}
            />
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ emptyText: { minHeight: 100, paddingTop: spacing.xxl } });
