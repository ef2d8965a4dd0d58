import { expect, test } from "vitest";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { createDeposit, openDeposit, recordPayout, requestPayout } from "../support/deposits.ts";
import { readPdfText } from "../support/documents.ts";
import { createTestWorld } from "../support/test-world.ts";

async function createSaver() {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world, { fullName: "Luz Peña" });
  return { world, customer, deposit: await openDeposit(world, customer) };
}

function readCertificate(customer, deposit) {
  return readPdfText(customer, `/deposits/${deposit.id}/certificate.pdf`);
}

test("the certificate names the issuer, the holder and the principal", async () => {
  const { customer, deposit } = await createSaver();

  expect(await readCertificate(customer, deposit)).toContain(
    `${deposit.issuer.name} certifies that it holds a time deposit of ₱10,000.00 in the name of Luz Peña`,
  );
});

test("the certificate states what the deposit pays and when", async () => {
  const { customer, deposit } = await createSaver();

  const text = await readCertificate(customer, deposit);

  expect(text).toContain("Term 12 months (365 days) Maturity date January 15, 2028");
  expect(text).toContain("Gross interest ₱500.00 Withholding tax (20%) −₱100.00 Net interest ₱400.00");
});

test("the certificate discloses a pending withdrawal", async () => {
  const { customer, deposit } = await createSaver();
  await requestPayout(customer, deposit.id);

  expect(await readCertificate(customer, deposit)).toContain(
    "A withdrawal was requested on January 15, 2027",
  );
});

test("an unfunded deposit has no certificate", async () => {
  const customer = await createVerifiedCustomer(await createTestWorld());

  await expect(readCertificate(customer, await createDeposit(customer))).rejects.toThrow(
    /409.*deposit_not_held/,
  );
});

test("a withdrawn deposit has no certificate", async () => {
  const { world, customer, deposit } = await createSaver();
  await recordPayout(world, await requestPayout(customer, deposit.id));

  await expect(readCertificate(customer, deposit)).rejects.toThrow(/409.*deposit_not_held/);
});

test("someone else's certificate is a 404", async () => {
  const { world, deposit } = await createSaver();

  await expect(readCertificate(await signIn(world), deposit)).rejects.toThrow("answered 404");
});
