import { darkColors, lightColors } from './tokens';

const SURFACES = ['background', 'surface', 'surfaceMuted', 'accentMuted'] as const;
const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'warning', 'danger'] as const;

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface] as const)),
  ['textPrimary', 'surfaceRaised'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['warning', 'warningMuted'],
  ['danger', 'dangerMuted'],
] as const;

function calculateLuminance(colorHex: string) {
  const [red, green, blue] = [1, 3, 5]
    .map(index => parseInt(colorHex.slice(index, index + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...colorHexes: [string, string]) {
  const luminances = colorHexes.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme meets WCAG AA', (_name, colors) => {
  test.each(TEXT_PAIRS)('for %s text on %s', (text, surface) => {
    expect(calculateContrast(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['background', 'surface'] as const)('for a control outline on %s', surface => {
    expect(calculateContrast(colors.borderStrong, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});
