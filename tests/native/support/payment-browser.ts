import type { Phone } from "../fakes/phone.ts";
import type { App } from "./launch-app.ts";

/** Taps Pay on the Repay screen, and pays in the browser that opens. Returns the link that leads back to the app. */
export async function payInBrowser(app: App, phone: Phone) {
  await app.screen.findByRole("radio", { checked: true });
  await app.tapButton(/^Pay ₱/);
  await app.waitFor(() => expect(phone.browser).toBeDefined());
  if (app.platform === "android") await app.setAppState("background");

  const providerUrl = await readPageLink(await host.fetch(phone.browser!.url));
  const resultPage = await host.fetch(`${providerUrl}/choice`, {
    method: "POST",
    headers: { "content-type": "application/x-www-form-urlencoded" },
    body: "outcome=succeeded",
  });
  return readPageLink(resultPage);
}

async function readPageLink(page: Response) {
  const [, escapedUrl] = /<a href="([^"]+)"/.exec(await page.text())!;
  return escapedUrl.replaceAll(/&#(\d+);/g, (_entity, charCode) => String.fromCharCode(charCode));
}

/** iOS passes the link to the browser's session. Android sends an intent, then resumes the activity. */
export async function followReturnLink(app: App, phone: Phone, url: string) {
  const { completeSession } = phone.browser!;
  phone.browser = undefined;
  if (app.platform === "ios") return completeSession!({ type: "success", url });
  await app.openLink(url);
  await app.setAppState("active");
}
