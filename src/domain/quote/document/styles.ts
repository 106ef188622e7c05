import { PRINT_COLORS } from '../../documents';
import type { TextStyle } from '../../drawing';

const { ink, secondaryInk, accent, warning } = PRINT_COLORS;

export const TEXT_STYLES = {
  heading: { size: 7.5, color: accent, font: 'bold' },
  name: { size: 10.5, color: ink, font: 'bold' },
  body: { size: 9.5, color: ink },
  detail: { size: 8.5, color: secondaryInk },
  warning: { size: 8.5, color: warning, font: 'bold' },
} satisfies Record<string, TextStyle>;
