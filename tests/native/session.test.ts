import { randomUUID } from "node:crypto";
import { createPhone } from "./fakes/phone.ts";
import { launchApp } from "./support/launch-app.ts";
import { signInThroughScreens } from "./support/sign-in.ts";

let world, customer, phone, app;

beforeAll(async () => {
  world = await host.startWorld();
});
beforeEach(async () => {
  customer = await host.createVerifiedCustomer(world);
  phone = createPhone();
  app = await launchApp(world, phone);
  await signInThroughScreens(app, world, customer.phone);
});
afterEach(() => app.killProcess());
afterAll(() => host.closeWorld(world));

async function getProfileStatus(accessToken: string) {
  return (await world.api.send("GET", "/me", undefined, { authorization: `Bearer ${accessToken}` })).status;
}

test("a reinstall starts signed out, though the Keychain kept the tokens", async () => {
  await app.killProcess();
  phone.asyncStorage = new Map();

  app = await launchApp(world, phone);

  expect(await app.findText("Send code")).toBeOnTheScreen();
  expect(phone.secureStore.size).toBe(0);
});

test("signing out offline ends the session on the server when the signal returns", async () => {
  const { accessToken } = JSON.parse(phone.secureStore.get("tokens"));
  await app.setIsConnected(false);
  await app.openTab("Account");
  await app.tapButton("Sign out");
  await app.tapSheetButton("Sign out");
  await app.findText("Send code");
  expect(await getProfileStatus(accessToken)).toBe(200);

  await app.setIsConnected(true);

  await app.waitFor(async () => expect(await getProfileStatus(accessToken)).toBe(401));
});

test("a sheet does not stay above the screen that a link opens", async () => {
  await app.openTab("Account");
  await app.tapButton("Sign out");
  await app.findText("Sign out of this phone?");

  await app.openLink(`lendingsavings://payment-return?repaymentId=${randomUUID()}`);

  expect(
    app.screen.queryByText("Sign out of this phone?", { includeHiddenElements: true }),
  ).not.toBeOnTheScreen();
});
