import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ShadeFilter } from '../../domain/collection';

interface NoShadesFoundProps {
  hasQuery: boolean;
  filter: ShadeFilter;
  onClearQuery: () => void;
  onClearFilter: () => void;
}

function getContent({ hasQuery, filter, onClearQuery, onClearFilter }: NoShadesFoundProps): {
  title: string;
  message: string;
  action: { label: string; onPress: () => void };
} {
  if (filter === 'all') {
    return {
      title: 'No shades found',
      message: 'Check the spelling, or try part of the name or article code.',
      action: { label: 'Show all shades', onPress: onClearQuery },
    };
  }
  if (filter === 'favorites' && !hasQuery) {
    return {
      title: 'No favourites yet',
      message: 'Open a shade in the Catalog and add it to your favourites.',
      action: { label: 'Show all shades', onPress: onClearFilter },
    };
  }
  return {
    title: 'No shades found',
    message: `Nothing in ${filter === 'favorites' ? 'your favourites' : filter.group} matches.`,
    action: { label: 'Search all shades', onPress: onClearFilter },
  };
}

export function NoShadesFound(props: NoShadesFoundProps): ReactNode {
  const content = getContent(props);
  useAnnouncement(content.title);
  return <EmptyState illustration="noResults" {...content} />;
}
