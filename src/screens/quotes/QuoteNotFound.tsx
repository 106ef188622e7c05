import type { ReactNode } from 'react';
import { NotFoundScreen } from '../common/NotFoundScreen';

/** A quote can be open twice in the stack, and be deleted from the upper screen. */
export function QuoteNotFound(): ReactNode {
  return (
    <NotFoundScreen
      screenTitle="Quote"
      illustration="quotes"
      title="Quote deleted"
      message="Its projects are still in your list."
    />
  );
}
