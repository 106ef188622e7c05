import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import type { QuoteDetails } from '../../domain/quote';

export function ClientTitle({ client, jobName }: QuoteDetails): ReactNode {
  return (
    <View style={styles.titles}>
      <Text role="heading" variant="title">
        {client.name}
      </Text>
      {[jobName, client.email].filter(Boolean).map((detail, index) => (
        <Text key={index} variant="caption" tone="secondary">
          {detail}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ titles: { flexShrink: 1 } });
