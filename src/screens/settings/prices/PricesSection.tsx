import { useNavigation } from '@react-navigation/native';
import Coins from 'lucide-react-native/icons/coins';
import Eye from 'lucide-react-native/icons/eye';
import Palette from 'lucide-react-native/icons/palette';
import Percent from 'lucide-react-native/icons/percent';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState, type ReactNode } from 'react';
import { DecimalSheet } from '../../../components/DecimalSheet';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCoefficient, formatDecimal } from '../../../domain/decimalText';
import { createDecimalFieldSchema } from '../../../domain/numberInput';
import { COEFFICIENT_RANGE } from '../../../domain/pricing';
import { selectInstalledCollection } from '../../../store/collection/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsClientView, selectPricing } from '../../../store/settings/selectors';
import { pricingChanged, settingsChanged } from '../../../store/settings/slice';
import { ResetDialog } from './ResetDialog';

const coefficientFieldSchema = createDecimalFieldSchema(COEFFICIENT_RANGE);

export function PricesSection(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { currency, exchangeRate, coefficient, shadePriceOverrides } =
    useAppSelector(selectPricing);
  const collectionCurrency = useAppSelector(state => selectInstalledCollection(state).currency);
  const isClientView = useAppSelector(selectIsClientView);
  const [overlay, setOverlay] = useState<'coefficient' | 'reset' | null>(null);
  const closeOverlay = (): void => setOverlay(null);
  const overrideCount = Object.keys(shadePriceOverrides).length;

  const clientViewRow = (
    <SwitchRow
      icon={Eye}
      title="Client view"
      subtitle="Shows selling prices only"
      value={isClientView}
      onChange={value => dispatch(settingsChanged({ isClientView: value }))}
    />
  );

  if (isClientView) {
    return (
      <ListSection title="Prices" footer="Turn off client view to change prices or the currency.">
        {clientViewRow}
      </ListSection>
    );
  }
  return (
    <>
      <ListSection title="Prices">
        {clientViewRow}
        <ListRow
          icon={Coins}
          title="Currency"
          subtitle={
            currency === collectionCurrency
              ? undefined
              : `1 ${collectionCurrency} = ${formatDecimal(exchangeRate)} ${currency}`
          }
          value={currency}
          onPress={() => navigation.navigate('Currency')}
        />
        <ListRow
          icon={Percent}
          title="Coefficient"
          subtitle="Multiplies every total"
          value={formatCoefficient(coefficient)}
          onPress={() => setOverlay('coefficient')}
        />
        <ListRow
          icon={Wrench}
          title="Processing prices"
          subtitle="Cutout, upstand and edges"
          onPress={() => navigation.navigate('ProcessingPrices')}
        />
        <ListRow
          icon={Palette}
          title="Shade prices"
          subtitle={overrideCount === 0 ? 'As in the collection' : `${overrideCount} of your own`}
          onPress={() => navigation.navigate('ShadePrices')}
        />
        <ListRow
          icon={RotateCcw}
          iconTone="danger"
          title="Reset to defaults"
          titleTone="danger"
          showChevron={false}
          onPress={() => setOverlay('reset')}
        />
      </ListSection>
      {overlay === 'coefficient' && (
        <DecimalSheet
          title="Coefficient"
          subtitle="Your margin. No PDF or email shows it."
          label="Multiply every total by"
          hint={`From ${formatDecimal(COEFFICIENT_RANGE.min, 2)} to ${formatDecimal(COEFFICIENT_RANGE.max, 2)}. For example, ${formatDecimal('1.25')} adds 25%.`}
          value={coefficient}
          minDecimalCount={2}
          schema={coefficientFieldSchema}
          onSubmit={value => dispatch(pricingChanged({ coefficient: value }))}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'reset' && <ResetDialog onClose={closeOverlay} />}
    </>
  );
}
