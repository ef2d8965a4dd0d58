// Renders the app's icons and splash image from app/assets/logo.svg.
import { dirname, join } from "node:path";
import { fileURLToPath } from "node:url";
import sharp, { type Sharp } from "sharp";

const LOGO_PATH = fileURLToPath(import.meta.resolve("@lending/app/assets/logo.svg"));
const BACKGROUND_COLOR = "#1A2466";

/** The logo, centred in a transparent square of `size` pixels. */
async function renderLogo(size: number, padding: number): Promise<Sharp> {
  const margins = { top: padding, bottom: padding, left: padding, right: padding, background: "transparent" };
  const logo = sharp(LOGO_PATH).resize(size - 2 * padding);
  return sharp(await logo.extend(margins).toBuffer());
}

const images = {
  // The App Store rejects an icon with an alpha channel.
  "icon.png": (await renderLogo(1024, 152)).flatten({ background: BACKGROUND_COLOR }),
  // A launcher may crop everything outside the central 66 of 108 dp.
  "adaptive-icon.png": await renderLogo(1024, 264),
  // Android uses only the alpha channel, and expects white.
  "notification-icon.png": (await renderLogo(96, 4)).linear(0, 255),
  "splash-icon.png": await renderLogo(1024, 64),
};

for (const [fileName, image] of Object.entries(images))
  await image.toFile(join(dirname(LOGO_PATH), fileName));
