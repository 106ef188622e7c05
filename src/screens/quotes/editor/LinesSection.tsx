import { useState, type ReactNode } from 'react';
import { ListSection } from '../../../components/ListSection';
import { MAX_QUOTE_LINE_COUNT, type PricedLine } from '../../../domain/quote';
import { useAppDispatch } from '../../../store/hooks';
import { addQuoteLines } from '../../../store/quotes/drafts';
import { useLimitedRows } from '../useLimitedRows';
import { AddRow } from './AddRow';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { TopPickerSheet } from './TopPickerSheet';

interface LinesSectionProps {
  quoteId: string;
  lines: PricedLine[];
  currency: string;
}

export function LinesSection({ quoteId, lines, currency }: LinesSectionProps): ReactNode {
  const dispatch = useAppDispatch();
  const [isPicking, setIsPicking] = useState(false);
  const [editedLineId, setEditedLineId] = useState<string | null>(null);
  const editedLine = lines.find(line => line.id === editedLineId);
  const { visibleLines, showAllRow, showAll } = useLimitedRows(lines);
  return (
    <>
      <ListSection title="Tops">
        {visibleLines.map((line, index) => (
          <LineRow
            key={line.id}
            quoteId={quoteId}
            line={line}
            lineNumber={index + 1}
            currency={currency}
            onEdit={setEditedLineId}
          />
        ))}
        {showAllRow}
        <AddRow
          title="Add tops"
          hint={lines.length === 0 ? 'Choose from your projects, then set quantities' : undefined}
          limitMessage={
            lines.length >= MAX_QUOTE_LINE_COUNT
              ? `A quote holds up to ${MAX_QUOTE_LINE_COUNT} lines.`
              : null
          }
          onPress={() => setIsPicking(true)}
        />
      </ListSection>
      {isPicking && (
        <TopPickerSheet
          lines={lines}
          onClose={() => setIsPicking(false)}
          onPick={projects => {
            dispatch(addQuoteLines(quoteId, projects));
            showAll();
          }}
        />
      )}
      {editedLine && (
        <LineSheet quoteId={quoteId} line={editedLine} onClose={() => setEditedLineId(null)} />
      )}
    </>
  );
}
