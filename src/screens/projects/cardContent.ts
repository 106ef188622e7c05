import type { Severity } from '../../components/severity';
import { findRecord, type Shade } from '../../domain/collection';
import type { EditContext } from '../../domain/edits';
import { formatSize } from '../../domain/length';
import { formatMoney } from '../../domain/money';
import { calculateTotal, type PricingSettings } from '../../domain/pricing';
import { getBlockingMessage, getDiscontinuedMessages, type Project } from '../../domain/project';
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
  const fitTitles = listFitWarnings(project, context).map(warning => warning.title);
  const warningLabels = [
    ...getDiscontinuedMessages(project, context.collection),
    ...(fitTitles.length > 1 ? [`${fitTitles.length} fit warnings`] : fitTitles),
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
  // Non-breaking spaces keep the size on one line.
  const size = formatSize([project.lengthMm, project.depthMm], displayUnit).replace(/ /g, '\u00a0');
  return {
    shade,
    details: `${shade?.name ?? 'Unknown shade'} · ${size}`,
    total: formatMoney(calculateTotal(project, collection, pricing), pricing.currency),
    badges: listBadges(project, context),
  };
}
