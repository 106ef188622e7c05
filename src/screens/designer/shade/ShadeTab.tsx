import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { findRecord } from '../../../domain/collection';
import { getShadePrice } from '../../../domain/pricing';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectPricing, selectUnitPriceFormatter } from '../../../store/settings/selectors';
import { useDesignField, type DesignProps } from '../useDesign';
import { QuickShades } from './QuickShades';

export function ShadeTab({ projectId }: DesignProps): ReactNode {
  const navigation = useNavigation();
  const shadeId = useDesignField(projectId, 'shadeId');
  const shade = findRecord(useAppSelector(selectCollection).shades, shadeId);
  const pricing = useAppSelector(selectPricing);
  const formatUnitPrice = useAppSelector(selectUnitPriceFormatter);
  return (
    <>
      <View style={styles.currentShade}>
        <View accessible style={styles.names}>
          <Text variant="headline">{shade?.name ?? 'Choose a shade'}</Text>
          {shade && (
            <Text variant="caption" tone="secondary">
              {`${shade.articleCode} · ${formatUnitPrice(getShadePrice(shade, pricing).unitPrice)}/m²`}
            </Text>
          )}
        </View>
        <Button
          label="All shades"
          size="compact"
          variant="secondary"
          icon={LayoutGrid}
          onPress={() => navigation.navigate('ShadePicker', { projectId })}
        />
      </View>
      <QuickShades projectId={projectId} />
      <Button
        label="Compare shades"
        variant="text"
        icon={Columns2}
        onPress={() => navigation.navigate('CompareShades', { projectId })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  currentShade: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  names: { flexGrow: 1, flexBasis: 150 },
});
