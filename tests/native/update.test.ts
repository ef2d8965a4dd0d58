import { createPhone } from "./fakes/phone.ts";
import { launchApp } from "./support/launch-app.ts";
import { STORE_LISTING_URLS } from "./support/load-app.ts";

let world, app;

beforeAll(async () => {
  world = await host.startWorld({ environment: { MIN_APP_VERSION: "1.1.0" } });
  app = await launchApp(world, createPhone());
});
afterAll(() => app.killProcess());
afterAll(() => host.closeWorld(world));

test("an app older than the server allows links to its own platform's store", async () => {
  await app.fillField("Mobile number", "09171234567");
  await app.tapButton("Send code");

  await app.tapButton("Get the update");

  expect(require("react-native").Linking.openURL).toHaveBeenCalledWith(STORE_LISTING_URLS[app.platform]);
});
