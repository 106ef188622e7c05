import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useToast } from '../../components/ToastProvider';
import { formatQuoteNumber, type Quote } from '../../domain/quote';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { deleteQuote, duplicateQuote } from '../../store/quotes/drafts';
import { selectRevisions } from '../../store/quotes/selectors';
import { PendingSendsWarning } from '../send/PendingSendsWarning';

interface QuoteMenuProps {
  /** Null while the menu is closed. */
  quote: Quote | null;
  onClose: () => void;
  onDeleted?: () => void;
}

function DeleteQuoteDialog({
  quote,
  onClose,
  onDeleted,
}: QuoteMenuProps & { quote: Quote }): ReactNode {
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

/** Stays mounted, because its confirmation outlives the action sheet. */
export function QuoteMenu({ quote, onClose, onDeleted }: QuoteMenuProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const [quoteToDelete, setQuoteToDelete] = useState<Quote | null>(null);

  async function duplicateAndOpen(original: Quote): Promise<void> {
    const copy = await dispatch(duplicateQuote(original));
    showToast(`Copied to ${formatQuoteNumber(copy.number)}`);
    navigation.navigate('Quote', { quoteId: copy.id });
  }

  if (quoteToDelete) {
    return (
      <DeleteQuoteDialog
        quote={quoteToDelete}
        onClose={() => setQuoteToDelete(null)}
        onDeleted={onDeleted}
      />
    );
  }
  return (
    quote && (
      <ActionSheet
        title={quote.client.name}
        subtitle={formatQuoteNumber(quote.number)}
        onClose={onClose}
        actions={[
          {
            label: 'Duplicate',
            description: 'A new quote with the same tops',
            icon: Copy,
            onPress: () => duplicateAndOpen(quote),
          },
          {
            label: 'Delete',
            icon: Trash,
            destructive: true,
            onPress: () => setQuoteToDelete(quote),
          },
        ]}
      />
    )
  );
}
