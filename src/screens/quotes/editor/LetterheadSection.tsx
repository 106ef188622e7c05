import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { useAppSelector } from '../../../store/hooks';
import { selectSettings } from '../../../store/settings/selectors';

/** Links to the settings that every quote prints. */
export function LetterheadSection(): ReactNode {
  const navigation = useNavigation();
  const { company, quoteTerms } = useAppSelector(selectSettings);
  return (
    <ListSection title="On all your quotes">
      <ListRow
        title="Letterhead"
        subtitle={company.name || 'Add your company’s name and address'}
        onPress={() => navigation.navigate('CompanyDetails')}
      />
      <ListRow
        title="Terms"
        subtitle={quoteTerms ? 'Printed with the totals' : 'Add payment terms and lead times'}
        onPress={() => navigation.navigate('QuoteDefaults')}
      />
    </ListSection>
  );
}
