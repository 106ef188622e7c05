import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { TabScreen } from '../../components/TabScreen';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { findRecord, type Shade } from '../../domain/collection';
import { selectCollection } from '../../store/collection/selectors';
import { updateOutcomeDismissed } from '../../store/collection/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CollectionStatus } from './CollectionStatus';
import { ShadeBrowser } from './ShadeBrowser';
import { ShadeDetailSheet } from './ShadeDetailSheet';

export function CatalogScreen(): ReactNode {
  const dispatch = useAppDispatch();
  // An id, so that an update that finishes meanwhile also changes the open sheet's price.
  const [openShadeId, setOpenShadeId] = useState<string | null>(null);
  const openShade = useAppSelector(state =>
    findRecord(selectCollection(state).shades, openShadeId),
  );
  const showDetails = useCallback((shade: Shade) => setOpenShadeId(shade.id), []);
  // On a small phone, the status and the keyboard would leave no room for the results.
  const isKeyboardVisible = useIsKeyboardVisible();
  // Leaving the tab dismisses an update's outcome, which the user has then seen.
  useFocusEffect(useCallback(() => () => dispatch(updateOutcomeDismissed()), [dispatch]));
  return (
    <TabScreen
      title="Catalog"
      header={!isKeyboardVisible && <CollectionStatus />}
      scrollable={false}
      wide
    >
      <ShadeBrowser cellRole="button" onPressShade={showDetails} />
      {openShade && <ShadeDetailSheet shade={openShade} onClose={() => setOpenShadeId(null)} />}
    </TabScreen>
  );
}
