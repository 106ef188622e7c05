import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { sizes } from './theme';

const WIDE_CONTENT_WIDTH = 1080;

/** Centres content and caps its width on tablets. `wide` suits grids and pictures. */
export function ContentColumn({
  wide,
  style,
  ...viewProps
}: ViewProps & { wide?: boolean }): ReactNode {
  return <View style={[styles.column, wide && styles.wideColumn, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  wideColumn: { maxWidth: WIDE_CONTENT_WIDTH },
});
