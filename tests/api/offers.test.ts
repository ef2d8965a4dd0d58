import { connectDatabase } from "@lending/server/db/database.ts";
import { migrateDatabase } from "@lending/server/db/migrate.ts";
import { loadOffers } from "@lending/server/features/offers/load-offers.ts";
import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { MOTO_LOAN_REQUEST } from "../support/applications.ts";
import { createVerifiedCustomer, signIn } from "../support/customers.ts";
import { createTestDatabase, createTestWorld } from "../support/test-world.ts";

test("the offers give each product's rates and issuer", async () => {
  const world = await createTestWorld();
  const customer = await signIn(world);
  expect(await customer.api.get("/offers")).toMatchObject({
    product: {
      penaltyRate: "0.05",
      plans: expect.arrayContaining([{ termMonths: 24, downPaymentRate: "0.2", monthlyRate: "0.0125" }]),
    },
    moto: { monthlyRate: "0.015", issuer: { registrationNumber: "DEMO-SEC-0001" } },
    credit: { monthlyRate: "0.025", cashbackRate: "0.01" },
    deposit: { earlyWithdrawalRate: "0.01", issuer: { registrationNumber: "DEMO-SEC-0002" } },
  });
});

test("a product without an issuer is not offered", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await world.runSql("update ops.settings set moto_issuer_id = null");
  const response = await customer.api.send("POST", "/applications", MOTO_LOAN_REQUEST);
  expect(response.body).toMatchObject({ status: 422, code: "product_not_offered" });
  expect(await customer.api.get("/offers")).toMatchObject({ moto: null });
});

test("trailing zeros do not make a rate differ from the offer", async () => {
  const world = await createTestWorld();
  const customer = await createVerifiedCustomer(world);
  await world.runSql("update ops.settings set moto_monthly_rate = 0.0200");
  const application = await customer.api.post("/applications", {
    ...MOTO_LOAN_REQUEST,
    monthlyRate: "0.020",
  });
  expect(application.monthlyRate).toBe("0.02");
});

test("a change to a setting is in the audit log", async () => {
  const world = await createTestWorld();
  await world.runSql("update ops.settings set penalty_grace_days = 10");
  expect(await world.runSql("select * from ops.audit_log limit 1")).toMatchObject([
    {
      action: "update_settings",
      details: { old: { penalty_grace_days: 0 }, new: { penalty_grace_days: 10 } },
    },
  ]);
});

const MESSAGE_BY_MISTAKE = {
  "update ops.settings set credit_monthly_rate = 2.5":
    "credit_monthly_rate cannot be 2.5. Give a fraction from 0 to 0.03 (3%): for example, 0.025 means 2.5%.",
  "update ops.settings set moto_monthly_rate = 0.061": "from 0 to 0.06",
  "update ops.settings set moto_monthly_rate = -0.01": "from 0 to 0.06",
  "update ops.settings set moto_monthly_rate = 'NaN'": "from 0 to 0.06",
  "update ops.settings set moto_monthly_rate = null": "moto_monthly_rate cannot be null",
  "update ops.settings set moto_monthly_rate = 0.1 / 12": "at most 12 decimal places",
  "update ops.settings set cashback_rate = 0.21": "from 0 to 0.2",
  "update ops.settings set penalty_rate = 0.051": "from 0 to 0.05",
  "update ops.settings set penalty_grace_days = 28": "from 0 to 27",
  "update ops.settings set early_withdrawal_rate = 0.21": "from 0 to 0.2",
  "delete from ops.settings": "Change it with UPDATE",
  "insert into ops.settings default values": "Change it with UPDATE",
  "insert into ops.product_plans values (2, 0, 0)": "from 3 to 36",
  "insert into ops.product_plans values (37, 0, 0)": "from 3 to 36",
  "insert into ops.product_plans values (9, 10, 0)": "down_payment_rate cannot be 10",
  "insert into ops.product_plans values (9, 0, 0.061)": "from 0 to 0.06",
  "insert into ops.deposit_rates values (9, 0.05)": "Give 6, 12, 24, 36 or 60",
  "update ops.deposit_rates set annual_rate = 5": "from 0 to 0.2",
  "update ops.issuers set complaints_contact = ' '": "complaints_contact is empty",
};

test("each mistake in the operator's tables is refused with what to do instead", async () => {
  const world = await createTestWorld();
  for (const [statement, message] of Object.entries(MESSAGE_BY_MISTAKE)) {
    await expect(world.runSql(statement), statement).rejects.toThrow(message);
  }
});

/** A newly migrated database with one issuer, whose id the assignments can name as `id`. */
async function createNewDeployment() {
  const db = connectDatabase(await createTestDatabase(), 1);
  onTestFinished(() => db.destroy());
  await migrateDatabase(db);
  await sql`insert into ops.issuers values (default, 'Lender', 'SEC-1', 'CA-1', 'help@lender.example')`.execute(
    db,
  );
  const updateSettings = (assignments: string) =>
    sql.raw(`update ops.settings set ${assignments} from ops.issuers`).execute(db);
  return { db, updateSettings };
}

const UNSET_RATE_BY_ASSIGNMENTS = {
  "product_issuer_id = id": "penalty_rate",
  "moto_issuer_id = id, penalty_rate = 0.05": "moto_monthly_rate",
  "moto_issuer_id = id, moto_monthly_rate = 0.015": "penalty_rate",
  "credit_issuer_id = id, cashback_rate = 0.01": "credit_monthly_rate",
  "credit_issuer_id = id, credit_monthly_rate = 0.025": "cashback_rate",
  "deposit_issuer_id = id": "early_withdrawal_rate",
};

test("a product cannot be given an issuer while one of its rates is unset", async () => {
  const { updateSettings } = await createNewDeployment();
  for (const [assignments, rateName] of Object.entries(UNSET_RATE_BY_ASSIGNMENTS)) {
    await expect(updateSettings(assignments), assignments).rejects.toThrow(`${rateName} cannot be null`);
  }
});

test("a product is offered once its own rates are set, even to zero", async () => {
  const { db, updateSettings } = await createNewDeployment();
  await updateSettings("credit_issuer_id = id, credit_monthly_rate = 0.025, cashback_rate = 0");
  expect(await loadOffers(db)).toMatchObject({
    credit: { monthlyRate: "0.025", cashbackRate: "0" },
    moto: null,
  });
});
