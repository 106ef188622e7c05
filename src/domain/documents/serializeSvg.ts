import { formatViewBox, type SvgAttributes, type SvgNode, type SvgPicture } from '../svg';

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
/** SVG hyphenates its presentation attributes, and spells these in camel case. */
const CAMEL_CASE_ATTRIBUTES = new Set([
  'clipPathUnits',
  'gradientTransform',
  'gradientUnits',
  'preserveAspectRatio',
  'spreadMethod',
]);

export function escapeMarkup(text: string): string {
  return text.replace(/[&<>"]/g, character => ENTITIES[character] ?? character);
}

function serializeAttributes(attributes: SvgAttributes): string {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => {
      const markupName = CAMEL_CASE_ATTRIBUTES.has(name)
        ? name
        : name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
      return ` ${markupName}="${escapeMarkup(String(value))}"`;
    })
    .join('');
}

function serializeNodes(nodes: readonly SvgNode[]): string {
  return nodes
    .map(({ tag, attributes, children }) => {
      const content =
        typeof children === 'string' ? escapeMarkup(children) : serializeNodes(children);
      return `<${tag}${serializeAttributes(attributes)}>${content}</${tag}>`;
    })
    .join('');
}

/** Writes an `svg` element. All text and attribute values are escaped. */
export function serializeSvg({ viewBox, nodes }: SvgPicture): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${formatViewBox(viewBox)}">${serializeNodes(nodes)}</svg>`;
}
