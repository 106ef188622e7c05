import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { DiscardDialog } from '../../components/DiscardDialog';

interface DiscardGuard {
  /** Render this in the screen. */
  discardDialog: ReactNode;
  /** Goes back without asking, after the form was saved. */
  leaveScreen: () => void;
}

/** Asks before a back button or gesture discards what was typed into a screen's form. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) =>
    isSaved.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  return {
    discardDialog: blockedAction && (
      <DiscardDialog
        onKeepEditing={() => setBlockedAction(null)}
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    ),
    leaveScreen: () => {
      isSaved.current = true;
      navigation.goBack();
    },
  };
}
