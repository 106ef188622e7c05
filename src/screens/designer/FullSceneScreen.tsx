import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../components/Card';
import { ContentColumn } from '../../components/ContentColumn';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Swatch } from '../../components/Swatch';
import { sizes, spacing } from '../../components/theme';
import { findRecord } from '../../domain/collection';
import { formatSize } from '../../domain/length';
import { selectEditContext } from '../../store/designer/selectors';
import { useAppSelector } from '../../store/hooks';
import { DesignScene } from './DesignScene';
import { useDesign, type DesignProps } from './useDesign';
import { WallStatusBar } from './WallStatusBar';

export function FullSceneScreen({ route }: StaticScreenProps<DesignProps>): ReactNode {
  const { projectId } = route.params;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const project = useDesign(projectId);
  const { collection, displayUnit } = useAppSelector(selectEditContext);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const shade = findRecord(collection.shades, project.shadeId);
  const size = formatSize([project.lengthMm, project.depthMm], displayUnit);
  return (
    <View style={styles.screen}>
      <WallStatusBar projectId={projectId} />
      <DesignScene
        projectId={projectId}
        focus="overview"
        topInset={insets.top + sizes.touchTarget}
        selectedItemId={selectedItemId}
        onSelectItem={setSelectedItemId}
      />
      <View style={[styles.controls, { top: insets.top, bottom: insets.bottom }]}>
        <IconButton
          variant="floating"
          icon={X}
          label="Close full screen"
          onPress={navigation.goBack}
        />
        <ContentColumn>
          <Card>
            <ListRow
              title={project.name}
              subtitle={shade ? `${shade.name} · ${size}` : size}
              leading={
                <Swatch imageReference={shade?.swatchUrl} colorHex={shade?.colorHex} size={44} />
              }
            />
          </Card>
        </ContentColumn>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
