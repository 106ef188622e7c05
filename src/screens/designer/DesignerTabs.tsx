import Bath from 'lucide-react-native/icons/bath';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import Lamp from 'lucide-react-native/icons/lamp';
import Palette from 'lucide-react-native/icons/palette';
import PanelTop from 'lucide-react-native/icons/panel-top';
import Ruler from 'lucide-react-native/icons/ruler';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TabButton } from '../../components/TabButton';
import { createThemedStyles, spacing } from '../../components/theme';

const TABS = [
  { id: 'size', label: 'Size', icon: Ruler },
  { id: 'edge', label: 'Edge', icon: SquareRoundCorner },
  { id: 'upstand', label: 'Upstand', icon: PanelTop },
  { id: 'shade', label: 'Shade', icon: Palette },
  { id: 'sink', label: 'Sink', icon: Bath },
  { id: 'room', label: 'Room', icon: BrickWall },
  { id: 'items', label: 'Items', icon: Lamp },
] as const;

export type DesignerTab = (typeof TABS)[number]['id'];

interface DesignerTabsProps {
  selectedTab: DesignerTab;
  onSelectTab: (tab: DesignerTab) => void;
}

export function DesignerTabs({ selectedTab, onSelectTab }: DesignerTabsProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {TABS.map(({ id, label, icon }) => (
        <TabButton
          key={id}
          label={label}
          icon={icon}
          hasIndicator
          selected={id === selectedTab}
          onPress={() => onSelectTab(id)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tabs: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
