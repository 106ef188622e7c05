import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Amount } from '../../../components/Amount';
import { InlineMessage } from '../../../components/InlineMessage';
import { Text } from '../../../components/Text';
import { spacing } from '../../../components/theme';
import { formatMoney } from '../../../domain/money';
import { formatTopCount, isPriceChanged, type PricedQuote } from '../../../domain/quote';
import { useAppSelector } from '../../../store/hooks';
import { selectRevisions } from '../../../store/quotes/selectors';
import { QuoteActions } from '../QuoteActions';

/** The live total, or the reason why there is no complete one, above Export and Send. */
export function QuoteFooter({ pricedQuote }: { pricedQuote: PricedQuote }): ReactNode {
  const { quote, lines, totals, currency, blockingMessage } = pricedQuote;
  const latestRevision = useAppSelector(state => selectRevisions(state, quote.id)[0]);
  return (
    <>
      {blockingMessage === null ? (
        <View accessible style={styles.summary}>
          <View>
            <Text variant="caption" tone="secondary">
              Total for {formatTopCount(lines)}
            </Text>
            {latestRevision && isPriceChanged(pricedQuote, latestRevision) && (
              <Text variant="captionMedium" tone="warning">
                Differs from revision {latestRevision.revisionNumber}
              </Text>
            )}
          </View>
          <Amount variant="title" fittingLength={24} align="right" style={styles.total}>
            {formatMoney(totals.total, currency)}
          </Amount>
        </View>
      ) : (
        <InlineMessage tone={lines.length === 0 ? 'neutral' : 'danger'} message={blockingMessage} />
      )}
      <QuoteActions quoteId={quote.id} />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  total: { flexGrow: 1, maxWidth: '100%' },
});
