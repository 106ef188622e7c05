import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { InlineMessage } from '../../components/InlineMessage';
import { ScrollRow } from '../../components/ScrollRow';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../components/theme';
import { useIsKeyboardVisible } from '../../components/useIsKeyboardVisible';
import { useStableCallback } from '../../components/useStableCallback';
import { COMPARED_SHADE_COUNT, type Shade } from '../../domain/collection';
import { ShadeBrowser } from '../catalog/ShadeBrowser';

const { min: MIN_COUNT, max: MAX_COUNT } = COMPARED_SHADE_COUNT;

interface ComparedShadesSheetProps {
  initialShades: readonly Shade[];
  formatTotal: (shade: Shade) => string;
  onConfirm: (shades: readonly Shade[]) => void;
  onClose: () => void;
}

/** Adds and removes compared shades in the Catalog's grid. */
export function ComparedShadesSheet({
  initialShades,
  formatTotal,
  onConfirm,
  onClose,
}: ComparedShadesSheetProps): ReactNode {
  const [shades, setShades] = useState(initialShades);
  const [wasLimitReached, setWasLimitReached] = useState(false);
  // Above the keyboard, the footer would leave no room for the results.
  const isKeyboardVisible = useIsKeyboardVisible();
  const hasEnoughShades = shades.length >= MIN_COUNT;

  const toggleShade = useStableCallback((shade: Shade) => {
    Keyboard.dismiss();
    const otherShades = shades.filter(({ id }) => id !== shade.id);
    const nextShades = otherShades.length < shades.length ? otherShades : [...shades, shade];
    setWasLimitReached(nextShades.length > MAX_COUNT);
    setShades(nextShades.length > MAX_COUNT ? shades : nextShades);
  });

  return (
    <Sheet
      title="Shades to compare"
      subtitle={`Choose ${MIN_COUNT} to ${MAX_COUNT}`}
      onClose={onClose}
      scrollable={false}
      footer={
        !isKeyboardVisible && (
          <>
            <InlineMessage
              message={
                wasLimitReached ? `You can compare ${MAX_COUNT} shades. Remove one first.` : null
              }
            />
            <ScrollRow>
              {shades.map(shade => (
                <Chip
                  key={shade.id}
                  label={shade.name}
                  aria-label={`Remove ${shade.name}`}
                  icon={X}
                  onPress={() => toggleShade(shade)}
                />
              ))}
            </ScrollRow>
            <Button
              label={
                hasEnoughShades
                  ? `Compare ${shades.length} shades`
                  : `Choose at least ${MIN_COUNT} shades`
              }
              disabled={!hasEnoughShades}
              onPress={() => onConfirm(shades)}
            />
          </>
        )
      }
    >
      <View style={styles.browser}>
        <ShadeBrowser
          cellRole="checkbox"
          selectedIds={shades.map(shade => shade.id)}
          formatTotal={formatTotal}
          onPressShade={toggleShade}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ browser: { flex: 1, paddingTop: spacing.sm } });
