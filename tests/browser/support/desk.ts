import type { Page } from "@playwright/test";

export const DESK_VIEWPORT = { width: 1400, height: 900 };

/** The row that contains `text`, in the dev desk's panel named `panelTitle`. */
export function getDeskRow(page: Page, panelTitle: string, text: string) {
  return page.getByRole("region", { name: panelTitle }).locator("form", { hasText: text });
}
