import { createPhone } from "./fakes/phone.ts";
import { DEVICE_ID } from "./fakes/react-native-modules.ts";
import { launchApp } from "./support/launch-app.ts";
import { signInThroughScreens } from "./support/sign-in.ts";

const phone = createPhone();
let world, customer, app;

beforeAll(async () => {
  world = await host.startWorld();
  customer = await host.createVerifiedCustomer(world);
  app = await launchApp(world, phone);
  await signInThroughScreens(app, world, customer.phone);
});
beforeEach(() => {
  phone.crashReports = [];
});
afterAll(() => app.killProcess());
afterAll(() => host.closeWorld(world));

/** Does what React Native does with an uncaught error. Resolves when Raygun has finished with it. */
async function raiseUncaughtError(error: Error) {
  return ErrorUtils.getGlobalHandler()(error, true);
}

test("a report has the user id, the error's class and its stack trace", async () => {
  await raiseUncaughtError(new RangeError("Invalid amount"));

  const [{ Details }] = phone.crashReports.map((body) => JSON.parse(body));
  expect(Details.User).toEqual({ identifier: customer.id, isAnonymous: false });
  expect(Details.Error.ClassName).toBe("RangeError");
  expect(Details.Error.StackTrace[0].FileName).toContain("crash-reports.test.ts");
});

test("a report omits the name and the number in the error's message, and the device id", async () => {
  await raiseUncaughtError(new Error(`No account for Luz Halimbawa, ${customer.phone}`));

  const [report] = phone.crashReports;
  expect(report).not.toContain("Halimbawa");
  expect(report).not.toContain(customer.phone.slice(-10));
  expect(report).not.toContain(DEVICE_ID);
});

test("an error that happens offline is not sent, then or later", async () => {
  await app.setIsConnected(false);
  await raiseUncaughtError(new RangeError("Thrown offline"));
  await app.setIsConnected(true);

  // Raygun sends its stored reports after one that succeeds.
  await raiseUncaughtError(new TypeError("Thrown online"));

  expect(phone.crashReports.map((body) => JSON.parse(body).Details.Error.ClassName)).toEqual(["TypeError"]);
});
