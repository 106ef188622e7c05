import AlignCenterVertical from 'lucide-react-native/icons/align-center-vertical';
import Link2 from 'lucide-react-native/icons/link-2';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { useIsLargeText } from '../../../components/fontScale';
import { Icon } from '../../../components/Icon';
import { LengthField } from '../../../components/LengthField';
import { spacing } from '../../../components/theme';
import { areSinksCentered } from '../../../domain/edits';
import { getSinkOffsetRange, getSinkRightOffset, type EndSide } from '../../../domain/project';
import { useAppSelector } from '../../../store/hooks';
import { selectDisplayUnit } from '../../../store/settings/selectors';
import { ControlGroup } from '../ControlGroup';
import { useEditDesign } from '../useDesign';
import type { ChosenSinkProps } from './types';

export function SinkOffsets({ project, model }: ChosenSinkProps): ReactNode {
  const unit = useAppSelector(selectDisplayUnit);
  const editDesign = useEditDesign(project.id);
  const { min, max } = getSinkOffsetRange(project, model);
  // Two fields with large text, or with fractions and their keys, are too wide to share a line.
  const isSideBySide = !useIsLargeText() && unit === 'mm';

  function renderField(side: EndSide, offsetMm: number): ReactNode {
    return (
      <LengthField
        label={`From ${side} edge`}
        layout={isSideBySide ? 'stacked' : 'row'}
        valueMm={offsetMm}
        minMm={min}
        maxMm={max}
        stepMm={10}
        unit={unit}
        onChange={(valueMm, editId) => editDesign({ type: 'setSinkOffset', side, valueMm }, editId)}
        style={isSideBySide && styles.halfWidthField}
      />
    );
  }

  return (
    <>
      <View style={isSideBySide ? styles.row : styles.column}>
        {renderField('left', project.sinkLeftMm)}
        {isSideBySide && (
          <View style={styles.link}>
            <Icon icon={Link2} size={14} tone="secondary" />
          </View>
        )}
        {renderField('right', getSinkRightOffset(project, model))}
      </View>
      <ControlGroup>
        <Chip
          label="Centre"
          icon={AlignCenterVertical}
          disabled={areSinksCentered(project, model)}
          onPress={() => editDesign({ type: 'centerSinks' })}
        />
        {project.sinkCount === 1 && (
          <Chip
            label="Second sink"
            icon={Plus}
            onPress={() => editDesign({ type: 'setSinkCount', count: 2 })}
          />
        )}
        {project.sinkCount === 2 && (
          <Chip
            label="One sink"
            icon={Minus}
            onPress={() => editDesign({ type: 'setSinkCount', count: 1 })}
          />
        )}
      </ControlGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 2 },
  column: { gap: spacing.sm },
  halfWidthField: { flex: 1 },
  link: { paddingTop: 39 },
});
