import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import type { FileExport } from './useFileExport';

interface ExportFooterProps extends Pick<FileExport, 'pendingFormat' | 'errorMessage'> {
  onSharePdf: () => void;
}

export function ExportFooter({
  pendingFormat,
  errorMessage,
  onSharePdf,
}: ExportFooterProps): ReactNode {
  return (
    <>
      <InlineMessage tone="danger" message={errorMessage} />
      <Button
        label={pendingFormat === 'pdf' ? 'Creating PDF…' : 'Share PDF'}
        icon={Share}
        loading={pendingFormat === 'pdf'}
        disabled={pendingFormat === 'dxf'}
        onPress={onSharePdf}
      />
    </>
  );
}
