import { insetBox } from '../boxes';
import type { DrawingPalette } from '../drawing';
import type { PaperSize } from '../settings';
import { createSvgNode, type SvgNode, type SvgPicture, type ViewBox } from '../svg';
import { prefixSvgIds } from './svgReferences';

/** One landscape page, in points from its top left corner. */
export type PrintPage = SvgNode[];

export interface PrintDocument {
  title: string;
  paperSize: PaperSize;
  pages: PrintPage[];
}

export const PAPERS: Record<PaperSize, { label: string; widthPt: number; heightPt: number }> = {
  a4: { label: 'A4', widthPt: 842, heightPt: 595 },
  letter: { label: 'US Letter', widthPt: 792, heightPt: 612 },
};

export const POINTS_PER_MM = 72 / 25.4;

/** Office printers leave up to a quarter of an inch blank. */
const PAGE_MARGIN_PT = 20;

export const PRINT_COLORS = {
  paper: '#FFFFFF',
  ink: '#1D1B18',
  secondaryInk: '#5C574E',
  stone: '#F7F4EF',
  upstand: '#B9B5AD',
  accent: '#1F5447',
  accentMuted: '#E2EDE7',
  rule: '#D6CFC2',
  warning: '#8A4B08',
} satisfies DrawingPalette & Record<string, string>;

/** Returns the part of a page that every printer can print. */
export function getPrintableBox(paperSize: PaperSize): ViewBox {
  const { widthPt, heightPt } = PAPERS[paperSize];
  return insetBox({ x: 0, y: 0, width: widthPt, height: heightPt }, PAGE_MARGIN_PT);
}

export function formatPageNumber(pageNumber: number, pageCount: number): string {
  return `Page ${pageNumber} of ${pageCount}`;
}

/** Scales `picture` to cover `box` and crops it. `id` must be unique on the page. */
export function placePicture(picture: SvgPicture, box: ViewBox, id: string): SvgPicture {
  const { viewBox } = picture;
  const scale = Math.max(box.width / viewBox.width, box.height / viewBox.height);
  const x = box.x + box.width / 2 - (viewBox.x + viewBox.width / 2) * scale;
  const y = box.y + box.height / 2 - (viewBox.y + viewBox.height / 2) * scale;
  const transform = `translate(${x} ${y}) scale(${scale})`;
  return {
    viewBox: box,
    nodes: [
      createSvgNode('clipPath', { id }, [createSvgNode('rect', { ...box, rx: 3 })]),
      createSvgNode('g', { clipPath: `url(#${id})` }, [
        createSvgNode('g', { transform }, prefixSvgIds(picture.nodes, id)),
      ]),
    ],
  };
}

/** Returns `page` on its white paper, for a preview on screen. */
export function buildPagePicture(page: PrintPage, paperSize: PaperSize): SvgPicture {
  const { widthPt, heightPt } = PAPERS[paperSize];
  const viewBox = { x: 0, y: 0, width: widthPt, height: heightPt };
  const paper = createSvgNode('rect', { ...viewBox, fill: PRINT_COLORS.paper });
  return {
    viewBox,
    nodes: [paper, createSvgNode('g', { fontFamily: 'Helvetica, sans-serif' }, page)],
  };
}
