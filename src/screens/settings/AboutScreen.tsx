import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { version } from '../../../package.json';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { StackScreen } from '../../components/StackScreen';
import { Text } from '../../components/Text';
import { spacing } from '../../components/theme';
import { getActiveRecords } from '../../domain/collection';
import { formatDate } from '../../domain/dates';
import { selectInstalledCollection } from '../../store/collection/selectors';
import { useAppSelector } from '../../store/hooks';

export function AboutScreen(): ReactNode {
  const navigation = useNavigation();
  const collection = useAppSelector(selectInstalledCollection);
  const recordsByTitle: Record<string, { active: boolean }[]> = {
    Shades: collection.shades,
    Sinks: collection.sinks,
    Edges: collection.edges,
  };
  return (
    <StackScreen title="About" onBack={navigation.goBack}>
      <View style={styles.brand}>
        <Text variant="largeTitle" tone="accent">
          Vanitone
        </Text>
        <Text tone="secondary">Version {version}</Text>
      </View>
      <ListSection
        title="Collection"
        footer={
          collection.isSample ? 'This is a sample collection, with sample prices.' : undefined
        }
      >
        <ListRow title="Version" titleTone="secondary" value={String(collection.version)} />
        <ListRow
          title="Published"
          titleTone="secondary"
          value={formatDate(collection.publishedAt)}
        />
        {Object.entries(recordsByTitle).map(([title, records]) => (
          <ListRow
            key={title}
            title={title}
            titleTone="secondary"
            value={String(getActiveRecords(records).length)}
          />
        ))}
      </ListSection>
      <ListSection title="Privacy">
        <ListRow
          title="No account"
          subtitle="Projects, quotes and prices stay on this device and in its backups."
        />
        <ListRow
          title="Email"
          subtitle="An email passes through our server, which deletes the PDF and your note when delivery ends, and the addresses after 30 days."
        />
        <ListRow
          title="Crash reports"
          subtitle="They describe the fault, and never include your projects or addresses."
        />
      </ListSection>
      <ListSection
        title="Fonts"
        footer="Both are used under the SIL Open Font License 1.1, which is at openfontlicense.org."
      >
        <ListRow title="Fraunces" subtitle="Copyright 2018 The Fraunces Project Authors" />
        <ListRow title="Inter" subtitle="Copyright 2020 The Inter Project Authors" />
      </ListSection>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.lg },
});
