import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { formatDate } from '../../../domain/dates';
import {
  countRemainingDays,
  DEFAULT_VALIDITY_DAY_COUNT,
  getCalendarDate,
  type PricedQuote,
} from '../../../domain/quote';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { editQuote } from '../../../store/quotes/drafts';
import { selectRevisions } from '../../../store/quotes/selectors';
import { useToday } from '../../projects/useToday';
import { PriceChangeBanner } from '../PriceChangeBanner';

export function QuoteNotices({ pricedQuote }: { pricedQuote: PricedQuote }): ReactNode {
  const { id, expiryDate } = pricedQuote.quote;
  const dispatch = useAppDispatch();
  const today = new Date(useToday());
  const latestRevision = useAppSelector(state => selectRevisions(state, id)[0]);
  const renewedExpiryDate = getCalendarDate(today, DEFAULT_VALIDITY_DAY_COUNT);
  return (
    <>
      {latestRevision && <PriceChangeBanner pricedQuote={pricedQuote} revision={latestRevision} />}
      {countRemainingDays(expiryDate, today) < 0 && (
        <Banner
          tone="warning"
          message={`This quote expired on ${formatDate(expiryDate)}.`}
          action={{
            label: `Renew for ${DEFAULT_VALIDITY_DAY_COUNT} days`,
            onPress: () => dispatch(editQuote(id, { expiryDate: renewedExpiryDate })),
          }}
        />
      )}
    </>
  );
}
