import { useState, type ReactNode } from 'react';
import { DiscardDialog } from './DiscardDialog';
import { Overlay } from './Overlay';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';
import { useStableCallback } from './useStableCallback';

interface SheetProps extends SheetPanelProps {
  /** Asks before the sheet closes, so that typed text is not lost. */
  hasUnsavedChanges?: boolean;
}

/** A panel that rises from the bottom of a phone, and is centred on a tablet. */
export function Sheet({ hasUnsavedChanges, onClose, ...panelProps }: SheetProps): ReactNode {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = useStableCallback(() =>
    hasUnsavedChanges ? setIsConfirmingDiscard(true) : onClose(),
  );
  return (
    <>
      <Overlay onRequestClose={requestClose}>
        <SheetPanel {...panelProps} onClose={requestClose} />
      </Overlay>
      {isConfirmingDiscard && (
        <DiscardDialog
          onKeepEditing={() => setIsConfirmingDiscard(false)}
          onDiscard={() => {
            setIsConfirmingDiscard(false);
            onClose();
          }}
        />
      )}
    </>
  );
}
