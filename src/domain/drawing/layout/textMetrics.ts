export interface TextStyle {
  size: number;
  color: string;
  /** `display` is the serif face of titles. */
  font?: 'regular' | 'bold' | 'display';
}

export const LINE_HEIGHT_EM = 1.25;

/** A phone substitutes its own fonts, which may be this much wider than Helvetica. */
const WIDTH_SAFETY_FACTOR = 1.15;

/** Characters, and the upper bound of their advance in Helvetica, in em: regular, then bold. */
const WIDTH_CLASSES: [string, number, number][] = [
  ["ijl'|’‘", 0.26, 0.28],
  [' !,./:;I[\\]ft·', 0.28, 0.34],
  ['"()*-`r{}²“”', 0.39, 0.5],
  ['Jcksvxyzгзкстух', 0.5, 0.56],
  ['0123456789#$?_–«»€£', 0.56, 0.62],
  ['Labdeghnopqu', 0.56, 0.62],
  ['+<=>^~×FTZабвдеилнопрцчъьэя', 0.63, 0.64],
  ['&ABCDEHKNPRSUVXYw', 0.73, 0.78],
  ['GOQØАБВГДЕЗИКЛНОПРСТУХЦЧЬЭЯ', 0.78, 0.78],
  ['%MmжмфшщыюМФЪ', 0.89, 0.89],
  ['@W—…ЖШЩЫЮ', 1.02, 1.04],
];
const WIDTHS_BY_CHARACTER = new Map(
  WIDTH_CLASSES.flatMap(([characters, regularEm, boldEm]) =>
    Array.from(characters, character => [character, { regularEm, boldEm }] as const),
  ),
);
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/;
const FULL_WIDTH_EM = 1;
const EMOJI_WIDTH_EM = 1.3;

/** A space at which a line may break: not inside `22 1/2"`, `300 mm` or `48" [1219]`. */
const BREAK_PATTERN = / (?!\d+\/\d+"|mm\b|\[\d)/;

function getCharacterWidthEm(character: string, font: TextStyle['font'] = 'regular'): number {
  const widths = WIDTHS_BY_CHARACTER.get(character);
  if (widths) {
    return font === 'regular' ? widths.regularEm : widths.boldEm;
  }
  if (COMBINING_MARK_PATTERN.test(character)) {
    return 0;
  }
  return character.length > 1 ? EMOJI_WIDTH_EM : FULL_WIDTH_EM;
}

/** Returns the width to keep free for `text`, which allows for a wider font. */
export function measureTextWidth(text: string, style: TextStyle): number {
  const widthEm = Array.from(text.normalize('NFD')).reduce(
    (sum, character) => sum + getCharacterWidthEm(character, style.font),
    0,
  );
  return widthEm * style.size * WIDTH_SAFETY_FACTOR;
}

function fillLines(
  pieces: readonly string[],
  separator: string,
  fits: (line: string) => boolean,
): string[] {
  const lines: string[] = [];
  for (const piece of pieces) {
    const extendedLine = `${lines[lines.length - 1]}${separator}${piece}`;
    if (lines.length > 0 && fits(extendedLine)) {
      lines[lines.length - 1] = extendedLine;
    } else if (fits(piece) || separator === '') {
      lines.push(piece);
    } else {
      lines.push(...fillLines(Array.from(piece), '', fits));
    }
  }
  return lines;
}

/**
 * Breaks `text` at newlines and spaces, and inside a word wider than `maxWidth`, which is how
 * Chinese wraps. Text beyond `maxLineCount` is replaced by an ellipsis.
 */
export function wrapText(
  text: string,
  style: TextStyle,
  maxWidth: number,
  maxLineCount = Infinity,
): string[] {
  const fits = (line: string): boolean => measureTextWidth(line, style) <= maxWidth;
  const lines = text
    .split(/\r?\n/)
    .flatMap(paragraph => fillLines(paragraph.split(BREAK_PATTERN), ' ', fits));
  if (lines.length <= maxLineCount) {
    return lines;
  }
  const lastCharacters = Array.from(lines[maxLineCount - 1] ?? '');
  const [lastLine = ''] = fillLines(lastCharacters, '', line => fits(`${line}…`));
  return [...lines.slice(0, maxLineCount - 1), `${lastLine}…`];
}
