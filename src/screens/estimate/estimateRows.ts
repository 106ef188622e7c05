import type { CollectionRecords } from '../../domain/collection';
import { formatCoefficient } from '../../domain/decimalText';
import { formatMoney, formatMoneyDifference } from '../../domain/money';
import {
  calculateClientEstimate,
  calculateEstimate,
  calculateStoneArea,
  CHARGE_LABELS,
  describeCharge,
  formatQuantity,
  type ChargeKind,
} from '../../domain/pricing';
import { findProjectRecords, SINK_DOES_NOT_FIT_MESSAGE, type Project } from '../../domain/project';
import type { Settings } from '../../domain/settings';

const CHARGE_KINDS: ChargeKind[] = ['shade', 'edge', 'upstand', 'sink', 'cutout'];
const UNKNOWN_RECORD_TEXT = 'Not priced. It is not in the collection';

export interface EstimateRow {
  label: string;
  detail: string;
  /** Null for a line that does not apply to the project. */
  value: string | null;
  isOverridden?: boolean;
}

interface RowContext {
  project: Project;
  collection: CollectionRecords;
  settings: Settings;
}

function createAreaRow(project: Project): EstimateRow {
  const { topAreaM2, upstandAreaM2, areaM2 } = calculateStoneArea(project);
  const topText = `Top ${formatQuantity('shade', topAreaM2)}`;
  return {
    label: 'Stone area',
    detail: upstandAreaM2.gt(0)
      ? `${topText} + upstand ${formatQuantity('shade', upstandAreaM2)}`
      : topText,
    value: formatQuantity('shade', areaM2),
  };
}

function explainAbsentCharge(kind: ChargeKind, { project, collection }: RowContext): string {
  if (kind === 'shade' || kind === 'edge') {
    return UNKNOWN_RECORD_TEXT;
  }
  if (kind === 'upstand') {
    return 'No upstand';
  }
  if (project.sinkId === null) {
    return 'No sink';
  }
  if (kind === 'cutout') {
    return project.sinkMount === 'vessel'
      ? 'Not needed for a vessel sink'
      : 'Not priced without the sink';
  }
  return findProjectRecords(project, collection).sinkModel
    ? `Not priced. ${SINK_DOES_NOT_FIT_MESSAGE}`
    : UNKNOWN_RECORD_TEXT;
}

/** Lists every charge of the formula, also those that `lines` lacks. */
function createChargeRows<Line extends { kind: ChargeKind }>(
  lines: Line[],
  context: RowContext,
  describeLine: (line: Line) => { arithmetic: string; value: string; isOverridden?: boolean },
): EstimateRow[] {
  const { project, collection, settings } = context;
  return CHARGE_KINDS.map(kind => {
    const label = CHARGE_LABELS[kind];
    const line = lines.find(candidate => candidate.kind === kind);
    if (!line) {
      return { label, detail: explainAbsentCharge(kind, context), value: null };
    }
    const { arithmetic, ...fields } = describeLine(line);
    // The heading of the screen already names the shade.
    const detail =
      kind === 'shade'
        ? arithmetic
        : `${describeCharge(kind, project, collection, settings.displayUnit)} · ${arithmetic}`;
    return { label, detail, ...fields };
  });
}

function createClientRows(context: RowContext): EstimateRow[] {
  const { pricing } = context.settings;
  const { lines } = calculateClientEstimate(context.project, context.collection, pricing);
  return createChargeRows(lines, context, ({ kind, quantity, amount }) => ({
    arithmetic: `${kind === 'sink' || kind === 'cutout' ? 'Quantity ' : ''}${formatQuantity(kind, quantity)}`,
    value: formatMoney(amount, pricing.currency),
  }));
}

function createDealerRows(context: RowContext): EstimateRow[] {
  const { pricing } = context.settings;
  const { currency } = pricing;
  const { lines } = calculateEstimate(context.project, context.collection, pricing);
  const chargeRows = createChargeRows(
    lines.filter(line => line.kind !== 'coefficient'),
    context,
    ({ kind, quantity, unitPrice, amount, isOverridden }) => ({
      arithmetic: `${formatQuantity(kind, quantity)} × ${formatMoney(unitPrice, currency)}`,
      value: formatMoney(amount, currency),
      isOverridden,
    }),
  );
  const coefficientRows = lines
    .filter(line => line.kind === 'coefficient')
    .map(({ subtotal, coefficient, amount }) => ({
      label: 'Coefficient',
      detail: `${formatMoney(subtotal, currency)} ${formatCoefficient(coefficient)}`,
      value: formatMoneyDifference(amount, currency),
    }));
  return [...chargeRows, ...coefficientRows];
}

export function createEstimateRows(context: RowContext): EstimateRow[] {
  const createPriceRows = context.settings.isClientView ? createClientRows : createDealerRows;
  return [createAreaRow(context.project), ...createPriceRows(context)];
}
