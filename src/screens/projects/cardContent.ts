import type { Severity } from '../../components/severity';
import { findRecord, type Shade } from '../../domain/collection';
import { formatCount } from '../../domain/count';
import type { EditContext } from '../../domain/edits';
import { formatMoney } from '../../domain/money';
import { calculateTotal, type PricingSettings } from '../../domain/pricing';
import {
  formatPlanSize,
  getBlockingMessage,
  getDiscontinuedMessages,
  type Project,
} from '../../domain/project';
import { listFitWarnings } from '../../domain/warnings';

interface CardBadge {
  label: string;
  tone: Severity;
}

interface CardContent {
  shade: Shade | undefined;
  details: string;
  total: string;
  badges: CardBadge[];
}

function listBadges(project: Project, context: EditContext): CardBadge[] {
  const blockingMessage = getBlockingMessage(project, context.collection);
  const fitWarningCount = listFitWarnings(project, context).length;
  const warningLabels = [
    ...getDiscontinuedMessages(project, context.collection),
    ...(fitWarningCount > 0 ? [formatCount(fitWarningCount, 'fit warning')] : []),
  ];
  const badges = warningLabels.map((label): CardBadge => ({ label, tone: 'warning' }));
  return blockingMessage ? [{ label: blockingMessage, tone: 'danger' }, ...badges] : badges;
}

export function getCardContent(
  project: Project,
  context: EditContext,
  pricing: PricingSettings,
): CardContent {
  const { collection, displayUnit } = context;
  const shade = findRecord(collection.shades, project.shadeId);
  const size = formatPlanSize(project, displayUnit);
  return {
    shade,
    details: `${shade?.name ?? 'Unknown shade'} · ${size}`,
    total: formatMoney(calculateTotal(project, collection, pricing), pricing.currency),
    badges: listBadges(project, context),
  };
}
