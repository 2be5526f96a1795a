import { darkColors, lightColors } from "./colors";

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance of a "#RRGGBB" colour. */
function getLuminance(color: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("the %s theme", (_, colors) => {
  const tones = Object.values(colors.tones);
  const textColors = [
    colors.text,
    colors.textSecondary,
    colors.link,
    colors.accent,
    ...tones.map((tone) => tone.text),
  ];

  it.each([
    ...[colors.page, colors.card, colors.panel].flatMap((surface) =>
      textColors.map((text) => [text, surface]),
    ),
    ...tones.map((tone) => [tone.text, tone.background]),
    [colors.onBrand, colors.brand],
    [colors.onBrand, colors.destructive],
    [colors.textInverse, colors.text],
  ])("keeps %s legible on %s", (text, background) => {
    expect(getContrast(text, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
