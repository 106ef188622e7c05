import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { SearchField } from '../../../components/SearchField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StackScreen } from '../../../components/StackScreen';
import { useSearch } from '../../../components/useSearch';
import type { Shade } from '../../../domain/collection';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing } from '../../../store/settings/selectors';
import { OverrideSheet } from './OverrideSheet';
import type { OverridablePrice } from './priceOverrides';
import { ShadePriceList } from './ShadePriceList';

type Scope = 'all' | 'overridden';

function listSearchFields(shade: Shade): string[] {
  return [shade.name, shade.articleCode, shade.group];
}

export function ShadePricesScreen(): ReactNode {
  const navigation = useNavigation();
  const pricing = useAppSelector(selectPricing);
  const { shades } = useAppSelector(selectCollection);
  const [query, setQuery] = useState('');
  const [scope, setScope] = useState<Scope>('all');
  const [editedPrice, setEditedPrice] = useState<OverridablePrice | null>(null);
  // The Catalog's index leaves out discontinued shades, whose overrides must stay editable.
  const matchingShades = useSearch(shades, query, listSearchFields);
  const overriddenIds = new Set(Object.keys(pricing.shadePriceOverrides));
  const overrideCount = shades.filter(shade => overriddenIds.has(shade.id)).length;
  const listedShades = matchingShades.filter(
    shade => scope === 'all' || overriddenIds.has(shade.id),
  );

  function renderEmptyState(): ReactElement {
    const action = {
      label: 'Show all shades',
      onPress: () => {
        setQuery('');
        setScope('all');
      },
    };
    return scope === 'overridden' && overrideCount === 0 ? (
      <EmptyState
        illustration="noResults"
        title="No prices of your own"
        message="Choose a shade to set your own price."
        action={action}
      />
    ) : (
      <EmptyState
        illustration="noResults"
        title="No shades found"
        message="Try part of the name or article code."
        action={action}
      />
    );
  }

  return (
    <StackScreen
      title="Shade prices per m²"
      onBack={navigation.goBack}
      scrollable={false}
      header={
        <>
          <SearchField
            label="Search shade prices"
            placeholder="Name, code or group"
            value={query}
            onChangeText={setQuery}
          />
          <SegmentedControl
            label="Shades to list"
            options={[
              { value: 'all', label: 'All shades' },
              { value: 'overridden', label: `Your prices (${overrideCount})` },
            ]}
            value={scope}
            onChange={setScope}
          />
        </>
      }
    >
      <ShadePriceList
        searchKey={`${scope}:${query}`}
        shades={listedShades}
        pricing={pricing}
        emptyState={renderEmptyState()}
        onPressPrice={setEditedPrice}
      />
      {editedPrice && <OverrideSheet price={editedPrice} onClose={() => setEditedPrice(null)} />}
    </StackScreen>
  );
}
