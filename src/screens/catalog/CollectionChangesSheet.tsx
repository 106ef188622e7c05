import Bath from 'lucide-react-native/icons/bath';
import SquareRoundCorner from 'lucide-react-native/icons/square-round-corner';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { InlineMessage } from '../../components/InlineMessage';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ShadeSwatch } from '../../components/ShadeSwatch';
import { Sheet } from '../../components/Sheet';
import { createThemedStyles, radii } from '../../components/theme';
import type { RecordChange } from '../../domain/collection';
import type { DecimalValue } from '../../domain/money';
import { convertCollectionPrice } from '../../domain/pricing';
import { useAppSelector } from '../../store/hooks';
import {
  selectIsClientView,
  selectPricing,
  selectUnitPriceFormatter,
} from '../../store/settings/selectors';
import { groupChanges, summarizeChanges } from './updateText';

/** The sheet is not virtualised, and a new price list changes every record. */
const MAX_ROW_COUNT = 40;
const PICTURE_SIZE = 40;

function describeRecord(record: RecordChange['record']): { label: string; priceUnit: string } {
  if ('articleCode' in record) {
    return { label: record.articleCode, priceUnit: '/m²' };
  }
  return 'pricePerM' in record
    ? { label: 'Edge', priceUnit: '/m' }
    : { label: 'Sink', priceUnit: '' };
}

function RecordPicture({ record }: Pick<RecordChange, 'record'>): ReactNode {
  const styles = useStyles();
  if ('swatchUrl' in record) {
    return <ShadeSwatch shade={record} size={PICTURE_SIZE} radius={radii.small} />;
  }
  return (
    <View style={styles.iconTile}>
      <Icon icon={'pricePerM' in record ? SquareRoundCorner : Bath} tone="secondary" />
    </View>
  );
}

function ChangeRow({ type, record, price, previousPrice }: RecordChange): ReactNode {
  const pricing = useAppSelector(selectPricing);
  const formatUnitPrice = useAppSelector(selectUnitPriceFormatter);
  const { label, priceUnit } = describeRecord(record);
  const formatPrice = (value: DecimalValue): string =>
    formatUnitPrice(convertCollectionPrice(value, pricing));
  const priceText = `${formatPrice(price)}${priceUnit}`;
  const detailsByType = {
    added: priceText,
    repriced: `${priceText}, was ${formatPrice(previousPrice)}`,
    revised: 'New picture or details',
    discontinued: 'Projects that use it keep it',
  };
  return (
    <ListRow
      title={`${record.name} · ${label}`}
      subtitle={detailsByType[type]}
      leading={<RecordPicture record={record} />}
    />
  );
}

interface CollectionChangesSheetProps {
  version: number;
  changes: readonly RecordChange[];
  onClose: () => void;
}

export function CollectionChangesSheet({
  version,
  changes,
  onClose,
}: CollectionChangesSheetProps): ReactNode {
  const isClientView = useAppSelector(selectIsClientView);
  const hasPriceChange = changes.some(change => change.type === 'repriced');
  return (
    <Sheet
      title={`What changed in version ${version}`}
      subtitle={summarizeChanges(changes)}
      onClose={onClose}
    >
      {groupChanges(changes).map(group => {
        const hiddenCount = group.changes.length - MAX_ROW_COUNT;
        return (
          <ListSection
            key={group.title}
            title={group.title}
            footer={hiddenCount > 0 ? `And ${hiddenCount} more.` : undefined}
          >
            {group.changes.slice(0, MAX_ROW_COUNT).map((change, index) => (
              <ChangeRow key={index} {...change} />
            ))}
          </ListSection>
        );
      })}
      {hasPriceChange && !isClientView && (
        <InlineMessage tone="neutral" message="Prices that you set yourself still apply." />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  iconTile: {
    width: PICTURE_SIZE,
    height: PICTURE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: colors.surfaceMuted,
  },
}));
