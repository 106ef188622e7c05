import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { useTheme } from '../../components/theme';
import { createFileName, PAPERS } from '../../domain/documents';
import type { Project } from '../../domain/project';
import { paperSizeSchema } from '../../domain/settings';
import { getExportErrorMessage, shareProjectDxf, shareProjectPdf } from '../../store/documents';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';

type ExportFormat = 'pdf' | 'dxf';

const PAPER_OPTIONS = paperSizeSchema.options.map(value => ({ value, label: PAPERS[value].label }));

export function ExportSheet({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  const paperSize = useAppSelector(state => selectSettings(state).paperSize);
  const [includeEstimate, setIncludeEstimate] = useState(false);
  const [pendingFormat, setPendingFormat] = useState<ExportFormat | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function exportFile(format: ExportFormat): Promise<void> {
    setPendingFormat(format);
    setErrorMessage(null);
    try {
      await dispatch(
        format === 'pdf' ? shareProjectPdf(project, { includeEstimate }) : shareProjectDxf(project),
      );
      onClose();
    } catch (error) {
      setErrorMessage(getExportErrorMessage(error));
      setPendingFormat(null);
    }
  }

  return (
    <Sheet
      title="Export"
      subtitle={createFileName(project.name, 'pdf')}
      onClose={onClose}
      footer={
        <>
          <InlineMessage tone="danger" message={errorMessage} />
          <Button
            label={pendingFormat === 'pdf' ? 'Creating PDF…' : 'Share PDF'}
            icon={Share}
            loading={pendingFormat === 'pdf'}
            disabled={pendingFormat === 'dxf'}
            onPress={() => exportFile('pdf')}
          />
        </>
      }
    >
      <SegmentedControl
        label="Paper size"
        options={PAPER_OPTIONS}
        value={paperSize}
        onChange={value => dispatch(settingsChanged({ paperSize: value }))}
      />
      <ListSection>
        <SwitchRow
          title="Include the estimate"
          subtitle={
            includeEstimate ? 'Drawing and estimate · 2 pages' : 'Drawing only, no prices · 1 page'
          }
          value={includeEstimate}
          onChange={setIncludeEstimate}
        />
      </ListSection>
      <ListSection title="For a CNC workshop">
        <ListRow
          title="Export DXF"
          subtitle="Cutting contours, 1:1 in mm"
          icon={PencilRuler}
          disabled={pendingFormat !== null}
          trailing={pendingFormat === 'dxf' && <ActivityIndicator color={colors.accent} />}
          onPress={() => exportFile('dxf')}
        />
      </ListSection>
    </Sheet>
  );
}
