import type { Application, ApplicationSummary } from "@lending/core/api/applications.ts";
import type { Page } from "@lending/core/api/schemas.ts";
import { quoteLoan } from "@lending/core/loan/quote.ts";
import { toLoanTerms } from "@lending/core/loan/request.ts";
import type { Context } from "../../context.ts";
import { paginateQuery, toPage } from "../../db/pagination.ts";
import type { OwnedRow } from "../../feature.ts";
import { loadIssuer } from "../offers/load-offers.ts";
import { isCodeLive } from "../purchase-codes/redeem-code.ts";
import { type ApplicationRow, isLoanApplication, loadApplicationRow } from "./application-row.ts";

type RowWithExpiry = ApplicationRow & { codeExpiresAt: Date | null };

export async function readApplication({ db, clock }: Context, key: OwnedRow): Promise<Application> {
  const now = clock.now();
  const application = await loadApplicationRow(db, key);
  const code = await db.selectFrom("purchaseCodes").selectAll().where("id", "=", key.id).executeTakeFirst();
  const store = await db
    .selectFrom("ops.stores")
    .select(["id", "name", "city"])
    .where("id", "=", application.storeId)
    .executeTakeFirst();
  return {
    ...application,
    ...toSummary({ ...application, codeExpiresAt: code?.expiresAt ?? null }, now),
    ...getLoanDetails(application),
    purchaseCode: code && application.decidedAt && isCodeLive(code, now) ? code.code : null,
    store: store ?? null,
    issuer: await loadIssuer(db, application.issuerId),
  };
}

export async function listApplications(
  { db, clock }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<ApplicationSummary>> {
  const now = clock.now();
  const query = db
    .selectFrom("applications")
    .leftJoin("purchaseCodes", "purchaseCodes.id", "applications.id")
    .selectAll("applications")
    .select("purchaseCodes.expiresAt as codeExpiresAt")
    .where("applications.userId", "=", userId);
  const rows = await paginateQuery(
    query,
    { time: "applications.createdAt", id: "applications.id" },
    cursor,
  ).execute();
  return toPage(
    rows,
    ({ createdAt, id }) => ({ time: createdAt, id }),
    (row) => toSummary(row, now),
  );
}

function toSummary(application: RowWithExpiry, now: Date): ApplicationSummary {
  const { createdAt, decidedAt, codeExpiresAt } = application;
  const status = getVisibleStatus(application, now);
  const closedAt = status === "expired" ? codeExpiresAt : application.closedAt;
  return {
    ...application,
    status,
    createdAt: createdAt.toISOString(),
    decidedAt: decidedAt?.toISOString() ?? null,
    codeExpiresAt: codeExpiresAt?.toISOString() ?? null,
    closedAt: closedAt?.toISOString() ?? null,
  };
}

/** A decision shows only once due work has issued its code or opened its line. Expiry does not wait for due work. */
function getVisibleStatus(
  { status, decidedAt, codeExpiresAt }: RowWithExpiry,
  now: Date,
): Application["status"] {
  if ((status === "approved" || status === "rejected") && !decidedAt) return "submitted";
  if (status === "approved" && codeExpiresAt && codeExpiresAt <= now) return "expired";
  return status;
}

function getLoanDetails(
  application: ApplicationRow,
): Pick<Application, "quote" | "requestedQuote" | "loanId"> {
  if (!isLoanApplication(application)) return { quote: null, requestedQuote: null, loanId: null };
  const terms = toLoanTerms(application);
  const { requestedRate } = application;
  return {
    quote: quoteLoan(terms),
    requestedQuote:
      requestedRate === terms.monthlyRate ? null : quoteLoan({ ...terms, monthlyRate: requestedRate }),
    loanId: application.accountId,
  };
}
