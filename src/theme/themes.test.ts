import { themes } from './themes';
import { fixedColors } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function computeLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return sum + weight * linear;
  }, 0);
}

function findIllegiblePairs(foregrounds: readonly string[], backgrounds: readonly string[]) {
  const pairs = foregrounds.flatMap((text) => backgrounds.map((background) => [text, background]));
  return pairs.filter((pair) => {
    const luminances = pair.map((color) => computeLuminance(color) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_TEXT_CONTRAST;
  });
}

describe.each(['dark', 'light'] as const)('the %s scheme', (scheme) => {
  it.each(['write', 'radio', 'profile'] as const)('has legible text in the %s area', (area) => {
    const { colors, heroGradient } = themes[scheme][area];
    const { text, textSecondary, primaryText, accent, success, error } = colors;
    const surfaces = [colors.background, colors.surface, colors.backdrop];

    expect(findIllegiblePairs([success, error], surfaces)).toEqual([]);
    expect(
      findIllegiblePairs(
        [text, textSecondary, primaryText, accent],
        [...surfaces, colors.surfaceRaised, ...heroGradient],
      ),
    ).toEqual([]);
  });
});

it('has legible text on buttons, awards and avatars', () => {
  const { actionGradient, awards, goldGradient, ink, pastels } = fixedColors;

  expect(
    findIllegiblePairs(
      [ink],
      [...actionGradient, ...goldGradient, ...Object.values(pastels), ...Object.values(awards)],
    ),
  ).toEqual([]);
});
