import { fileURLToPath } from "node:url";
import { openSync } from "fontkit";

/** The app's light palette. */
export const COLORS = {
  canvas: "#F6F4EF",
  hairline: "#DDD9CF",
  text: "#171B2E",
  textMuted: "#555A6E",
  action: "#2B3FA8",
  hero: "#1A2466",
  onHero: "#FFFFFF",
  onHeroMuted: "#C2C9F0",
} as const;

/** pdfkit's built-in fonts have no ₱. All documents share these, because parsing one costs more than a page does. */
const FONTS = {
  regular: openSync(resolveInterFont("400Regular")),
  strong: openSync(resolveInterFont("600SemiBold")),
};

export const TEXT_STYLES = {
  figure: { src: "strong", size: 26 },
  title: { src: "strong", size: 22 },
  heading: { src: "strong", size: 12 },
  lead: { src: "regular", size: 12 },
  body: { src: "regular", size: 10 },
  strong: { src: "strong", size: 10 },
  caption: { src: "regular", size: 8 },
} as const;

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);
}

export function setTextStyle(
  pdf: PDFKit.PDFDocument,
  style: keyof typeof TEXT_STYLES,
  color: keyof typeof COLORS,
): PDFKit.PDFDocument {
  const { src, size } = TEXT_STYLES[style];
  return pdf.font(src, size).fillColor(COLORS[color]);
}

function resolveInterFont(weight: string): string {
  return fileURLToPath(import.meta.resolve(`@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`));
}
