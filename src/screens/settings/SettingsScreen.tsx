import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Info from 'lucide-react-native/icons/info';
import Receipt from 'lucide-react-native/icons/receipt';
import Send from 'lucide-react-native/icons/send';
import Store from 'lucide-react-native/icons/store';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { TabScreen } from '../../components/TabScreen';
import { formatPercent } from '../../domain/quote';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settings/selectors';
import { MeasurementsSection } from './MeasurementsSection';
import { PricesSection } from './prices/PricesSection';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const { senderName, senderEmail, company, defaultTaxPercent } = useAppSelector(selectSettings);

  return (
    <TabScreen title="Settings">
      <MeasurementsSection />
      <ListSection title="Email">
        <ListRow
          icon={User}
          title="Name and email"
          subtitle={
            [senderName, senderEmail].filter(Boolean).join(' · ') || 'So that replies reach you'
          }
          onPress={() => navigation.navigate('SenderDetails')}
        />
        <ListRow
          icon={Send}
          title="Send history"
          onPress={() => navigation.navigate('SendHistory')}
        />
      </ListSection>
      <PricesSection />
      <ListSection title="Quotes">
        <ListRow
          icon={Store}
          title="Company details"
          subtitle={company.name || 'The letterhead of your quotes'}
          onPress={() => navigation.navigate('CompanyDetails')}
        />
        <ListRow
          icon={Receipt}
          title="Tax and terms"
          value={formatPercent(defaultTaxPercent)}
          onPress={() => navigation.navigate('QuoteDefaults')}
        />
      </ListSection>
      <ListSection title="Vanitone">
        <ListRow
          icon={Archive}
          title="Backup and restore"
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow icon={Info} title="About" onPress={() => navigation.navigate('About')} />
      </ListSection>
    </TabScreen>
  );
}
