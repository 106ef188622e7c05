import { formatEllipse, formatRectangle, formatRoundedRectangle } from '../paths';

/** The fronts of a cabinet in mm, with x from its centre and y down from its upper edge. */
export interface FrontLayout {
  widthMm: number;
  heightMm: number;
  doorCount: number;
}

export interface FrontPaths {
  /** Gaps between fronts and the shadows of handles. */
  recesses: string;
  handles: string;
  /** Sunken panels. */
  panels?: string;
}

const GAP_MM = 5;
const SHAKER_RAIL_MM = 58;

function listDoorCenters({ widthMm, doorCount }: FrontLayout): number[] {
  return Array.from(
    { length: doorCount },
    (_, index) => widthMm * ((index + 0.5) / doorCount - 0.5),
  );
}

function formatDoorGaps(layout: FrontLayout): string {
  const halfDoorMm = layout.widthMm / layout.doorCount / 2;
  return listDoorCenters(layout)
    .slice(1)
    .map(xMm => formatRectangle(xMm - halfDoorMm - GAP_MM / 2, 0, GAP_MM, layout.heightMm))
    .join('');
}

/** Doors open in pairs, so their handles stand beside the gap between the two. */
function listLatchXs(layout: FrontLayout, insetMm: number): number[] {
  const reachMm = layout.widthMm / layout.doorCount / 2 - insetMm;
  return listDoorCenters(layout).map((xMm, index) => {
    const isUnpaired = index === layout.doorCount - 1 && index > 0;
    return xMm + (index % 2 === 0 && !isUnpaired ? reachMm : -reachMm);
  });
}

function formatEach(xsMm: number[], format: (xMm: number) => string): string {
  return xsMm.map(format).join('');
}

export function formatBarDoors(layout: FrontLayout): FrontPaths {
  const xsMm = listDoorCenters(layout);
  return {
    recesses:
      formatDoorGaps(layout) + formatEach(xsMm, xMm => formatRectangle(xMm - 84, 98, 178, 8)),
    handles: formatEach(xsMm, xMm => formatRoundedRectangle(xMm - 90, 84, 180, 14, 5)),
  };
}

export function formatDrawers(layout: FrontLayout): FrontPaths {
  const { widthMm, heightMm } = layout;
  const xsMm = listDoorCenters(layout);
  const dividerY = Math.round(heightMm * 0.46);
  const formatPulls = (offsetMm: number, thicknessMm: number): string =>
    formatEach(xsMm, xMm =>
      [Math.round(dividerY * 0.45), dividerY + 62]
        .map(y => formatRectangle(xMm - 105 + offsetMm / 3, y + offsetMm, 210, thicknessMm))
        .join(''),
    );
  return {
    recesses:
      formatDoorGaps(layout) +
      formatRectangle(-widthMm / 2, dividerY, widthMm, GAP_MM + 1) +
      formatPulls(10, 8),
    handles: formatPulls(0, 10),
  };
}

export function formatKnobDoors(layout: FrontLayout): FrontPaths {
  const xsMm = listLatchXs(layout, 52);
  return {
    recesses: formatDoorGaps(layout) + formatEach(xsMm, xMm => formatEllipse(xMm + 3, 112, 16)),
    handles: formatEach(xsMm, xMm => formatEllipse(xMm, 106, 17)),
  };
}

export function formatShakerDoors(layout: FrontLayout): FrontPaths {
  const panelWidthMm = layout.widthMm / layout.doorCount - 2 * SHAKER_RAIL_MM;
  const panelTopMm = SHAKER_RAIL_MM + 16;
  const panelHeightMm = layout.heightMm - panelTopMm - SHAKER_RAIL_MM;
  const panelXsMm = listDoorCenters(layout).map(xMm => xMm - panelWidthMm / 2);
  const latchXsMm = listLatchXs(layout, SHAKER_RAIL_MM / 2 + 2);
  const panelShadows = formatEach(
    panelXsMm,
    xMm =>
      formatRectangle(xMm, panelTopMm, panelWidthMm, 8) +
      formatRectangle(xMm, panelTopMm + 8, 5, panelHeightMm - 8),
  );
  return {
    panels: formatEach(panelXsMm, xMm =>
      formatRectangle(xMm, panelTopMm, panelWidthMm, panelHeightMm),
    ),
    recesses: formatDoorGaps(layout) + panelShadows,
    handles: formatEach(latchXsMm, xMm => formatRoundedRectangle(xMm - 6, 120, 12, 130, 5)),
  };
}
