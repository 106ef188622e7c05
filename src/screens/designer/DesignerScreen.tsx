import type { StaticScreenProps } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScrollView } from '../../components/FieldScrollView';
import { KeyboardAvoidingArea } from '../../components/KeyboardAvoidingArea';
import { createThemedStyles, radii, spacing } from '../../components/theme';
import { clearDesignMessage, closeDesign } from '../../store/designer/thunks';
import { useAppDispatch } from '../../store/hooks';
import { DesignerFooter } from './DesignerFooter';
import { DesignerStage } from './DesignerStage';
import { DesignerTabs, type DesignerTab } from './DesignerTabs';
import { EdgeTab } from './edge/EdgeTab';
import { EditMessage } from './EditMessage';
import { ItemsTab } from './items/ItemsTab';
import { SIDE_PANEL_WIDTH, useIsSideBySide } from './panelLayout';
import { RoomTab } from './room/RoomTab';
import { ShadeTab } from './shade/ShadeTab';
import { SinkTab } from './sink/SinkTab';
import { SizeTab } from './size/SizeTab';
import { UpstandTab } from './upstand/UpstandTab';
import type { DesignProps } from './useDesign';
import { WallStatusBar } from './WallStatusBar';

export function DesignerScreen({ route }: StaticScreenProps<DesignProps>): ReactNode {
  const { projectId } = route.params;
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isSideBySide = useIsSideBySide();
  const [tab, setTab] = useState<DesignerTab>('size');
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);

  useEffect(() => () => dispatch(closeDesign(projectId)), [dispatch, projectId]);

  const selectTab = useCallback(
    (nextTab: DesignerTab) => {
      Keyboard.dismiss();
      dispatch(clearDesignMessage(projectId));
      setSelectedItemId(null);
      setTab(nextTab);
    },
    [dispatch, projectId],
  );

  const selectItem = useCallback(
    (itemId: string | null) => {
      if (itemId !== null) {
        selectTab('items');
      }
      setSelectedItemId(itemId);
    },
    [selectTab],
  );

  return (
    <KeyboardAvoidingArea
      bottomInset={insets.bottom}
      style={[styles.screen, isSideBySide && styles.sideBySide]}
    >
      <View style={[styles.stage, { minHeight: insets.top + radii.sheet }]}>
        <DesignerStage
          projectId={projectId}
          focus={tab}
          bottomInset={isSideBySide ? insets.bottom : radii.sheet}
          selectedItemId={selectedItemId}
          onSelectItem={selectItem}
        />
      </View>
      <View
        style={isSideBySide ? [styles.sidePanel, { paddingTop: insets.top }] : styles.bottomPanel}
      >
        <DesignerTabs selectedTab={tab} onSelectTab={selectTab} />
        <FieldScrollView key={tab} contentContainerStyle={styles.tabContent}>
          {tab === 'size' && <SizeTab projectId={projectId} />}
          {tab === 'edge' && <EdgeTab projectId={projectId} />}
          {tab === 'upstand' && <UpstandTab projectId={projectId} />}
          {tab === 'shade' && <ShadeTab projectId={projectId} />}
          {tab === 'sink' && <SinkTab projectId={projectId} />}
          {tab === 'room' && <RoomTab projectId={projectId} />}
          {tab === 'items' && (
            <ItemsTab
              projectId={projectId}
              selectedItemId={selectedItemId}
              onSelectItem={setSelectedItemId}
            />
          )}
        </FieldScrollView>
        <EditMessage projectId={projectId} />
        <DesignerFooter projectId={projectId} />
      </View>
      {isSideBySide ? (
        // No one icon colour would suit both the wall and the panel.
        <View style={[styles.statusBarBackground, { height: insets.top }]} />
      ) : (
        <WallStatusBar projectId={projectId} />
      )}
    </KeyboardAvoidingArea>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.surface },
  sideBySide: { flexDirection: 'row' },
  // With the keyboard open, only the scene shrinks, so that a field and its message stay in view.
  // A `minHeight` above the panel's basis would take height from the scene in Yoga, unlike in CSS.
  stage: { flexGrow: 1, flexShrink: 1, flexBasis: 240, overflow: 'hidden' },
  bottomPanel: {
    flexGrow: 1,
    flexBasis: 310,
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  statusBarBackground: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.surface,
  },
  sidePanel: { width: SIDE_PANEL_WIDTH, backgroundColor: colors.surface },
  tabContent: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
}));
