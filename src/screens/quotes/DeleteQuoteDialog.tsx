import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatQuoteNumber, type Quote } from '../../domain/quote';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteQuote } from '../../store/quotes/drafts';
import { selectRevisions } from '../../store/quotes/selectors';
import { PendingSendsWarning } from '../send/PendingSendsWarning';

interface DeleteQuoteDialogProps {
  quote: Quote;
  onClose: () => void;
  onDeleted?: () => void;
}

export function DeleteQuoteDialog({
  quote,
  onClose,
  onDeleted,
}: DeleteQuoteDialogProps): ReactNode {
  const dispatch = useAppDispatch();
  const hasRevisions = useAppSelector(state => selectRevisions(state, quote.id).length > 0);
  const consequence = hasRevisions
    ? 'Its issued revisions and send history will be deleted too.'
    : 'It has not been issued.';
  return (
    <ConfirmDialog
      title={`Delete ${formatQuoteNumber(quote.number)}?`}
      message={`This is the quote for ${quote.client.name}. ${consequence} Its projects stay. This cannot be undone.`}
      confirmLabel="Delete"
      destructive
      onCancel={onClose}
      onConfirm={() => {
        onClose();
        onDeleted?.();
        void dispatch(deleteQuote(quote.id));
      }}
    >
      <PendingSendsWarning source={{ kind: 'quote', id: quote.id }} />
    </ConfirmDialog>
  );
}
