import { useState } from 'react';
import { getExportErrorMessage } from '../../store/documents';
import { useAppDispatch } from '../../store/hooks';
import type { AppThunk } from '../../store/types';

type FileFormat = 'pdf' | 'dxf';

export interface FileExport {
  /** Null unless a file is being created or shared. */
  pendingFormat: FileFormat | null;
  errorMessage: string | null;
  exportFile: (format: FileFormat, shareFile: AppThunk<Promise<void>>) => Promise<void>;
}

/** The progress and the failure of an export sheet, which `onShared` closes. */
export function useFileExport(onShared: () => void): FileExport {
  const dispatch = useAppDispatch();
  const [pendingFormat, setPendingFormat] = useState<FileFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function exportFile(format: FileFormat, shareFile: AppThunk<Promise<void>>): Promise<void> {
    setPendingFormat(format);
    setErrorMessage(null);
    try {
      await dispatch(shareFile);
      onShared();
    } catch (error) {
      setErrorMessage(getExportErrorMessage(error));
      setPendingFormat(null);
    }
  }

  return { pendingFormat, errorMessage, exportFile };
}
