import { COLORS_BY_MODE } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(foreground, background) {
  const luminances = [foreground, background].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listColorPairs(colors) {
  const tones = Object.keys(colors.tints);
  return [
    ...['text', 'secondaryText', ...tones].flatMap((name) => [
      [`${name} on surface`, colors[name], colors.surface],
      [`${name} on background`, colors[name], colors.background],
    ]),
    ...tones.flatMap((tone) => [
      [`onTone on ${tone}`, colors.onTone, colors[tone]],
      [`text on the ${tone} tint`, colors.text, colors.tints[tone]],
      [`${tone} on its tint`, colors.onTints[tone], colors.tints[tone]],
    ]),
    ['onHeader on headerStart', colors.onHeader, colors.headerStart],
    ['onHeader on headerEnd', colors.onHeader, colors.headerEnd],
  ];
}

describe.each(Object.entries(COLORS_BY_MODE))('%s theme', (_mode, colors) => {
  test.each(listColorPairs(colors))('%s meets WCAG AA', (_name, foreground, background) => {
    expect(calculateContrast(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
