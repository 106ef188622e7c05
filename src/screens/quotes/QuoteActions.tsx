import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import type { QuoteVersion } from '../../store/quotes/issuing';
import { QuoteExportSheet } from './QuoteExportSheet';
import { usePlannedRevision } from './usePlannedRevision';

/** Export and Send, which are disabled for a blocked draft. */
export function QuoteActions(version: QuoteVersion): ReactNode {
  const navigation = useNavigation();
  const plannedRevision = usePlannedRevision(version);
  const [isExporting, setIsExporting] = useState(false);
  return (
    <>
      <ButtonRow>
        <Button
          label="Export PDF"
          icon={Share}
          variant="secondary"
          disabled={!plannedRevision}
          onPress={() => {
            // Leaving a quantity field applies its text, which must happen before the issue.
            Keyboard.dismiss();
            setIsExporting(true);
          }}
        />
        <Button
          label="Send by email"
          icon={Send}
          disabled={!plannedRevision}
          onPress={() => {
            Keyboard.dismiss();
            navigation.navigate('Send', {
              source: { kind: 'quote', id: version.quoteId },
              revisionId: version.revisionId,
            });
          }}
        />
      </ButtonRow>
      {isExporting && plannedRevision && (
        <QuoteExportSheet
          version={version}
          plannedRevision={plannedRevision}
          onClose={() => setIsExporting(false)}
        />
      )}
    </>
  );
}
