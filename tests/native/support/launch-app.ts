import type { World } from "../../support/world.ts";
import type { Phone } from "../fakes/phone.ts";
import { createAppDriver } from "./app-driver.ts";
import { loadApp } from "./load-app.ts";
import { trackTimers } from "./track-timers.ts";

export type App = Awaited<ReturnType<typeof launchApp>>;

/** A cold start. `initialUrl` is the link that caused it. */
export async function launchApp(world: World, phone: Phone, initialUrl: string | null = null) {
  const cancelTimers = trackTimers();
  const consoleError = jest.spyOn(console, "error");
  const processController = new AbortController();
  const RootComponent = loadApp(phone, { apiUrl: world.url, initialUrl, signal: processController.signal });
  const { createElement } = require("react");
  const { render } = require("@testing-library/react-native/pure");
  const { unmount } = await render(createElement(RootComponent));
  // Responses and socket events arrive outside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;

  /** Also fails if the app has logged an error. */
  async function killProcess() {
    await unmount();
    processController.abort();
    cancelTimers();
    const loggedErrors = [...consoleError.mock.calls];
    consoleError.mockRestore();
    expect(loggedErrors).toEqual([]);
  }

  return { ...createAppDriver(phone), killProcess };
}
