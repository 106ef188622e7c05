import type { ReactNode } from 'react';
import { formatDimension, UNIT_NOTES, type Drawing } from '../../domain/drawing';
import { formatSize } from '../../domain/length';
import { ListRow } from '../ListRow';
import { ListSection } from '../ListSection';

function appendMetricValue(value: string, metricValue: string | null): string {
  return metricValue === null ? value : `${value}\n[${metricValue}]`;
}

export function DrawingTables({ drawing }: { drawing: Drawing }): ReactNode {
  const { displayUnit, specification, parts, centers } = drawing;
  // No-break spaces keep `42 5/8" [1082]` on one line.
  const formatMm = (lengthMm: number): string =>
    formatDimension(lengthMm, displayUnit).replaceAll(' ', '\u00a0');
  return (
    <>
      <ListSection title={drawing.projectName} footer={UNIT_NOTES[displayUnit]}>
        {specification.map(({ label, value, metricValue }) => (
          <ListRow
            key={label}
            title={label}
            titleTone="secondary"
            value={appendMetricValue(value, metricValue)}
          />
        ))}
      </ListSection>
      <ListSection title="Parts" footer="Finished size: length × width × thickness.">
        {parts.map(({ name, lengthMm, widthMm, thicknessMm }) => {
          const sizeMm = [lengthMm, widthMm, thicknessMm];
          const metricValue = displayUnit === 'mm' ? null : formatSize(sizeMm, 'mm');
          return (
            <ListRow
              key={name}
              title={name}
              titleTone="secondary"
              value={appendMetricValue(formatSize(sizeMm, displayUnit), metricValue)}
            />
          );
        })}
      </ListSection>
      {centers.length > 0 && (
        <ListSection title="Centres">
          {centers.map(({ label, xsMm, yMm }) => (
            <ListRow
              key={label}
              title={label}
              subtitle={`From the left end: ${xsMm.map(formatMm).join(', ')}\nFrom the front edge: ${formatMm(yMm)}`}
            />
          ))}
        </ListSection>
      )}
    </>
  );
}
