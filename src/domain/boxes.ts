import type { ViewBox } from './svg';

export function createBox(left: number, top: number, right: number, bottom: number): ViewBox {
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function getRight(box: ViewBox): number {
  return box.x + box.width;
}

export function getBottom(box: ViewBox): number {
  return box.y + box.height;
}

export function padBox(box: ViewBox, horizontal: number, vertical = horizontal): ViewBox {
  return createBox(
    box.x - horizontal,
    box.y - vertical,
    getRight(box) + horizontal,
    getBottom(box) + vertical,
  );
}

export function insetBox({ x, y, width, height }: ViewBox, inset: number): ViewBox {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

/** Grows `box` around its centre until each side is at least `minSize`. */
export function growBox(box: ViewBox, minSize: number): ViewBox {
  return padBox(box, Math.max(0, minSize - box.width) / 2, Math.max(0, minSize - box.height) / 2);
}

export function uniteBoxes(boxes: readonly ViewBox[]): ViewBox {
  return createBox(
    Math.min(...boxes.map(box => box.x)),
    Math.min(...boxes.map(box => box.y)),
    Math.max(...boxes.map(getRight)),
    Math.max(...boxes.map(getBottom)),
  );
}

/** The result has no area when the boxes do not overlap. */
export function intersectBoxes(first: ViewBox, second: ViewBox): ViewBox {
  const left = Math.max(first.x, second.x);
  const top = Math.max(first.y, second.y);
  return createBox(
    left,
    top,
    Math.max(left, Math.min(getRight(first), getRight(second))),
    Math.max(top, Math.min(getBottom(first), getBottom(second))),
  );
}

export function containsPoint(box: ViewBox, [x, y]: readonly [number, number]): boolean {
  return x >= box.x && x <= getRight(box) && y >= box.y && y <= getBottom(box);
}

export function roundUpToStep(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}

/** Moves each side of `box` outwards to a multiple of `step`. */
export function roundBoxOut(box: ViewBox, step: number): ViewBox {
  return createBox(
    -roundUpToStep(-box.x, step),
    -roundUpToStep(-box.y, step),
    roundUpToStep(getRight(box), step),
    roundUpToStep(getBottom(box), step),
  );
}
