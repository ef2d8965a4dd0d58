// Activity has no table of its own. Each source reads one page from an index on (user_id, time, id).
import type { ActivityType } from "@lending/core/activity.ts";
import type { ActivityItem } from "@lending/core/api/activity.ts";
import type { DistributiveOmit } from "@lending/core/distributive-omit.ts";
import { ZERO } from "@lending/core/money.ts";
import { type Expression, type SelectQueryBuilder, sql } from "kysely";
import { jsonBuildObject } from "kysely/helpers/postgres";
import type { Database } from "../../db/database.ts";
import { paginateQuery } from "../../db/pagination.ts";

export interface SourceRow {
  id: string;
  time: Date;
  details: DistributiveOmit<ActivityItem, "id" | "createdAt">;
}

type SelectSourcePage = (db: Database, userId: string, cursor: string | undefined) => Expression<SourceRow>;

/** `selectDetails` must alias its table as `source`. */
function createSource<Tables, Table extends keyof Tables, Row extends Pick<SourceRow, "details">>(
  timeColumn: "createdAt" | "postedAt",
  selectDetails: (db: Database) => SelectQueryBuilder<Tables, Table, Row>,
): SelectSourcePage {
  const columns = { time: `source.${timeColumn}`, id: "source.id" };
  return (db, userId, cursor) =>
    paginateQuery(selectDetails(db), columns, cursor)
      .select([sql.ref(columns.time).as("time"), sql.ref(columns.id).as("id")])
      .where(sql.ref("source.userId"), "=", userId)
      .$castTo<SourceRow>();
}

const selectRepayments = createSource("createdAt", (db) =>
  db.selectFrom("repayments as source").select((eb) =>
    jsonBuildObject({
      type: sql.lit("repayment" as const),
      repaymentId: eb.ref("id"),
      accountId: eb.ref("accountId"),
      product: eb.ref("product"),
      amount: eb.ref("amount"),
      status: eb.ref("status"),
    }).as("details"),
  ),
);

const selectDisbursements = createSource("createdAt", (db) =>
  db
    .selectFrom("loans as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) =>
      jsonBuildObject({
        type: sql.lit("disbursement" as const),
        loanId: eb.ref("source.id"),
        product: eb.ref("source.type"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("principal"),
      }).as("details"),
    ),
);

const selectPurchases = createSource("postedAt", (db) =>
  db
    .selectFrom("creditTxns as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) =>
      jsonBuildObject({
        type: sql.lit("purchase" as const),
        creditLineId: eb.ref("creditLineId"),
        creditTxnId: eb.ref("source.id"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("amount"),
        interestFreeUntil: eb.ref("interestFreeUntil"),
      }).as("details"),
    ),
);

const selectCashback = createSource("postedAt", (db) =>
  db
    .selectFrom("creditTxns as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) =>
      jsonBuildObject({
        type: sql.lit("cashback" as const),
        creditLineId: eb.ref("creditLineId"),
        creditTxnId: eb.ref("source.id"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("originalCashback"),
        amountAfterRefunds: eb.ref("cashback"),
      }).as("details"),
    )
    .where("originalCashback", ">", ZERO),
);

const selectRefunds = createSource("createdAt", (db) =>
  db
    .selectFrom("posRefunds as source")
    .innerJoin("ops.stores as store", "store.id", "source.storeId")
    .select((eb) =>
      jsonBuildObject({
        type: sql.lit("refund" as const),
        accountId: eb.ref("accountId"),
        product: eb.ref("product"),
        storeName: eb.ref("store.name"),
        amount: eb.ref("amount"),
      }).as("details"),
    ),
);

const selectPayouts = createSource("createdAt", (db) =>
  db.selectFrom("payouts as source").select((eb) =>
    jsonBuildObject({
      type: sql.lit("payout" as const),
      payoutId: eb.ref("id"),
      depositId: eb.ref("depositId"),
      institution: eb.ref("institution"),
      amount: eb.ref("amount"),
      status: eb.ref("status"),
    }).as("details"),
  ),
);

const selectRaffleEntries = createSource("createdAt", (db) =>
  db.selectFrom("raffleEntries as source").select((eb) =>
    jsonBuildObject({
      type: sql.lit("raffle_entry" as const),
      raffleId: eb.ref("raffleId"),
      reason: eb.ref("reason"),
    }).as("details"),
  ),
);

export const SOURCE_BY_TYPE: Record<ActivityType, SelectSourcePage> = {
  repayment: selectRepayments,
  disbursement: selectDisbursements,
  purchase: selectPurchases,
  cashback: selectCashback,
  refund: selectRefunds,
  payout: selectPayouts,
  raffle_entry: selectRaffleEntries,
};
