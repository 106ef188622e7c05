import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { ListSection } from '../../components/ListSection';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { formatRevisionName } from '../../domain/quote';
import { getExportErrorMessage } from '../../store/documents';
import { useAppDispatch } from '../../store/hooks';
import { shareQuotePdf, type PlannedRevision, type QuoteVersion } from '../../store/quotes/issuing';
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
  const dispatch = useAppDispatch();
  const [includePrices, setIncludePrices] = useState(true);
  const [isExporting, setIsExporting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function exportPdf(): Promise<void> {
    setIsExporting(true);
    setErrorMessage(null);
    try {
      await dispatch(shareQuotePdf(version, { includePrices }));
      onClose();
    } catch (error) {
      setErrorMessage(getExportErrorMessage(error));
      setIsExporting(false);
    }
  }

  return (
    <Sheet
      title="Export"
      subtitle={formatRevisionName(content.number, revisionNumber)}
      onClose={onClose}
      footer={
        <>
          <InlineMessage tone="danger" message={errorMessage} />
          <Button
            label={isExporting ? 'Creating PDF…' : 'Share PDF'}
            icon={Share}
            loading={isExporting}
            onPress={exportPdf}
          />
        </>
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
