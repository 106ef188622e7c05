import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAccessibleName } from '../../../components/accessibleName';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { sizes, spacing } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { formatRelativeDate } from '../../../domain/dates';
import { formatMoney } from '../../../domain/money';
import { formatQuoteNumber, formatTopCount, type Quote } from '../../../domain/quote';
import { selectCollection } from '../../../store/collection/selectors';
import { useAppSelector } from '../../../store/hooks';
import { selectPricedQuote, selectRevisions } from '../../../store/quotes/selectors';
import { TopThumbnail } from '../TopThumbnail';
import { getStatusBadge } from './statusBadge';

export const QUOTE_CARD_GAP = spacing.md;

interface QuoteCardProps {
  quoteId: string;
  todayMs: number;
  onOpen: (quoteId: string) => void;
  onOpenMenu: (quote: Quote) => void;
}

export const QuoteCard = memo(function QuoteCardView({
  quoteId,
  todayMs,
  onOpen,
  onOpenMenu,
}: QuoteCardProps) {
  const pricedQuote = useAppSelector(state => selectPricedQuote(state, quoteId));
  const latestRevision = useAppSelector(state => selectRevisions(state, quoteId)[0]);
  const collection = useAppSelector(selectCollection);
  if (!pricedQuote) {
    return null;
  }
  const { quote, lines, totals, currency } = pricedQuote;
  const today = new Date(todayMs);
  const numberText = formatQuoteNumber(quote.number);
  const totalText = formatMoney(totals.total, currency);
  const details = [numberText, formatTopCount(lines), formatRelativeDate(quote.updatedAt, today)];
  const badge = getStatusBadge(pricedQuote, latestRevision, today);
  const labelParts = [quote.client.name, quote.jobName, ...details, totalText, badge.label];
  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={formatAccessibleName(labelParts)}
        onPress={() => onOpen(quoteId)}
        style={styles.content}
      >
        <View style={styles.heading}>
          <TopThumbnail
            project={lines.find(line => line.project)?.project}
            collection={collection}
          />
          <View style={styles.titles}>
            <Text variant="headline" numberOfLines={2}>
              {quote.client.name}
            </Text>
            {quote.jobName !== '' && (
              <Text variant="caption" numberOfLines={1}>
                {quote.jobName}
              </Text>
            )}
            <Text variant="caption" tone="secondary">
              {details.join(' · ')}
            </Text>
          </View>
        </View>
        <View style={styles.status}>
          <Badge {...badge} style={styles.badge} />
          <Text
            variant="headline"
            tabular
            align="right"
            maxFontSizeMultiplier={1.4}
            style={styles.total}
          >
            {totalText}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Options for ${numberText}`}
        tone="secondary"
        onPress={() => onOpenMenu(quote)}
        style={styles.menuButton}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, margin: QUOTE_CARD_GAP / 2 },
  content: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, paddingRight: sizes.touchTarget - spacing.xl },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  badge: { alignSelf: 'center' },
  total: { flexGrow: 1, maxWidth: '100%' },
  menuButton: { position: 'absolute', top: spacing.xs, right: 0 },
});
