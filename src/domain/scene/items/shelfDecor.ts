import type { SvgNode } from '../../svg';
import { createLightStop } from '../lighting';
import { ACROSS, type Painter } from '../painter';
import {
  fillPath,
  formatEllipse,
  formatRectangle,
  formatRoundedRectangle,
  strokePath,
} from '../paths';

// Each object stands with its centre at (x, y), in mm with y down.

const LEAF_COLOR = '#5d7f62';

/** Fills a round body, with the light across it. */
function paintRoundBody(painter: Painter, d: string, color: string, opacity?: number): SvgNode[] {
  return [
    fillPath(d, color, opacity),
    ...painter.paintDetails(() => [
      fillPath(
        d,
        painter.defineLinear('round', ACROSS, [
          createLightStop(0, 0.1),
          createLightStop(0.25, 0.3),
          createLightStop(1, -0.28),
        ]),
      ),
    ]),
  ];
}

export function paintVase(painter: Painter, x: number, y: number): SvgNode[] {
  // prettier-ignore
  const leaves = [[-14, 122], [-40, 134], [-26, 156], [-54, 166], [-46, 190], [18, 128], [2, 152], [30, 160], [14, 184], [40, 192]] as const;
  return [
    ...painter.paintDetails(() => [
      strokePath(`M${x} ${y - 90}q-28 -40 -46 -100M${x} ${y - 90}q12 -50 32 -100`, '#4b5f46', 3),
    ]),
    fillPath(
      leaves.map(([dx, rise]) => formatEllipse(x + dx, y - rise, 13, 10)).join(''),
      LEAF_COLOR,
    ),
    ...paintRoundBody(
      painter,
      `M${x - 13} ${y - 100}h26c-2 26 26 34 26 64c0 20 -10 36 -20 36h-38c-10 0 -20 -16 -20 -36c0 -30 28 -38 26 -64z`,
      '#efe8dc',
    ),
  ];
}

export function paintPumpBottle(painter: Painter, x: number, y: number, color: string): SvgNode[] {
  return [
    ...paintRoundBody(painter, formatRoundedRectangle(x - 26, y - 112, 52, 112, 18, 6), color),
    ...painter.paintDetails(() => [
      fillPath(formatRectangle(x - 18, y - 72, 36, 46), '#f3eee3'),
      fillPath(`M${x - 10} ${y - 110}v-16h6v-14h-22v-9h36v9h-6v14h6v16z`, '#1f1f20'),
    ]),
  ];
}

export function paintJar(
  painter: Painter,
  x: number,
  y: number,
  color: string,
  lidColor: string,
): SvgNode[] {
  return [
    ...paintRoundBody(painter, formatRoundedRectangle(x - 30, y - 50, 60, 50, 4, 9), color),
    ...painter.paintDetails(() => [
      fillPath(formatRoundedRectangle(x - 31, y - 62, 62, 15, 4), lidColor),
    ]),
  ];
}

export function paintReedDiffuser(painter: Painter, x: number, y: number): SvgNode[] {
  const reeds = [-34, -12, 10, 32].map(dx => `M${x - dx / 5} ${y - 30}L${x + dx} ${y - 172}`);
  return [
    strokePath(reeds.join(''), '#6b5236', 3),
    ...paintRoundBody(
      painter,
      `M${x - 11} ${y - 86}h22v14q22 4 22 22v44q0 6 -6 6h-54q-6 0 -6 -6v-44q0 -18 22 -22z`,
      '#d9a877',
      0.92,
    ),
  ];
}

export function paintTowels(painter: Painter, x: number, y: number): SvgNode[] {
  const colors = ['#cbbba4', '#f4f0e8', '#e4dccd'];
  const folds = colors.map((_, index) => `M${x - 52} ${y - 17 - index * 34}h${126 - index * 4}`);
  return [
    ...colors.map((color, index) =>
      fillPath(
        formatRoundedRectangle(x - 78 + index * 3, y - 34 * (index + 1), 156 - index * 6, 34, 16),
        color,
      ),
    ),
    ...painter.paintDetails(() => [
      strokePath(folds.join(''), '#6b5a44', 2.5, { strokeOpacity: 0.3 }),
    ]),
  ];
}

export function paintPottedPlant(painter: Painter, x: number, y: number): SvgNode[] {
  // prettier-ignore
  const tips = [[-62, 52], [-44, 88], [-16, 108], [14, 112], [42, 90], [62, 56]] as const;
  const formatLeaves = (parity: number): string =>
    tips
      .filter((_, index) => index % 2 === parity)
      .map(
        ([dx, rise]) =>
          `M${x} ${y - 58}q${dx * 0.3 - 24} ${-rise * 0.7} ${dx} ${-rise}q${20 - dx * 0.3} ${rise * 0.6} ${-dx} ${rise}z`,
      )
      .join('');
  return [
    fillPath(formatLeaves(0), '#44664c'),
    fillPath(formatLeaves(1), '#6f9470'),
    ...paintRoundBody(painter, `M${x - 38} ${y - 68}h76l-9 68h-58z`, '#c58a68'),
  ];
}
