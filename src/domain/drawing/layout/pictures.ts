import { getBottom, uniteBoxes } from '../../boxes';
import { createSvgNode, type SvgNode, type SvgPicture, type ViewBox } from '../../svg';

// Layout composes `SvgPicture` values whose `viewBox` is the bounding box of their nodes.

export function createPicture(viewBox: ViewBox, nodes: SvgNode[] = []): SvgPicture {
  return { viewBox, nodes };
}

/** Draws `pictures`, which must not be empty, over each other where they are. */
export function mergePictures(pictures: readonly SvgPicture[]): SvgPicture {
  return {
    viewBox: uniteBoxes(pictures.map(picture => picture.viewBox)),
    nodes: pictures.flatMap(picture => picture.nodes),
  };
}

export function translatePicture(picture: SvgPicture, deltaX: number, deltaY: number): SvgPicture {
  const { viewBox, nodes } = picture;
  return {
    viewBox: { ...viewBox, x: viewBox.x + deltaX, y: viewBox.y + deltaY },
    nodes: [createSvgNode('g', { transform: `translate(${deltaX} ${deltaY})` }, nodes)],
  };
}

/** Puts the top left corner of `picture` at (`x`, `y`). */
export function movePicture(picture: SvgPicture, x: number, y: number): SvgPicture {
  return translatePicture(picture, x - picture.viewBox.x, y - picture.viewBox.y);
}

/** Puts each picture `gap` below the previous one, from y = 0, and keeps its x. */
export function stackPictures(pictures: readonly SvgPicture[], gap: number): SvgPicture {
  let y = 0;
  return mergePictures(
    pictures.map(picture => {
      const movedPicture = movePicture(picture, picture.viewBox.x, y);
      y = getBottom(movedPicture.viewBox) + gap;
      return movedPicture;
    }),
  );
}

/** Returns the layout of the first candidate that fits, or that of the last when none does. */
export function findFittingLayout<Candidate, Layout>(
  [candidate, ...otherCandidates]: readonly Candidate[],
  buildLayout: (candidate: Candidate) => Layout,
  fits: (layout: Layout) => boolean,
): Layout {
  if (candidate === undefined) {
    throw new RangeError('candidates must not be empty');
  }
  const layout = buildLayout(candidate);
  return fits(layout) || otherCandidates.length === 0
    ? layout
    : findFittingLayout(otherCandidates, buildLayout, fits);
}
