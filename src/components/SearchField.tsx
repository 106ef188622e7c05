import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { FieldFrame } from './FieldFrame';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { sizes, spacing } from './theme';

interface SearchFieldProps {
  /** Read by screen readers. */
  label: string;
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactNode {
  return (
    <FieldFrame style={[styles.frame, style]}>
      <Icon icon={Search} tone="secondary" />
      <Input
        {...inputProps}
        role="searchbox"
        aria-label={label}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon={CircleX}
          iconSize={18}
          tone="secondary"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: sizes.touchTarget, gap: 10, paddingLeft: spacing.md },
  input: { flex: 1, minHeight: sizes.touchTarget },
});
