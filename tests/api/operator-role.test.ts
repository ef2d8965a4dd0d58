import { expect, test } from "vitest";
import { createTestOperator, createTestWorld } from "../support/test-world.ts";

test("the operator cannot read tokens, codes, keys or photos", async () => {
  const operator = await createTestOperator(await createTestWorld());
  for (const table of [
    "sessions",
    "otp_challenges",
    "purchase_codes",
    "store_keys",
    "kyc_photos",
    "kyc_documents",
  ]) {
    await expect(operator.runSql(`select * from ${table}`), table).rejects.toThrow("permission denied");
  }
});

test("no ops view exposes a token, code, hash or file key", async () => {
  const operator = await createTestOperator(await createTestWorld());
  const columns = await operator.runSql(`
    select table_name, column_name from information_schema.columns
    where table_schema = 'ops' and column_name ~ 'token|code|hash|key' order by table_name`);
  expect(columns).toEqual([
    { table_name: "store_sales", column_name: "code" },
    { table_name: "stores", column_name: "code" },
  ]);
});

test("the operator has no privilege on any table outside ops", async () => {
  const operator = await createTestOperator(await createTestWorld());
  const schemas = await operator.runSql(`
    select distinct table_schema from information_schema.tables
    where table_schema not in ('pg_catalog', 'information_schema')`);
  expect(schemas).toEqual([{ table_schema: "ops" }]);
});

test("the operator can write only the five editable tables", async () => {
  const operator = await createTestOperator(await createTestWorld());
  const tables = await operator.runSql(`
    select relname from pg_class
    where relnamespace = 'ops'::regnamespace and has_table_privilege(oid, 'insert, update, delete, truncate')
    order by relname`);
  expect(tables.map((table) => table.relname)).toEqual([
    "deposit_rates",
    "issuers",
    "product_plans",
    "settings",
    "stores",
  ]);
});

test.each([
  "insert into journal_entries default values",
  "update journal_entries set amount = 1",
  "delete from ops.audit_log",
  "select record_operator_action('forged', '{}')",
  "alter table ops.stores disable trigger record_change",
])("the operator cannot run: %s", async (statement) => {
  const operator = await createTestOperator(await createTestWorld());
  await expect(operator.runSql(statement)).rejects.toMatchObject({ code: "42501" });
});

test("no function is executable by PUBLIC", async () => {
  const world = await createTestWorld();
  const functions = await world.runSql(`
    select proname from pg_proc
    where pronamespace::regnamespace::text in ('public', 'ops') and has_function_privilege('public', oid, 'execute')`);
  expect(functions).toEqual([]);
});

test("every security definer function fixes its search path", async () => {
  const world = await createTestWorld();
  const settings = await world.runSql("select distinct proconfig from pg_proc where prosecdef");
  expect(settings).toEqual([{ proconfig: ["search_path=public, pg_temp"] }]);
});

test.each([
  "update operator_actions set actor = 'x'",
  "delete from operator_actions",
  "truncate operator_actions",
])("the audit log refuses even its owner: %s", async (statement) => {
  const world = await createTestWorld();
  await expect(world.runSql(statement)).rejects.toThrow("append-only");
});

test("an edit is logged with its old and new values", async () => {
  const operator = await createTestOperator(await createTestWorld());
  await operator.runSql("update ops.settings set cashback_rate = 0.02");
  expect(await operator.runSql("select * from ops.audit_log limit 1")).toMatchObject([
    {
      actor: operator.login,
      action: "update_settings",
      details: { old: { cashback_rate: 0.01 }, new: { cashback_rate: 0.02 } },
    },
  ]);
});
