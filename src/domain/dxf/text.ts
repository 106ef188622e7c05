import { point3d, type DxfWriter } from '@tarikjabiri/dxf';

export const TEXT_HEIGHT_MM = 14;

/** CAD programs refuse a longer TEXT value. */
const MAX_TEXT_LENGTH = 250;
/** The first character of `%%d`, `%<field>%`, `\U+0041`, `\M+1XXXX` and `^J`. */
const CONTROL_SEQUENCE_START = /%(?=[%<])|\\(?=[UM]\+)|\^/gi;

/**
 * The library writes `text` as it is. A line break would start a new group and corrupt the file,
 * and a CAD program would interpret a control sequence, which a space after its start prevents.
 * The file's version, AutoCAD 2007, is UTF-8, so letters of every script need no escape.
 */
export function addText(writer: DxfWriter, text: string, xMm: number, yMm: number): void {
  const plainText = text
    .replace(/[\p{Cc}\u2028\u2029]+/gu, ' ')
    .replace(CONTROL_SEQUENCE_START, '$& ');
  const value = Array.from(plainText).slice(0, MAX_TEXT_LENGTH).join('');
  writer.addText(point3d(xMm, yMm), TEXT_HEIGHT_MM, value);
}
