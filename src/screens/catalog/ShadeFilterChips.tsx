import Heart from 'lucide-react-native/icons/heart';
import { memo } from 'react';
import { Chip } from '../../components/Chip';
import { ScrollRow } from '../../components/ScrollRow';
import type { ShadeFilter } from '../../domain/collection';

interface ShadeFilterChipsProps {
  groups: readonly string[];
  filter: ShadeFilter;
  onChange: (filter: ShadeFilter) => void;
}

export const ShadeFilterChips = memo(function FilterChips({
  groups,
  filter,
  onChange,
}: ShadeFilterChipsProps) {
  return (
    <ScrollRow>
      <Chip label="All" selected={filter === 'all'} onPress={() => onChange('all')} />
      <Chip
        label="Favourites"
        icon={Heart}
        selected={filter === 'favorites'}
        onPress={() => onChange('favorites')}
      />
      {groups.map(group => (
        <Chip
          key={group}
          label={group}
          selected={typeof filter === 'object' && filter.group === group}
          onPress={() => onChange({ group })}
        />
      ))}
    </ScrollRow>
  );
});
