import { describe, expect, test } from '@jest/globals';

import palettes from './colors.json';

/** WCAG 2 relative luminance of a #RRGGBB color. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['text', 'textSecondary', 'accent', 'error'];
const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => [
    [role, 'background'],
    [role, 'surface'],
  ]),
  ['onAccent', 'accent'],
  ['warningText', 'warningSurface'],
];

describe.each(['light', 'dark'])('the %s scheme', (scheme) => {
  const colors = palettes[scheme];

  test.each(TEXT_PAIRS)('has a contrast of 4.5 for %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(TEXT_ROLES)('has a contrast of 4.5 for %s on the result card', (role) => {
    expect(getContrastRatio(palettes.dark[role], colors.resultSurface)).toBeGreaterThanOrEqual(4.5);
  });

  test('has a contrast of 3 for slider and switch tracks', () => {
    expect(getContrastRatio(colors.track, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
