import { darkColors, lightColors } from "../theme/colors";

const TONES = ["primary", "success", "warning", "error", "info"];
const TEXT_COLORS = ["text", "textSecondary", "textTertiary", ...TONES];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) =>
    ["background", "surface", "fill"].map((background) => [text, background])
  ),
  ...TONES.map((tone) => [tone, `${tone}Tint`]),
  ["textSecondary", "track"],
  ["text", "thumb"],
  ["onPrimary", "primary"],
  ["onPrimary", "error"],
];

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
    const channel = parseInt(digits, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s colours", (_scheme, colors) => {
  it.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5", (foreground, background) => {
    expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  it("outlines controls with a contrast of at least 3", () => {
    expect(calculateContrast(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
