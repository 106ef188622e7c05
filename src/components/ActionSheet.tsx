import type { ReactNode } from 'react';
import type { IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { ListSection } from './ListSection';
import { Sheet } from './Sheet';

interface SheetAction {
  label: string;
  description?: string;
  icon?: IconComponent;
  destructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  subtitle?: string;
  actions: readonly SheetAction[];
  /** Also called just before the chosen action's `onPress`. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListSection>
        {actions.map(action => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            titleTone={action.destructive ? 'danger' : 'primary'}
            iconTone={action.destructive ? 'danger' : 'accent'}
            disabled={action.disabled}
            showChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
