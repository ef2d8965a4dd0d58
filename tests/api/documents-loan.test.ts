import { fromPesos } from "@lending/core/money.ts";
import { describe, expect, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { readPdfText } from "../support/documents.ts";
import { createBorrower } from "../support/loans.ts";
import { completeDuplicatePayments, reversePayment } from "../support/payments.ts";
import { createStore } from "../support/stores.ts";
import { createTestWorld } from "../support/test-world.ts";

function readDisclosure({ customer, loan }) {
  return readPdfText(customer, `/loans/${loan.id}/disclosure.pdf`);
}

function readCertificate({ customer, loan }) {
  return readPdfText(customer, `/loans/${loan.id}/certificate.pdf`);
}

function refundLoan({ store, confirmation, loan }) {
  return store.api.post("/pos/refunds", { confirmationId: confirmation.id, amount: loan.principal });
}

describe("the disclosure statement", () => {
  test("states what the loan costs", async () => {
    const text = await readDisclosure(await createBorrower(await createTestWorld()));

    expect(text).toContain("Cash price ₱12,000.00 Down payment ₱0.00 Amount financed ₱12,000.00");
    expect(text).toContain("Effective interest rate (EIR) 1.69% a month, 22.29% a year");
    expect(text).toContain("Finance charge (total interest) ₱720.00 Total to pay in installments ₱12,720.00");
    expect(text).toContain("5% of what is unpaid on it the day after its due date");
  });

  test("names the issuer and whom to complain to", async () => {
    const borrower = await createBorrower(await createTestWorld());
    const { name, registrationNumber, authorityNumber, complaintsContact } = borrower.loan.issuer;

    expect(await readDisclosure(borrower)).toContain(
      `${name} Registration no. ${registrationNumber} · Authority no. ${authorityNumber} Questions or complaints: ${complaintsContact}`,
    );
  });

  test("lists all of a 36-month schedule", async () => {
    const text = await readDisclosure(await createBorrower(await createTestWorld(), MOTO_LOAN_REQUEST));

    expect(text.match(/ 15, 20\d\d ₱3,253\.72/g)).toHaveLength(35);
    expect(text).toContain("1 Feb 15, 2027 ₱3,253.72 ₱1,350.00 ₱1,903.72 ₱88,096.28");
    expect(text).toMatch(/36 Jan 15, 2030 ₱3,253\.54 \S+ \S+ ₱0\.00/);
    expect(text).toContain("Total ₱117,133.74 ₱27,133.74 ₱90,000.00");
  });

  test("keeps the agreed schedule after an early payoff", async () => {
    const borrower = await createBorrower(await createTestWorld());
    const agreedText = await readDisclosure(borrower);

    await borrower.payLoan(fromPesos(12_000));

    expect(await readDisclosure(borrower)).toBe(agreedText);
  });

  test("states the loan's own penalty rate unrounded, and its grace period", async () => {
    const world = await createTestWorld();
    await world.runSql("update ops.settings set penalty_rate = 0.03125, penalty_grace_days = 10");

    expect(await readDisclosure(await createBorrower(world))).toContain(
      "3.125% of what is unpaid on it 11 days after its due date",
    );
  });

  test("says so once the loan is refunded", async () => {
    const borrower = await createBorrower(await createTestWorld());
    await refundLoan(borrower);

    expect(await readDisclosure(borrower)).toContain("The store refunded this purchase on January 15, 2027");
  });

  test("prints long and unusual names as they were typed", async () => {
    const world = await createTestWorld();
    const fullName = `${"Ma. Theresa Peña-de la Cruz ".repeat(4)}O'Brien Jr.`;
    const store = await createStore(world, { name: String.raw`<b>Niño's</b> "Tindahan" ) Tj \n %s` });
    const customer = await createVerifiedCustomer(world, { fullName });

    const text = await readDisclosure(await createBorrower(world, { customer, store }));

    // A line can end after a hyphen.
    expect(text.replaceAll("- ", "-")).toContain(fullName);
    expect(text).toContain(store.name);
  });

  test("is in the customer's language", async () => {
    const borrower = await createBorrower(await createTestWorld());
    await borrower.customer.api.patch("/me", { language: "fil" });

    const text = await readDisclosure(borrower);

    expect(text).toContain("Buwanang hulog ₱2,120.00");
    expect(text).toContain("Petsa ng simula Enero 15, 2027");
  });

  test("downloads under a plain file name and is not cached", async () => {
    const { customer, loan } = await createBorrower(await createTestWorld());

    const { headers } = await customer.api.send("GET", `/loans/${loan.id}/disclosure.pdf`);

    expect(Object.fromEntries(headers)).toMatchObject({
      "content-type": "application/pdf",
      "content-disposition": `attachment; filename="loan-disclosure-${loan.id.slice(-8)}.pdf"`,
      "cache-control": "no-store",
    });
  });
});

describe("the certificate of full payment", () => {
  test("names the issuer, the customer and the day of the payoff", async () => {
    const world = await createTestWorld();
    const borrower = await createBorrower(world);
    await borrower.payLoan(fromPesos(12_000));
    await world.setClock("2027-06-01");

    expect(await readCertificate(borrower)).toContain(
      `${borrower.loan.issuer.name} certifies that Luz Halimbawa paid the loan described below in full on January 15, 2027`,
    );
  });

  test("leaves a double payment out of the total paid", async () => {
    const world = await createTestWorld();
    const borrower = await createBorrower(world);
    await completeDuplicatePayments(world, borrower.customer, {
      ...borrower.target,
      amount: fromPesos(12_000),
    });

    expect(await readCertificate(borrower)).toContain(
      "not counted toward the loan −₱12,000.00 Total paid ₱12,000.00",
    );
  });

  test("is refused while one centavo is owed", async () => {
    const borrower = await createBorrower(await createTestWorld());
    await borrower.payLoan(fromPesos(12_000) - 1);

    await expect(readCertificate(borrower)).rejects.toThrow(/409.*loan_not_paid/);
  });

  test("is refused once the payoff is reversed", async () => {
    const world = await createTestWorld();
    const borrower = await createBorrower(world);
    await reversePayment(world, await borrower.payLoan(fromPesos(12_000)));

    await expect(readCertificate(borrower)).rejects.toThrow(/409.*loan_not_paid/);
  });

  test("is refused for a refunded loan", async () => {
    const borrower = await createBorrower(await createTestWorld());
    await refundLoan(borrower);

    await expect(readCertificate(borrower)).rejects.toThrow(/409.*loan_not_paid/);
  });
});

test.each(["disclosure.pdf", "certificate.pdf"])("someone else's %s is a 404", async (fileName) => {
  const world = await createTestWorld();
  const { loan, payLoan } = await createBorrower(world);
  await payLoan(fromPesos(12_000));
  const stranger = await signIn(world);

  expect((await stranger.api.send("GET", `/loans/${loan.id}/${fileName}`)).status).toBe(404);
});
