import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useState, type ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Spinner } from '../../components/Spinner';
import { SwitchRow } from '../../components/SwitchRow';
import { createFileName } from '../../domain/documents';
import type { Project } from '../../domain/project';
import { shareProjectDxf, shareProjectPdf } from '../../store/documents';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { settingsChanged } from '../../store/settings/slice';
import { ExportFooter } from '../common/ExportFooter';
import { PAPER_OPTIONS } from '../common/paperOptions';
import { useFileExport } from '../common/useFileExport';

export function ExportSheet({
  project,
  onClose,
}: {
  project: Project;
  onClose: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const paperSize = useAppSelector(state => selectSettings(state).paperSize);
  const [includeEstimate, setIncludeEstimate] = useState(false);
  const { pendingFormat, errorMessage, exportFile } = useFileExport(onClose);

  return (
    <Sheet
      title="Export"
      subtitle={createFileName(project.name, 'pdf')}
      onClose={onClose}
      footer={
        <ExportFooter
          pendingFormat={pendingFormat}
          errorMessage={errorMessage}
          onSharePdf={() => exportFile('pdf', shareProjectPdf(project, { includeEstimate }))}
        />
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
          trailing={pendingFormat === 'dxf' && <Spinner label="Creating DXF" />}
          onPress={() => exportFile('dxf', shareProjectDxf(project))}
        />
      </ListSection>
    </Sheet>
  );
}
