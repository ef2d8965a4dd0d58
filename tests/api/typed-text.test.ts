import { afterAll, expect, test } from "vitest";
import { createClientFor } from "../support/api-walk.ts";
import { createVerifiedCustomer } from "../support/customers.ts";
import { readPdfText } from "../support/documents.ts";
import { listExamples } from "../support/example-requests.ts";
import { buildUrl, sendRequest } from "../support/openapi.ts";
import { createPortfolio } from "../support/portfolio.ts";
import { createStore } from "../support/stores.ts";
import { startWorld } from "../support/world.ts";

/** Has the special characters of HTML, SQL, PDF strings, and replacement and format patterns. */
const FULL_NAME = String.raw`<b>Luz</b> "O'Brien"; -- ) Tj \( $& %s {{a}}`;
const STORE_NAME = "<i>Tindahan</i>\r\nx-injected: 1";

const world = await startWorld();
afterAll(world.close);
const customer = await createVerifiedCustomer(world, { fullName: FULL_NAME });
const owner = await createPortfolio(world, {
  customer,
  store: await createStore(world, { name: STORE_NAME }),
});
const examples = await listExamples(world.api, owner);

test.each(examples.filter(({ title }) => title.endsWith(".pdf")).map((example) => [example.title, example]))(
  "%s prints the customer's name as typed",
  async (_title, { operation, request }) => {
    expect(await readPdfText(customer, buildUrl(operation, request))).toContain(FULL_NAME);
  },
);

test.each([
  ["disclosure", `/loans/${owner.activeLoan.id}/disclosure.pdf`],
  ["statement", `/credit-line/statements/${owner.statement.id}/statement.pdf`],
])("the %s prints the store's name as typed", async (_name, path) => {
  expect(await readPdfText(customer, path)).toContain("<i>Tindahan</i> x-injected: 1");
});

test("no response header holds a name", async () => {
  for (const { title, operation, request } of examples.filter(
    (example) => example.operation.method === "GET",
  )) {
    const { status, headers } = await sendRequest(
      createClientFor(world, owner, operation),
      operation,
      request,
    );
    expect(status, title).toBeLessThan(500);
    expect(JSON.stringify([...headers]), title).not.toMatch(/Brien|Tindahan|injected/);
  }
});

test("the payment page, which needs no token, names neither the customer nor the store", async () => {
  const page = await world.api.get(`/pay/${owner.pendingRepayment.id}`);
  expect(page).toContain(owner.pendingRepayment.providerRef);
  for (const text of ["Brien", "Tindahan", customer.phone.slice(3)]) expect(page).not.toContain(text);
});

test("markup in an operator's payment reference stays text in the payment page", async () => {
  const [{ id }] = await world.runSql("select ops.record_payment($1, 100, $2, '<b>OR-1</b>') as id", [
    owner.activeLoan.id,
    owner.activeLoan.startDate,
  ]);
  const page = await world.api.get(`/pay/${id}`);
  expect(page).toContain("OR-1");
  expect(page).not.toContain("<b>");
});

test("an operator's note reaches the customer as typed", async () => {
  const { id } = owner.openApplication;
  await world.runSql("select ops.reject_application($1, $2)", [id, FULL_NAME]);
  expect((await customer.api.get(`/applications/${id}`)).reviewNote).toBe(FULL_NAME);
});

test("search text is not read as query syntax", async () => {
  const { items } = await customer.api.get(`/stores?q=${encodeURIComponent("!(tindahan:* | '")}`);
  expect(items).toMatchObject([{ name: STORE_NAME }]);
});
