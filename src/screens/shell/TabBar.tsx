import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconComponent } from '../../components/Icon';
import { TabButton } from '../../components/TabButton';
import { createThemedStyles, sizes } from '../../components/theme';

const ICON_BY_ROUTE: Record<string, IconComponent> = {
  Projects: Layers,
  Catalog: LayoutGrid,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={route.name}
            icon={ICON_BY_ROUTE[route.name] ?? Layers}
            iconSize={24}
            selected={index === state.index}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.maxContentWidth },
}));
