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
import { QuoteScreen } from './quotes/editor/QuoteScreen';
import { RevisionScreen } from './quotes/revision/RevisionScreen';
import { SendHistoryScreen } from './send/SendHistoryScreen';
import { SendScreen } from './send/SendScreen';
import { AboutScreen } from './settings/AboutScreen';
import { BackupScreen } from './settings/backup/BackupScreen';
import { CompanyDetailsScreen } from './settings/details/CompanyDetailsScreen';
import { QuoteDefaultsScreen } from './settings/details/QuoteDefaultsScreen';
import { SenderDetailsScreen } from './settings/details/SenderDetailsScreen';
import { CurrencyScreen } from './settings/prices/CurrencyScreen';
import { ProcessingPricesScreen } from './settings/prices/ProcessingPricesScreen';
import { ShadePricesScreen } from './settings/prices/ShadePricesScreen';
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
    Quote: QuoteScreen,
    QuoteRevision: RevisionScreen,
    SenderDetails: SenderDetailsScreen,
    SendHistory: SendHistoryScreen,
    Currency: CurrencyScreen,
    ProcessingPrices: ProcessingPricesScreen,
    ShadePrices: ShadePricesScreen,
    CompanyDetails: CompanyDetailsScreen,
    QuoteDefaults: QuoteDefaultsScreen,
    Backup: BackupScreen,
    About: AboutScreen,
  },
});

export const Navigation = createStaticNavigation(RootStack);

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StaticParamList<typeof RootStack> {}
  }
}
