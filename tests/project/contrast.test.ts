import { DARK_COLORS, LIGHT_COLORS, type Colors } from '@/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

type ColorPair = [name: string, foreground: string, background: string];

/** Relative luminance of "#RRGGBB", as WCAG 2 defines it. */
function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const value = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(foreground: string, background: string) {
  const luminances = [getLuminance(foreground), getLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listTextPairs(colors: Colors): ColorPair[] {
  const surfaces = ['background', 'card', 'subtle', 'inset'] as const;
  const texts = ['text', 'textSecondary', 'primary', 'rightEar', 'leftEar'] as const;
  return [
    ...texts.flatMap((text) =>
      surfaces.map((surface): ColorPair => [
        `${text} on ${surface}`,
        colors[text],
        colors[surface],
      ]),
    ),
    ...Object.entries(colors.tones).flatMap(([tone, { foreground, background }]): ColorPair[] => [
      ...surfaces.map((surface): ColorPair => [
        `${tone} tone on ${surface}`,
        foreground,
        colors[surface],
      ]),
      [`${tone} tone on its tint`, foreground, background],
      [`text on ${tone} tint`, colors.text, background],
      [`textSecondary on ${tone} tint`, colors.textSecondary, background],
      [`onPrimary on ${tone} tone`, colors.onPrimary, foreground],
    ]),
    ['text on raised', colors.text, colors.raised],
    ['onHero on hero', colors.onHero, colors.hero],
    ['onHeroSecondary on hero', colors.onHeroSecondary, colors.hero],
  ];
}

function listGraphicPairs(colors: Colors): ColorPair[] {
  return [
    ['accent on hero', colors.accent, colors.hero],
    ['the phone calls icon', colors.onHero, colors.phoneCalls],
    ['the thumb of a switch that is off', colors.textSecondary, colors.border],
    ['the border of an input', colors.inputBorder, colors.card],
  ];
}

test('black on white has the maximum contrast of 21', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test.each(listTextPairs(colors))('%s has a contrast of 4.5', (_pair, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listGraphicPairs(colors))('%s has a contrast of 3', (_pair, foreground, background) => {
    expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});
