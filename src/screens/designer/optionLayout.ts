import { StyleSheet } from 'react-native';

const PRICE_CHARACTER_WIDTH = 7.5;

/** Estimates the width that keeps the longest of the options' prices on one line. */
export function estimatePriceWidth(priceTexts: string[]): number {
  return Math.max(0, ...priceTexts.map(text => text.length)) * PRICE_CHARACTER_WIDTH;
}

/** Makes an option as tall as the row. */
export const optionStyles = StyleSheet.create({ option: { flexGrow: 1 } });
