import type { Scenario } from '../scenario';
import { CATALOG_SCENARIOS } from './catalog';
import { DESIGNER_SCENARIOS } from './designer';
import { DOCUMENT_SCENARIOS } from './documents';
import { PROJECT_SCENARIOS } from './projects';
import { QUOTE_SCENARIOS } from './quotes';
import { SETTINGS_SCENARIOS } from './settings';

/** An area's scenarios share a contact sheet. */
export const SCENARIOS_BY_AREA: Record<string, Scenario[]> = {
  projects: PROJECT_SCENARIOS,
  designer: DESIGNER_SCENARIOS,
  catalog: CATALOG_SCENARIOS,
  documents: DOCUMENT_SCENARIOS,
  quotes: QUOTE_SCENARIOS,
  settings: SETTINGS_SCENARIOS,
};
