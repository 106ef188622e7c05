import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Swatch } from '../../components/Swatch';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

export const SWATCH_OPTION_WIDTH = 72;

interface SwatchOptionProps {
  name: string;
  imageReference: string | null;
  colorHex: string;
  selected: boolean;
  onPress: () => void;
}

export function SwatchOption({
  name,
  imageReference,
  colorHex,
  selected,
  onPress,
}: SwatchOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.option}
    >
      <View style={[styles.ring, selected && styles.selectedRing]}>
        <Swatch imageReference={imageReference} colorHex={colorHex} size={60} />
      </View>
      <Text
        variant="tabLabel"
        tone={selected ? 'accent' : 'secondary'}
        align="center"
        numberOfLines={2}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: { alignItems: 'center', gap: spacing.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.field + 4 },
  selectedRing: { borderColor: colors.accent },
}));
