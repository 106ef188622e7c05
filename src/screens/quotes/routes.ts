import { QuoteScreen } from './editor/QuoteScreen';
import { RevisionScreen } from './revision/RevisionScreen';

export const QUOTE_SCREENS = { Quote: QuoteScreen, QuoteRevision: RevisionScreen };
