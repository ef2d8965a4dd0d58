import { computeLinePosition, type LinePosition } from "@lending/core/credit-line/position.ts";
import { checkLinePayment } from "@lending/core/credit-line/repay.ts";
import type { Product } from "../ledger/product.ts";
import { findStatementLineId } from "./find-line.ts";
import { loadLineFacts, type StoredLine } from "./load-facts.ts";
import { hasUnsavedLineChanges, saveLinePositions } from "./save-positions.ts";

export const creditLineProduct: Product<StoredLine, LinePosition> = {
  kind: "credit_line",
  loadFacts: loadLineFacts,
  computePosition: computeLinePosition,
  toCard: ({ position: { status, limit, available } }) => ({ product: "credit", status, limit, available }),
  savePositions: saveLinePositions,
  hasUnsavedChanges: hasUnsavedLineChanges,
  findTargetAccountId: async (db, { targetType, targetId }) =>
    targetType === "statement" ? findStatementLineId(db, targetId) : targetId,
  checkPayment: async (_db, { position }, amount) => checkLinePayment(position, amount),
};
