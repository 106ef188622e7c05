import type { ReactNode } from 'react';
import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  onDiscard: () => void;
  onKeepEditing: () => void;
}

/** Asks for confirmation before typed text is discarded. */
export function DiscardDialog({ onDiscard, onKeepEditing }: DiscardDialogProps): ReactNode {
  return (
    <ConfirmDialog
      title="Discard your changes?"
      message="What you have entered here will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
