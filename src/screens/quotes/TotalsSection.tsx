import type Big from 'big.js';
import type { ReactNode } from 'react';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TotalRow } from '../../components/TotalRow';
import { formatMoney } from '../../domain/money';
import { listTotalsRows, type Quote, type QuoteTotals } from '../../domain/quote';

interface TotalsSectionProps {
  totals: QuoteTotals<Big.BigSource>;
  rates: Pick<Quote, 'discountPercent' | 'taxPercent'>;
  currency: string;
  isSample: boolean;
}

export function TotalsSection({
  totals,
  rates,
  currency,
  isSample,
}: TotalsSectionProps): ReactNode {
  return (
    <>
      <ListSection>
        {listTotalsRows(totals, rates, currency).map(({ label, value }) => (
          <ListRow key={label} title={label} titleTone="secondary" value={value} />
        ))}
        <TotalRow totalText={formatMoney(totals.total, currency)} />
      </ListSection>
      {isSample && <Badge label="Sample prices" tone="warning" />}
    </>
  );
}
