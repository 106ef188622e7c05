import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './Card';
import { Divider } from './Divider';
import { Text } from './Text';
import { spacing } from './theme';

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** A card of rows, with a line between its direct children. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.section}>
      {!!title && (
        <Text role="heading" variant="captionStrong" tone="secondary" style={styles.caption}>
          {title}
        </Text>
      )}
      <Card>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {!!footer && (
        <Text variant="caption" tone="secondary" style={styles.caption}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  caption: { paddingHorizontal: spacing.xs },
});
