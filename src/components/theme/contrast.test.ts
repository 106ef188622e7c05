import { calculateLuminance } from '../../domain/color';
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
