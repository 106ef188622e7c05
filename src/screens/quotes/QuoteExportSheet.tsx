import { useState, type ReactNode } from 'react';
import { InlineMessage } from '../../components/InlineMessage';
import { ListSection } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatRevisionName } from '../../domain/quote';
import { shareQuotePdf, type PlannedRevision, type QuoteVersion } from '../../store/quotes/issuing';
import { ExportFooter } from '../common/ExportFooter';
import { useFileExport } from '../common/useFileExport';
import { describeQuoteDocument } from './quoteLabels';

interface QuoteExportSheetProps {
  version: QuoteVersion;
  plannedRevision: PlannedRevision;
  onClose: () => void;
}

export function QuoteExportSheet({
  version,
  plannedRevision: { content, revisionNumber, issuedRevision },
  onClose,
}: QuoteExportSheetProps): ReactNode {
  const [includePrices, setIncludePrices] = useState(true);
  const { pendingFormat, errorMessage, exportFile } = useFileExport(onClose);

  return (
    <Sheet
      title="Export"
      subtitle={formatRevisionName(content.number, revisionNumber)}
      onClose={onClose}
      footer={
        <ExportFooter
          pendingFormat={pendingFormat}
          errorMessage={errorMessage}
          onSharePdf={() => exportFile('pdf', shareQuotePdf(version, { includePrices }))}
        />
      }
    >
      <ListSection footer="Switch prices off for the workshop’s version.">
        <SwitchRow
          title="Include prices"
          subtitle={describeQuoteDocument(content.lines.length, includePrices)}
          value={includePrices}
          onChange={setIncludePrices}
        />
      </ListSection>
      <InlineMessage
        tone="neutral"
        message={
          issuedRevision
            ? `Revision ${revisionNumber} is issued, and keeps its designs and prices.`
            : `This issues revision ${revisionNumber}, which keeps today’s designs and prices.`
        }
      />
    </Sheet>
  );
}
