/** The luminance at which black and white have the same WCAG contrast. */
const MIDDLE_LUMINANCE = 0.179;

/** Returns the red, green and blue of `#RRGGBB`, each from 0 to 255. */
export function parseColorChannels(colorHex: string): number[] {
  return [1, 3, 5].map(index => parseInt(colorHex.slice(index, index + 2), 16));
}

/** WCAG's relative luminance, from 0 for black to 1 for white. */
export function calculateLuminance(colorHex: string): number {
  const [red = 0, green = 0, blue = 0] = parseColorChannels(colorHex)
    .map(channel => channel / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function isDarkColor(colorHex: string): boolean {
  return calculateLuminance(colorHex) < MIDDLE_LUMINANCE;
}
