import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { spacing } from '../../../components/theme';
import type { Quote } from '../../../domain/quote';
import { useAppDispatch } from '../../../store/hooks';
import { editQuote } from '../../../store/quotes/drafts';
import { ClientTitle } from '../ClientTitle';
import { QuoteDetailsSheet } from '../QuoteDetailsSheet';

export function ClientHeading({ quote: { id, client, jobName } }: { quote: Quote }): ReactNode {
  const dispatch = useAppDispatch();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <View style={styles.heading}>
      <ClientTitle client={client} jobName={jobName} />
      <IconButton
        icon={Pencil}
        iconSize={18}
        label="Edit client and job"
        variant="muted"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <QuoteDetailsSheet
          details={{ client, jobName }}
          onSubmit={details => dispatch(editQuote(id, details))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
});
