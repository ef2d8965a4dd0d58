export const LIGHT_COLORS = {
  canvas: "#F6F4EF",
  surface: "#FFFFFF",
  sunken: "#ECE9E1",
  text: "#171B2E",
  textMuted: "#555A6E",
  outline: "#787C8E",
  hairline: "#DDD9CF",
  action: "#2B3FA8",
  actionPressed: "#1E2D7D",
  actionTint: "#E6E9FA",
  onAction: "#FFFFFF",
  hero: "#1A2466",
  heroTint: "#323E8C",
  onHero: "#FFFFFF",
  onHeroMuted: "#C2C9F0",
  reward: "#FFC53D",
  rewardTint: "#FFF1C9",
  onReward: "#2E2100",
  positive: "#12683F",
  positiveTint: "#DFF3E7",
  caution: "#874A00",
  cautionTint: "#FFEBD1",
  danger: "#AE2430",
  dangerTint: "#FDE6E6",
  scrim: "#0E122099",
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  canvas: "#0E1220",
  surface: "#181D2F",
  sunken: "#242A40",
  text: "#F1F0EC",
  textMuted: "#AAB0C5",
  outline: "#7D849E",
  hairline: "#313852",
  action: "#A5B4FF",
  actionPressed: "#C3CDFF",
  actionTint: "#252E5C",
  onAction: "#10163A",
  hero: "#222C6B",
  heroTint: "#36428F",
  onHero: "#F1F0EC",
  onHeroMuted: "#C2C9F0",
  reward: "#F5C04A",
  rewardTint: "#382E14",
  onReward: "#2E2100",
  positive: "#6FD6A0",
  positiveTint: "#133526",
  caution: "#FFB870",
  cautionTint: "#3F2A10",
  danger: "#FF9DA1",
  dangerTint: "#461C24",
  scrim: "#000000B3",
};

/** Illustrations keep these colours in both themes. Only their backdrop follows the theme. */
export const ILLUSTRATION_COLORS = {
  ink: "#151C52",
  indigo: "#4358D0",
  periwinkle: "#A5B4FF",
  paper: "#FFFDF7",
  mango: "#FFC53D",
  amber: "#E8991C",
  coral: "#F27A62",
  leaf: "#35A873",
};

export const TONES = {
  neutral: { foreground: "textMuted", background: "sunken" },
  action: { foreground: "action", background: "actionTint" },
  positive: { foreground: "positive", background: "positiveTint" },
  caution: { foreground: "caution", background: "cautionTint" },
  danger: { foreground: "danger", background: "dangerTint" },
  reward: { foreground: "onReward", background: "reward" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

/** A `maxScale` below 2 is the most at which the longest amount or word still fits 360 dp. */
export const TYPOGRAPHY = {
  figure: { fontSize: 32, lineHeight: 40, fontWeight: "700", maxScale: 1.5 },
  title: { fontSize: 24, lineHeight: 32, fontWeight: "700", maxScale: 1.67 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: "600", maxScale: 2 },
  body: { fontSize: 16, lineHeight: 24, fontWeight: "400", maxScale: 2 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: "600", maxScale: 2 },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: "400", maxScale: 2 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "600", maxScale: 2 },
  tab: { fontSize: 12, lineHeight: 16, fontWeight: "600", maxScale: 1.3 },
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { control: 12, card: 16, sheet: 24, full: 999 } as const;

export const MIN_HEIGHT = { target: 48, control: 52, bar: 56, row: 64 } as const;

export const MOTION_DURATION_MS = 180;

/** The font scale from which a label and its value stack. Android reports its 1.3 step as 1.2999…. */
export const STACKED_FONT_SCALE = 1.29;

/** The font scale from which the title and the pinned button scroll with the content. */
export const UNPINNED_FONT_SCALE = 1.5;

/** The roles as seen on the hero card, so that any part of the kit is legible there. */
export function getHeroColors(colors: Colors): Colors {
  return {
    ...colors,
    surface: colors.hero,
    sunken: colors.heroTint,
    hairline: colors.heroTint,
    outline: colors.onHeroMuted,
    text: colors.onHero,
    textMuted: colors.onHeroMuted,
    action: colors.onHero,
    actionPressed: colors.onHeroMuted,
    actionTint: colors.heroTint,
    onAction: colors.hero,
  };
}
