import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Project } from '../../domain/project';
import type { QuoteDetails } from '../../domain/quote';
import { useAppDispatch } from '../../store/hooks';
import { addQuoteLines, startQuote } from '../../store/quotes/drafts';
import { QuoteDetailsSheet } from './QuoteDetailsSheet';

interface NewQuoteSheetProps {
  /** Becomes the first line. */
  project?: Project;
  onClose: () => void;
}

/** Asks for the client, then creates the quote and opens it. */
export function NewQuoteSheet({ project, onClose }: NewQuoteSheetProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  async function createAndOpenQuote(details: QuoteDetails): Promise<void> {
    const { id: quoteId } = await dispatch(startQuote(details));
    if (project) {
      dispatch(addQuoteLines(quoteId, [project]));
    }
    navigation.navigate('Quote', { quoteId });
  }

  return <QuoteDetailsSheet onSubmit={createAndOpenQuote} onClose={onClose} />;
}
