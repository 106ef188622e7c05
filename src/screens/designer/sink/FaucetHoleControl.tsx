import type { ReactNode } from 'react';
import { InlineMessage } from '../../../components/InlineMessage';
import { SegmentedControl } from '../../../components/SegmentedControl';
import {
  buildCountertopGeometry,
  DRAIN_HOLE_DIAMETER_MM,
  FAUCET_HOLE_DIAMETER_MM,
  getFaucetHoleSpread,
} from '../../../domain/geometry';
import { formatLength, type DisplayUnit } from '../../../domain/length';
import {
  FAUCET_HOLE_PATTERN_LABELS,
  FAUCET_HOLE_PATTERNS,
  type FaucetHolePattern,
  type Project,
} from '../../../domain/project';
import { selectEditContext } from '../../../store/designer/selectors';
import { useAppSelector } from '../../../store/hooks';
import { GroupLabel } from '../GroupLabel';
import { useEditDesign } from '../useDesign';

const PATTERN_OPTIONS = FAUCET_HOLE_PATTERNS.map(value => ({
  value,
  label: FAUCET_HOLE_PATTERN_LABELS[value],
}));

function describePattern(pattern: FaucetHolePattern, unit: DisplayUnit): string {
  const diameter = `Ø${formatLength(FAUCET_HOLE_DIAMETER_MM, unit)}`;
  switch (pattern) {
    case 'none':
      return 'No holes, for a wall faucet or drilling on site.';
    case 'single':
      return `One ${diameter} hole behind each sink.`;
    default:
      return `Three ${diameter} holes, the outer ones ${formatLength(getFaucetHoleSpread(pattern), unit)} apart.`;
  }
}

export function FaucetHoleControl({ project }: { project: Project }): ReactNode {
  const { collection, displayUnit } = useAppSelector(selectEditContext);
  const editDesign = useEditDesign(project.id);
  const { sinkGroup } = buildCountertopGeometry(project, collection);
  return (
    <>
      <GroupLabel>Faucet holes</GroupLabel>
      <SegmentedControl
        label="Faucet holes"
        options={PATTERN_OPTIONS}
        value={project.faucetHolePattern}
        onChange={pattern => editDesign({ type: 'setFaucetHolePattern', pattern })}
      />
      {sinkGroup?.needsWallFaucet ? (
        <InlineMessage message="There is no room for these holes, so none will be cut." />
      ) : (
        <InlineMessage
          tone="neutral"
          message={describePattern(project.faucetHolePattern, displayUnit)}
        />
      )}
      {project.sinkMount === 'vessel' && (
        <InlineMessage
          tone="neutral"
          message={`A Ø${formatLength(DRAIN_HOLE_DIAMETER_MM, displayUnit)} drain hole is cut under each bowl.`}
        />
      )}
    </>
  );
}
