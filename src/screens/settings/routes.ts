import { SendHistoryScreen } from '../send/SendHistoryScreen';
import { AboutScreen } from './AboutScreen';
import { BackupScreen } from './backup/BackupScreen';
import { CompanyDetailsScreen } from './details/CompanyDetailsScreen';
import { QuoteDefaultsScreen } from './details/QuoteDefaultsScreen';
import { SenderDetailsScreen } from './details/SenderDetailsScreen';
import { CurrencyScreen } from './prices/CurrencyScreen';
import { ProcessingPricesScreen } from './prices/ProcessingPricesScreen';
import { ShadePricesScreen } from './prices/ShadePricesScreen';

export const SETTINGS_SCREENS = {
  SenderDetails: SenderDetailsScreen,
  SendHistory: SendHistoryScreen,
  Currency: CurrencyScreen,
  ProcessingPrices: ProcessingPricesScreen,
  ShadePrices: ShadePricesScreen,
  CompanyDetails: CompanyDetailsScreen,
  QuoteDefaults: QuoteDefaultsScreen,
  Backup: BackupScreen,
  About: AboutScreen,
};
