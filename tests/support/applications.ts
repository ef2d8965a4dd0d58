import { fromPesos } from "@lending/core/money.ts";
import type { ApiClient } from "./api-client.ts";
import type { World } from "./world.ts";

/** Six payments of ₱2,120.00. Add a `storeId` to apply. */
export const PRODUCT_LOAN_REQUEST = {
  product: "product",
  amount: fromPesos(12_000),
  downPayment: 0,
  termMonths: 6,
  monthlyRate: "0.01",
};

/** 35 payments of ₱3,253.72, and a last one of ₱3,253.54. */
export const MOTO_LOAN_REQUEST = {
  product: "moto",
  amount: fromPesos(100_000),
  downPayment: fromPesos(10_000),
  termMonths: 36,
  monthlyRate: "0.015",
};

export interface Approval {
  monthlyRate?: string;
  /** In pesos, as the operator gives it. */
  creditLimit?: number;
  statementDay?: number;
}

export function approveApplication(
  world: World,
  application: { id: string },
  { monthlyRate, creditLimit, statementDay }: Approval = {},
) {
  return world.runSql(
    "select ops.approve_application($1, monthly_rate => $2, credit_limit => $3, statement_day => $4)",
    [application.id, monthlyRate, creditLimit, statementDay],
  );
}

/** Applies, has the operator approve, and returns the application as the customer then sees it. */
export async function createApprovedApplication(
  world: World,
  customer: { api: ApiClient },
  request: object,
  approval?: Approval,
) {
  const application = await customer.api.post("/applications", request);
  await approveApplication(world, application, approval);
  return customer.api.get(`/applications/${application.id}`);
}
