import { THEMES } from './themes';
import { applyAlpha, colors, DIMMED_TEXT_OPACITY } from './tokens';

const MIN_CONTRAST = 4.5;

const parseChannels = (color: string) =>
  color.match(/\w\w/g).map((byte) => parseInt(byte, 16) / 255);

/** Composites #rrggbb and #rrggbbaa layers, bottom first. */
function compositeLayers(layers: string[]) {
  return layers
    .map(parseChannels)
    .reduce((below, [red, green, blue, alpha = 1]) =>
      [red, green, blue].map((channel, index) => channel * alpha + below[index] * (1 - alpha)),
    );
}

/** The relative luminance of WCAG 2. */
function computeLuminance(layers: string[]) {
  const [red, green, blue] = compositeLayers(layers).map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(textColor: string, surface: string[]) {
  const luminances = [computeLuminance([...surface, textColor]), computeLuminance(surface)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function findLowContrastPairs(textColors: string[], surfaces: string[][]) {
  return textColors
    .flatMap((textColor) =>
      surfaces.map((surface) => ({
        textColor,
        surface,
        contrast: computeContrast(textColor, surface),
      })),
    )
    .filter(({ contrast }) => contrast < MIN_CONTRAST);
}

test('the contrast of #767676 on white matches the published 4.54', () => {
  expect(computeContrast('#767676', ['#ffffff'])).toBeCloseTo(4.54, 2);
});

describe.each(Object.entries(THEMES))('%s', (_name, theme) => {
  const { accent, accentLight, background, sheetBackground } = theme;
  const [glowTop, glowMiddle] = theme.glow?.colors ?? [background, background];

  test('every text color reaches 4.5:1 on pages, sheets, cards and accent tints', () => {
    const textColors = [
      colors.text,
      colors.textMuted,
      colors.warning,
      colors.danger,
      accent,
      accentLight,
    ];
    const surfaces = [background, sheetBackground].flatMap((base) => [
      [base],
      [base, colors.card],
      [base, applyAlpha(accent, 0.12)],
    ]);
    expect(findLowContrastPairs(textColors, surfaces)).toEqual([]);
  });

  test('header text reaches 4.5:1 on the brightest part of the glow', () => {
    expect(findLowContrastPairs([colors.text], [[glowTop], [glowTop, colors.card]])).toEqual([]);
  });

  test('secondary text reaches 4.5:1 on the glow below the header', () => {
    const surfaces = [[glowMiddle], [glowMiddle, colors.card]];
    expect(findLowContrastPairs([colors.textMuted, accentLight], surfaces)).toEqual([]);
  });

  test('an inactive lyric line reaches 4.5:1 on the glow and the page', () => {
    const textColor = applyAlpha(colors.textMuted, DIMMED_TEXT_OPACITY);
    expect(findLowContrastPairs([textColor], [[glowMiddle], [background]])).toEqual([]);
  });

  test('text on filled controls reaches 4.5:1', () => {
    expect(
      findLowContrastPairs([colors.textOnAccent], [[accent], [accentLight], [colors.danger]]),
    ).toEqual([]);
  });
});

test('text on a scrim reaches 4.5:1 over white artwork', () => {
  expect(
    findLowContrastPairs(
      [applyAlpha(colors.text, DIMMED_TEXT_OPACITY)],
      [[colors.white, colors.scrim]],
    ),
  ).toEqual([]);
});
