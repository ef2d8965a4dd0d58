import { describe, expect, test } from "vitest";
import { DARK_COLORS, getHeroColors, LIGHT_COLORS, TONES } from "./tokens.ts";

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((index) => {
    const channel = Number.parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG 2 contrast ratio. */
function computeContrast(foreground, background) {
  const luminances = [computeLuminance(foreground), computeLuminance(background)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) => backgrounds.map((background) => [foreground, background]));
}

const BACKGROUNDS = ["canvas", "surface", "sunken"];
const TINTS = ["actionTint", "positiveTint", "cautionTint", "dangerTint", "rewardTint"];

const CARD_TEXT_PAIRS = [
  ...listPairs(["text", "textMuted", "action"], ["surface", "sunken"]),
  ...listPairs(["onAction"], ["action", "actionPressed"]),
  ...Object.values(TONES).map(({ foreground, background }) => [foreground, background]),
];

const TEXT_PAIRS = [
  ...CARD_TEXT_PAIRS,
  ...listPairs(["text", "textMuted", "action"], ["canvas", ...TINTS]),
  ...listPairs(["positive", "caution", "danger"], BACKGROUNDS),
  ["onAction", "danger"],
  ["reward", "hero"],
];

test("black on white has the highest contrast, 21", () => {
  expect(computeContrast("#000000", "#FFFFFF")).toBeCloseTo(21);
});

describe.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
])("the %s theme", (_themeName, colors) => {
  test.each(TEXT_PAIRS)("%s text on %s has a contrast of 4.5", (foreground, background) => {
    expect(computeContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CARD_TEXT_PAIRS)(
    "%s text on %s has a contrast of 4.5 in the hero card",
    (foreground, background) => {
      const heroColors = getHeroColors(colors);
      expect(computeContrast(heroColors[foreground], heroColors[background])).toBeGreaterThanOrEqual(4.5);
    },
  );

  test.each(["action", "positive"])("a progress bar in %s has a contrast of 3 with its track", (bar) => {
    expect(computeContrast(colors[bar], colors.hairline)).toBeGreaterThanOrEqual(3);
  });

  test.each(BACKGROUNDS)("a control's outline on %s has a contrast of 3", (background) => {
    expect(computeContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(3);
  });
});
