import { formatRectangle, roundCoordinate } from '../paths';

/** The fronts of a cabinet in mm, with x from its centre and y down from its upper edge. */
export interface FrontLayout {
  widthMm: number;
  heightMm: number;
  doorCount: number;
}

export interface FrontPaths {
  /** Gaps between fronts, and shadows inside panels. The front's outline clips them. */
  recesses: string;
  /** The centrelines of the handles. */
  handles: string;
  handleThicknessMm: number;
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

function formatHandle(xMm: number, yMm: number, widthMm: number, heightMm = 0): string {
  return `M${roundCoordinate(xMm - widthMm / 2)} ${yMm}l${widthMm} ${heightMm}`;
}

export function formatBarDoors(layout: FrontLayout): FrontPaths {
  return {
    recesses: formatDoorGaps(layout),
    handles: formatEach(listDoorCenters(layout), xMm => formatHandle(xMm, 108, 170)),
    handleThicknessMm: 14,
  };
}

export function formatDrawers(layout: FrontLayout): FrontPaths {
  const dividerY = Math.round(layout.heightMm / 2);
  return {
    recesses:
      formatDoorGaps(layout) +
      formatRectangle(-layout.widthMm, dividerY, 2 * layout.widthMm, GAP_MM + 1),
    handles: formatEach(
      listDoorCenters(layout),
      xMm => formatHandle(xMm, 104, 200) + formatHandle(xMm, dividerY + 100, 200),
    ),
    handleThicknessMm: 12,
  };
}

export function formatKnobDoors(layout: FrontLayout): FrontPaths {
  return {
    recesses: formatDoorGaps(layout),
    handles: formatEach(listLatchXs(layout, 52), xMm => formatHandle(xMm, 112, 1)),
    handleThicknessMm: 32,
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
    handles: formatEach(latchXsMm, xMm => formatHandle(xMm, 125, 0, 120)),
    handleThicknessMm: 13,
  };
}
