// One customer on one phone. The tests run in order, and each starts on the screen where the last one ended.
import { DAY_MS } from "@lending/core/day.ts";
import { fromPesos } from "@lending/core/money.ts";
import { createPhone } from "./fakes/phone.ts";
import { launchApp } from "./support/launch-app.ts";
import { followReturnLink, payInBrowser } from "./support/payment-browser.ts";
import { signInThroughScreens } from "./support/sign-in.ts";

const PHONE_NUMBER = "+639171234567";
const CODE_PATTERN = /^[A-Z\d]{4}\s[A-Z\d]{4}$/;

const phone = createPhone();
let world, store, app;
/** A second session of the same customer, to read the server's side. */
let customer;

beforeAll(async () => {
  world = await host.startWorld();
  store = await host.createStore(world);
  app = await launchApp(world, phone);
});
afterAll(() => app.killProcess());
afterAll(() => host.closeWorld(world));

async function confirmCodeAtTill(amount: number) {
  const code = (await app.findText(CODE_PATTERN)).children.join("").replace(/\s/, "");
  return store.api.post("/pos/confirmations", { code, amount });
}

test("signing in keeps the tokens in the secure store alone", async () => {
  await signInThroughScreens(app, world, PHONE_NUMBER);
  customer = await host.signIn(world, PHONE_NUMBER);

  expect(await app.findText("Set up your profile")).toBeOnTheScreen();
  const { refreshToken } = JSON.parse(phone.secureStore.get("tokens")!);
  expect([...phone.asyncStorage.values()].join()).not.toContain(refreshToken);
});

test("going back from a KYC step keeps what was typed", async () => {
  await app.tapButton("Start");
  await app.fillField("Full name", "Luz Halimbawa");
  await app.fillField("Month", "5");
  await app.fillField("Day", "20");
  await app.fillField("Year", "1990");
  await app.tapButton("Continue");
  await app.findText("Home address");

  await app.goBack();

  expect(await app.screen.findByLabelText("Full name")).toHaveDisplayValue("Luz Halimbawa");
});

test("the KYC forms lead to the reason for the camera, before any permission prompt", async () => {
  await app.tapButton("Continue");
  await app.tapButton(/^Region:/);
  await app.tapButton(/NCR/);
  await app.tapButton(/Caloocan/);
  await app.tapButton("Barangay 1");
  await app.fillField("House number and street", "7 Ilang-Ilang Street");
  await app.tapButton("Continue");
  await app.tapButton(/^Employment:/);
  await app.chooseOption("Business owner");
  await app.fillField("Monthly income", "35,000");
  await app.tapButton("Continue");
  await app.chooseOption("Passport");
  await app.tapButton("Continue");

  expect(await app.findText("We need your camera")).toBeOnTheScreen();
  expect(phone.grantedPermissions).not.toContain("camera");
});

test("the camera's two JPEGs reach the server", async () => {
  await app.tapButton("Allow the camera");
  await app.tapButton("Take photo");
  await app.tapButton("Use this photo");
  await app.tapButton("Take photo");
  await app.tapButton("Use this photo");
  await app.tapButton("Submit for review");
  await app.tapButton("Done");

  expect(phone.capturedPhotos).toEqual([
    { facing: "back", containerFormat: "jpeg" },
    { facing: "front", containerFormat: "jpeg" },
  ]);
  expect(await host.listPhotoFiles(world)).toHaveLength(2);
});

test("a product loan is approved and started while the customer watches", async () => {
  await world.runSql("select ops.verify_kyc($1)", [customer.id]);
  await app.tapButton(/^Product loan/);
  await app.fillField("Item price", "12,000");
  await app.chooseOption(/^6 months.*1% monthly interest/);
  await app.tapButton("Continue");
  await app.tapButton(/^Halimbawa Appliance Center/);
  await app.tapButton("Submit application");
  await app.screen.findByRole("heading", { name: "Application sent" });

  const { items: applications } = await customer.api.get("/applications");
  await host.approveApplication(world, applications[0]);
  await confirmCodeAtTill(fromPesos(12_000));
  await app.tapButton("View loan");

  expect(await app.findText("0 of 6 paid")).toBeOnTheScreen();
});

test("each installment gets a reminder three days before and on its day", async () => {
  await app.waitFor(() => expect(phone.reminders.size).toBe(12));

  const [first, second] = phone.reminders.values();
  expect(first.content).toMatchObject({
    title: "Payment due in 3 days",
    body: expect.stringContaining("Feb\u00a015"),
  });
  expect(second.content.title).toBe("Payment due today");
  expect((second.trigger.timestamp - first.trigger.timestamp) / DAY_MS).toBeCloseTo(3);
});

test("the disclosure statement reaches the share sheet as a readable PDF", async () => {
  await app.tapButton(/^Disclosure statement/);
  await app.waitFor(() => expect(phone.sharedFiles).toHaveLength(1));

  const [{ uri, mimeType, bytes }] = phone.sharedFiles;
  expect(uri).toMatch(/disclosure-statement-2027-01-15\.pdf$/);
  expect(mimeType).toBe("application/pdf");
  expect(await host.extractPdfText(bytes)).toContain("Luz Halimbawa");
});

test("a payment in the browser returns to its receipt", async () => {
  await app.tapButton("Pay ₱2,120.00");
  const returnLink = await payInBrowser(app, phone);

  await followReturnLink(app, phone, returnLink);

  expect(await app.findText("Payment received")).toBeOnTheScreen();
  await app.tapButton("Done");
  expect(await app.findText("1 of 6 paid")).toBeOnTheScreen();
});

test("the paid installment's reminders are cancelled", async () => {
  await app.waitFor(() => expect(phone.reminders.size).toBe(10));

  expect(JSON.stringify([...phone.reminders.values()])).not.toContain("Feb\u00a015");
});

test("the return link shows the receipt after the system killed the app", async () => {
  await app.tapButton("Pay ₱2,120.00");
  // The app's last writes are lost, so that only the link names the repayment.
  const earlierStorage = new Map(phone.asyncStorage);
  const returnLink = await payInBrowser(app, phone);
  await app.killProcess();
  phone.asyncStorage = earlierStorage;

  app = await launchApp(world, phone, returnLink);

  expect(await app.findText("Payment received")).toBeOnTheScreen();
});

test("a refused unlock issues no credit code", async () => {
  await host.createLineHolder(world, { customer, store });
  await app.tapButton("Done");
  await app.tapButton(/^Credit line.*20,000/);
  await app.tapButton("Use credit");
  await app.fillField("How much will you spend?", "500");
  phone.isUnlockAccepted = false;

  await app.tapButton("Get code");

  expect(await app.findText(/^Unlock your phone to see a code/)).toBeOnTheScreen();
  expect(await world.runSql("select id from purchase_codes where status = 'issued'")).toHaveLength(0);
});

test("an accepted unlock shows a credit code that the till takes", async () => {
  phone.isUnlockAccepted = true;

  await app.tapButton("Get code");

  expect(await confirmCodeAtTill(fromPesos(500))).toMatchObject({
    product: "credit",
    amount: fromPesos(500),
  });
});
