import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { formatDate } from '../../../domain/dates';
import {
  DEFAULT_VALIDITY_DAY_COUNT,
  getCalendarDate,
  isQuoteExpired,
  type Quote,
} from '../../../domain/quote';
import { useAppDispatch } from '../../../store/hooks';
import { editQuote } from '../../../store/quotes/drafts';
import { useTodayMs } from '../../common/useTodayMs';

export function ExpiryBanner({ quote: { id, expiryDate } }: { quote: Quote }): ReactNode {
  const dispatch = useAppDispatch();
  const today = new Date(useTodayMs());
  const renewedExpiryDate = getCalendarDate(today, DEFAULT_VALIDITY_DAY_COUNT);
  return (
    isQuoteExpired(expiryDate, today) && (
      <Banner
        tone="warning"
        title={`Expired on ${formatDate(expiryDate)}`}
        message={`Renew it for ${DEFAULT_VALIDITY_DAY_COUNT} days from today.`}
        action={{
          label: 'Renew',
          onPress: () => dispatch(editQuote(id, { expiryDate: renewedExpiryDate })),
        }}
      />
    )
  );
}
