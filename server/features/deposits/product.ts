import { computeDepositPosition, type DepositPosition } from "@lending/core/deposit/position.ts";
import { isAnyOf } from "../../db/bulk.ts";
import type { Product } from "../ledger/product.ts";
import { loadOffer } from "../offers/load-offers.ts";
import { checkDepositRate } from "./check-rate.ts";
import { type DepositRow, hasUnsavedChanges, savePositions } from "./save-positions.ts";

export const depositProduct: Product<DepositRow, DepositPosition> = {
  kind: "deposit",

  loadFacts: async (db, accountIds) => {
    const deposits = await db
      .selectFrom("timeDeposits")
      .selectAll()
      .where(isAnyOf("id", accountIds))
      .execute();
    return new Map(deposits.map((deposit) => [deposit.id, deposit]));
  },

  computePosition: computeDepositPosition,
  savePositions,
  hasUnsavedChanges,

  toCard: ({ position: { status, quote, openedAt, maturesAt } }) => ({
    product: "deposit",
    status,
    principal: quote.principal,
    netInterest: quote.netInterest,
    openedAt,
    maturesAt,
  }),

  findTargetAccountId: async (_db, target) => target.targetId,

  checkPayment: async (db, { facts, position }, amount) => {
    if (position.status !== "awaiting_funding") return { code: "nothing_to_pay" };
    if (amount !== facts.principal) return { code: "funding_amount_mismatch", principal: facts.principal };
    return checkDepositRate(await loadOffer(db, "deposit"), facts);
  },
};
