import { useState, type ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { formatMoney } from '../../../domain/money';
import { MAX_SERVICE_LINE_COUNT, type Quote, type ServiceLine } from '../../../domain/quote';
import { AddRow } from './AddRow';
import { ServiceSheet } from './ServiceSheet';

export function ServicesSection({
  quote,
  currency,
}: {
  quote: Quote;
  currency: string;
}): ReactNode {
  const { serviceLines } = quote;
  const [sheet, setSheet] = useState<{ line: ServiceLine | null } | null>(null);
  return (
    <>
      <ListSection title="Services">
        {serviceLines.map(line => (
          <ListRow
            key={line.id}
            title={line.label}
            value={formatMoney(line.amount, currency)}
            onPress={() => setSheet({ line })}
          />
        ))}
        <AddRow
          title="Add a service"
          hint={serviceLines.length === 0 ? 'Delivery, measuring or installation' : undefined}
          limitMessage={
            serviceLines.length >= MAX_SERVICE_LINE_COUNT
              ? `A quote holds up to ${MAX_SERVICE_LINE_COUNT} services.`
              : null
          }
          onPress={() => setSheet({ line: null })}
        />
      </ListSection>
      {sheet && (
        <ServiceSheet
          quoteId={quote.id}
          line={sheet.line}
          currency={currency}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
