import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ActionSheet } from '../../components/ActionSheet';
import { useToast } from '../../components/ToastProvider';
import { formatQuoteNumber, type Quote } from '../../domain/quote';
import { useAppDispatch } from '../../store/hooks';
import { duplicateQuote } from '../../store/quotes/drafts';
import { DeleteQuoteDialog } from './DeleteQuoteDialog';

interface QuoteMenuProps {
  /** Null while the menu is closed. */
  quote: Quote | null;
  onClose: () => void;
  onDeleted?: () => void;
}

/** Stays mounted, because its confirmation opens after the action sheet has closed. */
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
