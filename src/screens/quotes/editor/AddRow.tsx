import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';

interface AddRowProps {
  title: string;
  hint?: string;
  /** Disables the row and says why. */
  limitMessage: string | null;
  onPress: () => void;
}

export function AddRow({ title, hint, limitMessage, onPress }: AddRowProps): ReactNode {
  return (
    <ListRow
      icon={Plus}
      title={title}
      titleTone="accent"
      subtitle={limitMessage ?? hint}
      showChevron={false}
      disabled={limitMessage !== null}
      onPress={onPress}
    />
  );
}
