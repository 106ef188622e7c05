import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';

const INITIAL_ROW_COUNT = 12;

interface LimitedRows<Line> {
  visibleLines: Line[];
  /** Render this after the lines. */
  showAllRow: ReactNode;
  showAll: () => void;
}

/** Each line draws a scene, so a long quote opens with its first lines only. */
export function useLimitedRows<Line>(lines: Line[]): LimitedRows<Line> {
  const [isLimited, setIsLimited] = useState(lines.length > INITIAL_ROW_COUNT);
  const visibleLines = isLimited ? lines.slice(0, INITIAL_ROW_COUNT) : lines;
  const showAll = (): void => setIsLimited(false);
  return {
    visibleLines,
    showAll,
    showAllRow: visibleLines.length < lines.length && (
      <ListRow
        icon={ChevronDown}
        title={`Show all ${lines.length} lines`}
        titleTone="accent"
        showChevron={false}
        onPress={showAll}
      />
    ),
  };
}
