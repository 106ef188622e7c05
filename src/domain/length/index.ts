export {
  formatLength,
  formatLengthNumber,
  formatLengthRange,
  formatLengthValue,
  formatSize,
  preventBreaksInLengths,
} from './format';
export {
  createLengthFieldSchema,
  readLengthInput,
  replaceInchFraction,
  stepLength,
  type LengthLimits,
} from './input';
export { parseLength } from './parse';
export type { DisplayUnit } from './units';
