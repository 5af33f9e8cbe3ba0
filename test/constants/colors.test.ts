import { OVERLAY_COLORS, PALETTES } from '@/constants/colors';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = parseInt(hex.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function findLowContrastPairs(textColors, backgrounds) {
  return textColors
    .flatMap((textColor) => backgrounds.map((background) => [textColor, background]))
    .filter((pair) => {
      const [darker, lighter] = pair.map(getLuminance).sort((left, right) => left - right);
      return (lighter + 0.05) / (darker + 0.05) < MIN_TEXT_CONTRAST;
    });
}

describe.each(Object.entries(PALETTES))('WCAG contrast in %s', (_scheme, palette) => {
  const { textStrong, textBody, textSecondary, background, card, onTint } = palette;

  test('neutral text on the background and on cards', () => {
    expect(findLowContrastPairs([textStrong, textBody, textSecondary], [background, card])).toEqual([]);
  });

  describe.each(Object.entries(palette.tones))('%s', (_name, { text, fill, badge }) => {
    test('its text on every surface', () => {
      expect(findLowContrastPairs([text], [fill, badge, background, card])).toEqual([]);
    });

    test('neutral text on its fill', () => {
      expect(findLowContrastPairs([textStrong, textBody], [fill])).toEqual([]);
    });

    test('the label of its solid button', () => {
      expect(findLowContrastPairs([onTint], [text])).toEqual([]);
    });
  });
});

test('WCAG contrast of the text on each alarm overlay', () => {
  const { text, urgent, battery, wake } = OVERLAY_COLORS;
  expect(findLowContrastPairs([text], [urgent, battery, wake])).toEqual([]);
});
