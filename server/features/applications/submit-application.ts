import type { ApplicationRequest } from "@lending/core/api/applications.ts";
import type { Offer } from "@lending/core/api/offers.ts";
import type { LoanType } from "@lending/core/loan/facts.ts";
import { checkAgainstPlans } from "@lending/core/loan/product-plan.ts";
import { quoteLoan } from "@lending/core/loan/quote.ts";
import { checkMotoRequest, type LoanRequest, toLoanTerms } from "@lending/core/loan/request.ts";
import { checkOfferedRate } from "@lending/core/offer.ts";
import type { Rate } from "@lending/core/rate.ts";
import type { Insertable } from "kysely";
import type { Database } from "../../db/database.ts";
import type { Applications } from "../../db/schema.generated.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { OwnedRow } from "../../feature.ts";
import { RefusalError, throwIfRefused } from "../../refusal-error.ts";
import { assertNoOpenCreditLine } from "../credit-line/open-credit-line.ts";
import { assertCanApply } from "../customers/eligibility.ts";
import { loadOffer } from "../offers/load-offers.ts";
import { loadOpenApplications } from "./application-row.ts";
import { expireApplications } from "./expire-applications.ts";
import { assertAcceptsProductLoans } from "./store-eligibility.ts";

type ApplicationTerms = Omit<Insertable<Applications>, keyof OwnedRow | "createdAt">;

export async function submitApplication(
  tx: Transaction,
  { id, userId }: OwnedRow,
  request: ApplicationRequest,
): Promise<void> {
  await assertCanApply(tx, userId);
  await expireApplications(tx, [userId]);
  const openApplications = await loadOpenApplications(tx.db, userId);
  const duplicate = openApplications.find(({ product }) => product === request.product);
  if (duplicate)
    throw new RefusalError({ code: "application_already_open", applicationId: duplicate.id }, 409);

  const terms = await resolveTerms(tx, userId, request);
  await tx.db
    .insertInto("applications")
    .values({ ...terms, id, userId, createdAt: tx.now })
    .execute();
  tx.liveEvents.push({ userId, type: "application", id, status: "submitted" });
}

/** Checks the request against today's offer, and returns the terms that the application then keeps. */
function resolveTerms(
  tx: Transaction,
  userId: string,
  request: ApplicationRequest,
): Promise<ApplicationTerms> {
  switch (request.product) {
    case "product":
      return resolveProductTerms(tx.db, request);
    case "moto":
      return resolveMotoTerms(tx.db, request);
    case "credit":
      return resolveCreditTerms(tx, userId, request.monthlyRate);
  }
}

async function resolveProductTerms(
  db: Database,
  request: LoanRequest & { storeId: string },
): Promise<ApplicationTerms> {
  const offer = await loadOffer(db, "product");
  throwIfRefused(checkAgainstPlans(request, offer.plans));
  await assertAcceptsProductLoans(db, request.storeId);
  return toLoanApplicationTerms(request, offer);
}

async function resolveMotoTerms(db: Database, request: LoanRequest): Promise<ApplicationTerms> {
  const offer = await loadOffer(db, "moto");
  throwIfRefused(checkMotoRequest(request) ?? checkOfferedRate(request.monthlyRate, offer.monthlyRate));
  return toLoanApplicationTerms(request, offer);
}

async function resolveCreditTerms(
  tx: Transaction,
  userId: string,
  requestedRate: Rate | undefined,
): Promise<ApplicationTerms> {
  await assertNoOpenCreditLine(tx, userId);
  const { issuer, monthlyRate } = await loadOffer(tx.db, "credit");
  if (requestedRate) throwIfRefused(checkOfferedRate(requestedRate, monthlyRate));
  return { product: "credit", issuerId: issuer.id, monthlyRate, requestedRate: monthlyRate };
}

function toLoanApplicationTerms(request: LoanRequest, offer: Offer<LoanType>): ApplicationTerms {
  return {
    ...request,
    issuerId: offer.issuer.id,
    requestedRate: request.monthlyRate,
    monthlyPayment: quoteLoan(toLoanTerms(request)).monthlyPayment,
    penaltyRate: offer.penaltyRate,
    penaltyGraceDays: offer.penaltyGraceDays,
  };
}
