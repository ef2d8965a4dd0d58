import { AxeBuilder } from "@axe-core/playwright";
import type { PhoneState, Settings } from "@lending/dev-app/phone-state.ts";
import { expect, type Page } from "@playwright/test";
import type { Customer } from "../../support/customers.ts";
import type { World } from "../../support/world.ts";

export type AppDriver = ReturnType<typeof createAppDriver>;

const CACHE_STORAGE_KEY = "customer.cache";

/** Operates the app in `page`, and the simulated phone around it. */
export function createAppDriver(page: Page, world: World) {
  const apiPattern = `${world.url}/**`;

  /** Starts the app with whatever the phone has stored. Calling it again is a cold start. */
  async function open(settings: Partial<Settings> = {}) {
    const parameters = new URLSearchParams({ api: world.url });
    for (const [name, value] of Object.entries(settings)) parameters.set(name, String(Number(value)));
    await page.goto(`${process.env.APP_URL}/?${parameters}`);
  }

  /** Starts the app on Home, signed in with the customer's session. */
  async function openAs(
    customer: Customer,
    { language = "en", ...settings }: Partial<Settings> & { language?: string } = {},
  ) {
    const tokens = { accessToken: customer.getAccessToken(), refreshToken: customer.refreshToken };
    const items = {
      "customer.id": customer.id,
      "secret:tokens": JSON.stringify(tokens),
      preferences: JSON.stringify({
        language,
        clockOffsetMs: world.server.clock.now().getTime() - Date.now(),
      }),
    };
    // Any file of the export gives access to the origin's storage without starting the app.
    await page.goto(`${process.env.APP_URL}/metadata.json`);
    await page.evaluate((storageItems) => {
      localStorage.clear();
      Object.assign(localStorage, storageItems);
    }, items);
    await open(settings);
  }

  /** All that the phone stores, as text: outside the secure store, and in it. */
  async function readStorage() {
    const entries = await page.evaluate(() => Object.entries(localStorage).map((entry) => entry.join("=")));
    const isSecret = (entry: string) => entry.startsWith("secret:");
    return {
      plain: entries.filter((entry) => !isSecret(entry)).join("\n"),
      secure: entries.filter(isSecret).join("\n"),
    };
  }

  /** The cache is saved up to a second after a response. Call this before a cold start that needs `text` in it. */
  async function waitUntilCached(text: string) {
    await page.waitForFunction(
      ([key, expected]) => localStorage.getItem(key)?.includes(expected),
      [CACHE_STORAGE_KEY, text],
    );
  }

  /** Returns the crash reports and clears them. Any that remain at the end fail the test. */
  function takeCrashReports(): Promise<PhoneState["crashReports"]> {
    return page.evaluate(() => window.devPhone?.getState().crashReports.splice(0) ?? []);
  }

  /** Fails on any serious or critical finding of axe on the current screen. */
  async function expectAccessible() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const findings = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(findings).toEqual([]);
  }

  /** A card or a row, whose name is its `title` followed by the rest of its text. */
  function getCard(title: string) {
    // An accessible name has plain spaces where a date has no-break ones.
    const prefix = RegExp.escape(title.replaceAll("\u00a0", " "));
    return page.getByRole("button", { name: new RegExp(`^${prefix}`) }).first();
  }

  return {
    open,
    openAs,
    readStorage,
    waitUntilCached,
    takeCrashReports,
    expectAccessible,
    tapButton: (name: string | RegExp) => page.getByRole("button", { name, exact: true }).click(),
    getCard,
    tapCard: (title: string) => getCard(title).click(),
    chooseOption: (label: string) => page.getByRole("radio", { name: label }).click(),
    openTab: (name: string) => page.getByRole("tab", { name }).click(),
    fillField: (label: string, text: string) =>
      page.getByRole("textbox", { name: label, exact: true }).fill(text),
    /** Ignores the covered screens of the stack, which stay in the document. */
    getText: (text: string | RegExp) => page.getByText(text).filter({ visible: true }),
    /** A toast that is showing, an error notice, or a field's error. */
    getAlert: (text: string | RegExp) => page.getByRole("alert").filter({ hasText: text }),
    setPhoneSettings: (settings: Partial<Settings>) =>
      page.evaluate((changes) => window.devPhone.setSettings(changes), settings),
    getPhoneState: (): Promise<PhoneState> => page.evaluate(() => window.devPhone.getState()),
    /** The phone has a signal, but no request reaches the server. */
    blockApi: () => page.route(apiPattern, (route) => route.abort()),
    /** The server answers 500 to each request whose path starts with `pathPrefix`. */
    failApi: (pathPrefix: string) =>
      page.route(`${world.url}${pathPrefix}**`, (route) =>
        route.fulfill({
          status: 500,
          json: { code: "internal_error" },
          headers: {
            "x-server-time": world.server.clock.now().toISOString(),
            "access-control-expose-headers": "x-server-time",
          },
        }),
      ),
    /** The list at `path` starts with an item of a type that the app does not know, as from a newer server. */
    prependUnknownItem: (path: string) =>
      page.route(`${world.url}${path}`, async (route) => {
        const response = await route.fetch();
        const { items, nextCursor } = await response.json();
        const unknownItem = { ...items[0], id: "unknown", type: "unknown" };
        await route.fulfill({ response, json: { items: [unknownItem, ...items], nextCursor } });
      }),
    /** Ends `blockApi`, `failApi` and `prependUnknownItem`. */
    restoreApi: () => page.unrouteAll({ behavior: "ignoreErrors" }),
  };
}
