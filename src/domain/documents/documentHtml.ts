import { createSvgNode, flattenSvgNodes, type SvgNode } from '../svg';
import { PAPERS, type PrintDocument } from './page';
import { escapeMarkup, serializeSvg } from './serializeSvg';
import { mapSvgNodes, prefixSvgIds } from './svgReferences';

/** A page's picture ends this far above the paper's edge, so rounding cannot add a blank page. */
const PAGE_HEIGHT_TOLERANCE_PT = 6;

// WebKit prints 1.25 CSS pixels to a point and Chromium 1.33, so absolute units would be 7% off on
// iOS. A picture that takes the page's full width is at true scale in both.
const STYLE_SHEET = [
  '@page{margin:0}',
  'html,body{margin:0;-webkit-text-size-adjust:none}',
  'body{font-family:Helvetica,Arial,sans-serif;text-rendering:geometricPrecision}',
  'body{font-variant-ligatures:none}',
  'body>svg{position:absolute;width:0;height:0}',
  'section>svg{display:block;width:100%;height:auto}',
  'section+section{page-break-before:always}',
].join('');
const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** Lists each image reference of the document once. */
export function listImageReferences({ pages }: PrintDocument): string[] {
  const images = flattenSvgNodes(pages.flat()).filter(node => node.tag === 'image');
  return [...new Set(images.map(image => String(image.attributes.href)))];
}

/**
 * Writes the HTML that the PDF renderer prints. `dataUris` maps image references to their data.
 * An image is stretched to its node's size; one without data is left out, and the colour beneath
 * it shows.
 */
export function buildDocumentHtml(
  document: PrintDocument,
  dataUris: ReadonlyMap<string, string>,
): string {
  const references = [...dataUris.keys()];
  const symbols = [...dataUris.values()].map(
    (dataUri, index) =>
      `<symbol id="image-${index}" viewBox="0 0 100 100" preserveAspectRatio="none">` +
      `<image width="100" height="100" preserveAspectRatio="none" href="${escapeMarkup(dataUri)}"/>` +
      '</symbol>',
  );
  const replaceImage = (node: SvgNode): SvgNode => {
    if (node.tag !== 'image') {
      return node;
    }
    const index = references.indexOf(String(node.attributes.href));
    return index < 0
      ? createSvgNode('g')
      : createSvgNode('use', { ...node.attributes, href: `#image-${index}` });
  };
  const { widthPt, heightPt } = PAPERS[document.paperSize];
  const viewBox = { x: 0, y: 0, width: widthPt, height: heightPt - PAGE_HEIGHT_TOLERANCE_PT };
  const sections = document.pages.map((page, index) => {
    const nodes = mapSvgNodes(prefixSvgIds(page, `page-${index}`), replaceImage);
    return `<section>${serializeSvg({ viewBox, nodes })}</section>`;
  });
  return (
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">' +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    `<title>${escapeMarkup(document.title)}</title><style>${STYLE_SHEET}</style></head>` +
    `<body><svg>${symbols.join('')}</svg>${sections.join('')}</body></html>`
  );
}
