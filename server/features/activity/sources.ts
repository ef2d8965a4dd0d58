// Activity has no table of its own. Each source reads one page from an index on (user_id, time, id).
import type { ActivityType } from "@lending/core/activity.ts";
import type { ActivityItem } from "@lending/core/api/activity.ts";
import { ZERO } from "@lending/core/money.ts";
import { type Expression, sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import type { Database } from "../../db/database.ts";
import { paginateQuery } from "../../db/pagination.ts";

type ItemDetails<Item = ActivityItem> = Item extends unknown ? Omit<Item, "id" | "createdAt"> : never;

export interface SourceRow {
  id: string;
  time: Date;
  details: ItemDetails;
}

type SelectSourcePage = (db: Database, userId: string, cursor: string | undefined) => Expression<SourceRow>;

/** Every source calls its table `source`. */
const BY_CREATED_AT = { time: "source.createdAt", id: "source.id" };
const BY_POSTED_AT = { time: "source.postedAt", id: "source.id" };

const selectRepayments: SelectSourcePage = (db, userId, cursor) =>
  db
    .selectFrom("repayments as source")
    .select((eb) => [
      "id",
      "createdAt as time",
      jsonBuildObject({
        type: sql.lit("repayment" as const),
        repaymentId: eb.ref("id"),
        accountId: eb.ref("accountId"),
        product: eb.ref("product"),
        amount: eb.ref("amount"),
        status: eb.ref("status"),
      }).as("details"),
    ])
    .where("userId", "=", userId)
    .$call((query) => paginateQuery(query, BY_CREATED_AT, cursor));

const selectDisbursements: SelectSourcePage = (db, userId, cursor) =>
  db
    .selectFrom("loans as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) => [
      "source.id",
      "source.createdAt as time",
      jsonBuildObject({
        type: sql.lit("disbursement" as const),
        loanId: eb.ref("source.id"),
        product: eb.ref("source.type"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("principal"),
      }).as("details"),
    ])
    .where("userId", "=", userId)
    .$call((query) => paginateQuery(query, BY_CREATED_AT, cursor));

const selectPurchases: SelectSourcePage = (db, userId, cursor) =>
  db
    .selectFrom("creditTxns as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) => [
      "source.id",
      "postedAt as time",
      jsonBuildObject({
        type: sql.lit("purchase" as const),
        creditLineId: eb.ref("creditLineId"),
        creditTxnId: eb.ref("source.id"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("amount"),
        interestFreeUntil: eb.ref("interestFreeUntil"),
      }).as("details"),
    ])
    .where("userId", "=", userId)
    .$call((query) => paginateQuery(query, BY_POSTED_AT, cursor));

const selectCashback: SelectSourcePage = (db, userId, cursor) =>
  db
    .selectFrom("creditTxns as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) => [
      "source.id",
      "postedAt as time",
      jsonBuildObject({
        type: sql.lit("cashback" as const),
        creditLineId: eb.ref("creditLineId"),
        creditTxnId: eb.ref("source.id"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("originalCashback"),
        amountAfterRefunds: eb.ref("cashback"),
      }).as("details"),
    ])
    .where("userId", "=", userId)
    .where("originalCashback", ">", ZERO)
    .$call((query) => paginateQuery(query, BY_POSTED_AT, cursor));

const selectRefunds: SelectSourcePage = (db, userId, cursor) =>
  db
    .selectFrom("posRefunds as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) => [
      "source.id",
      "source.createdAt as time",
      jsonBuildObject({
        type: sql.lit("refund" as const),
        accountId: eb.ref("accountId"),
        product: eb.ref("product"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("amount"),
      }).as("details"),
    ])
    .where("userId", "=", userId)
    .$call((query) => paginateQuery(query, BY_CREATED_AT, cursor));

const selectPayouts: SelectSourcePage = (db, userId, cursor) =>
  db
    .selectFrom("payouts as source")
    .select((eb) => [
      "id",
      "createdAt as time",
      jsonBuildObject({
        type: sql.lit("payout" as const),
        payoutId: eb.ref("id"),
        depositId: eb.ref("depositId"),
        institution: eb.ref("institution"),
        amount: eb.ref("amount"),
        status: eb.ref("status"),
      }).as("details"),
    ])
    .where("userId", "=", userId)
    .$call((query) => paginateQuery(query, BY_CREATED_AT, cursor));

const selectRaffleEntries: SelectSourcePage = (db, userId, cursor) =>
  db
    .selectFrom("raffleEntries as source")
    .select((eb) => [
      "id",
      "createdAt as time",
      jsonBuildObject({
        type: sql.lit("raffle_entry" as const),
        raffleId: eb.ref("raffleId"),
        reason: eb.ref("reason"),
      }).as("details"),
    ])
    .where("userId", "=", userId)
    .$call((query) => paginateQuery(query, BY_CREATED_AT, cursor));

export const SOURCE_BY_TYPE: Record<ActivityType, SelectSourcePage> = {
  repayment: selectRepayments,
  disbursement: selectDisbursements,
  purchase: selectPurchases,
  cashback: selectCashback,
  refund: selectRefunds,
  payout: selectPayouts,
  raffle_entry: selectRaffleEntries,
};
