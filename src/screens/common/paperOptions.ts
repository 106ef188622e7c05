import { PAPERS } from '../../domain/documents';
import { paperSizeSchema } from '../../domain/settings';

export const PAPER_OPTIONS = paperSizeSchema.options.map(value => ({
  value,
  label: PAPERS[value].label,
}));
