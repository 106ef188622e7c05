/** The two readings of typed digits. They differ only for text such as `1,200` or `1.200`. */
interface NumberReadings {
  /** A decimal string, with a lone separator read as the decimal point. */
  asDecimal: string;
  /** Set when the lone separator could be a thousands separator instead. */
  asGrouped: string | null;
}

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_PATTERNS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  // Indian grouping: 1,20,000.50
  /^([1-9]\d?(?:,\d{2})+,\d{3})(?:\.(\d*))?$/,
];

/** Reads an unsigned number with any usual separators. Returns null for other text. */
export function parseNumberText(text: string): NumberReadings | null {
  const numberText = text.replace(/\s+/g, ' ').trim();
  const match = [UNGROUPED_PATTERN, ...GROUPED_PATTERNS]
    .map(pattern => pattern.exec(numberText))
    .find(Boolean);
  if (!match || !/\d/.test(numberText)) {
    return null;
  }
  const [, integerText = '', fractionDigits = ''] = match;
  const integerDigits = integerText.replace(/\D/g, '') || '0';
  return {
    asDecimal: fractionDigits ? `${integerDigits}.${fractionDigits}` : integerDigits,
    asGrouped: AMBIGUOUS_PATTERN.test(numberText) ? integerDigits + fractionDigits : null,
  };
}
