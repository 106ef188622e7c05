import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createStaticNavigation, type StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OverlayProvider } from '../components/OverlayProvider';
import { CatalogScreen } from './catalog/CatalogScreen';
import { ShadePickerScreen } from './catalog/ShadePickerScreen';
import { CompareShadesScreen } from './compare/CompareShadesScreen';
import { CustomSinkScreen } from './designer/CustomSinkScreen';
import { DesignerScreen } from './designer/DesignerScreen';
import { FullSceneScreen } from './designer/FullSceneScreen';
import { DrawingScreen } from './drawing/DrawingScreen';
import { EstimateScreen } from './estimate/EstimateScreen';
import { ProjectsScreen } from './projects/ProjectsScreen';
import { QUOTE_SCREENS } from './quotes/routes';
import { SendScreen } from './send/SendScreen';
import { SETTINGS_SCREENS } from './settings/routes';
import { SettingsScreen } from './settings/SettingsScreen';
import { TabBar } from './shell/TabBar';

const Tabs = createBottomTabNavigator({
  tabBar: props => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Projects: ProjectsScreen, Catalog: CatalogScreen, Settings: SettingsScreen },
});

const RootStack = createNativeStackNavigator({
  layout: ({ children }) => <OverlayProvider>{children}</OverlayProvider>,
  screenOptions: { headerShown: false },
  screens: {
    Tabs,
    // A swipe that starts away from the screen's edge drags an item instead of going back.
    Designer: { screen: DesignerScreen, options: { fullScreenGestureEnabled: false } },
    FullScene: {
      screen: FullSceneScreen,
      options: { animation: 'fade', fullScreenGestureEnabled: false },
    },
    ShadePicker: { screen: ShadePickerScreen, options: { animation: 'slide_from_bottom' } },
    CompareShades: CompareShadesScreen,
    CustomSink: CustomSinkScreen,
    Estimate: EstimateScreen,
    Drawing: { screen: DrawingScreen, options: { fullScreenGestureEnabled: false } },
    Send: SendScreen,
    ...QUOTE_SCREENS,
    ...SETTINGS_SCREENS,
  },
});

export const Navigation = createStaticNavigation(RootStack);

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
