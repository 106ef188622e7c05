import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Big from 'big.js';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { InlineMessage } from '../../../components/InlineMessage';
import { StackScreen } from '../../../components/StackScreen';
import { Text } from '../../../components/Text';
import { formatDecimal } from '../../../domain/decimalText';
import { formatMoney } from '../../../domain/money';
import { getDeviceDecimalSeparator } from '../../../domain/numberInput';
import {
  convertOwnPrice,
  createCurrencyFormSchema,
  parseCurrencyCode,
  type CurrencyChoice,
} from '../../../domain/settings';
import { selectInstalledCollection } from '../../../store/collection/selectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { changeCurrency } from '../../../store/settings/currency';
import { selectPricing } from '../../../store/settings/selectors';
import { pricingChanged } from '../../../store/settings/slice';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { PRICE_LIMIT_MESSAGE } from '../messages';
import { ConversionPreview } from './ConversionPreview';
import { CurrencyFields } from './CurrencyFields';

export function CurrencyScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const pricing = useAppSelector(selectPricing);
  const collection = useAppSelector(selectInstalledCollection);
  const [rateChoice, setRateChoice] = useState<CurrencyChoice | null>(null);
  const schema = createCurrencyFormSchema(collection.currency, getDeviceDecimalSeparator());
  const savedRateText = formatDecimal(pricing.exchangeRate);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { currency: pricing.currency, exchangeRate: savedRateText },
  });
  const { setValue, formState } = form;
  const { discardDialog, leaveScreen } = useDiscardGuard(formState.isDirty);
  const values = form.watch();
  const previewedChoice = schema.safeParse(values).data;
  const currency = parseCurrencyCode(values.currency, collection.currency);

  // A rate belongs to one currency, and carrying it over would misprice everything.
  useEffect(() => {
    setValue('exchangeRate', currency === pricing.currency ? savedRateText : '', {
      shouldDirty: true,
    });
  }, [currency, pricing.currency, savedRateText, setValue]);

  async function convertPrices(choice: CurrencyChoice): Promise<void> {
    if ((await dispatch(changeCurrency(choice))) === 'applied') {
      leaveScreen();
    } else {
      form.setError('root', { message: PRICE_LIMIT_MESSAGE });
    }
  }

  const saveCurrency = form.handleSubmit(async choice => {
    if (choice.currency !== pricing.currency) {
      await convertPrices(choice);
    } else if (new Big(choice.exchangeRate).eq(pricing.exchangeRate)) {
      leaveScreen();
    } else {
      setRateChoice(choice);
    }
  });

  const formatCutoutPrice = ({ exchangeRate }: CurrencyChoice): string =>
    formatMoney(
      convertOwnPrice(pricing.cutoutPrice, {
        fromRate: pricing.exchangeRate,
        toRate: exchangeRate,
      }),
      pricing.currency,
    );

  return (
    <StackScreen
      title="Currency"
      onBack={navigation.goBack}
      footer={
        <>
          <InlineMessage tone="danger" message={formState.errors.root?.message} />
          <Button label="Save" loading={formState.isSubmitting} onPress={saveCurrency} />
        </>
      }
    >
      <Text tone="secondary">
        The collection is priced in {collection.currency}. For another currency, enter your own
        rate.
      </Text>
      <CurrencyFields form={form} collectionCurrency={collection.currency} />
      {previewedChoice && currency !== collection.currency && (
        <ConversionPreview collection={collection} choice={previewedChoice} />
      )}
      {previewedChoice && currency !== pricing.currency && (
        <InlineMessage
          tone="neutral"
          message="Your own prices are converted too. Quotes that you have already sent stay as they were."
        />
      )}
      {rateChoice && (
        <ActionSheet
          title="Convert your prices?"
          subtitle="Processing and shade prices, own sinks and service lines"
          onClose={() => setRateChoice(null)}
          actions={[
            {
              label: 'Convert my prices',
              description: `A cutout becomes ${formatCutoutPrice(rateChoice)}`,
              icon: RefreshCw,
              onPress: () => convertPrices(rateChoice),
            },
            {
              label: 'Keep my prices',
              description: `A cutout stays ${formatCutoutPrice(pricing)}`,
              icon: Lock,
              onPress: () => {
                dispatch(pricingChanged(rateChoice));
                leaveScreen();
              },
            },
          ]}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}
