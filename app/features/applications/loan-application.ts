import type { Application } from "@lending/core/api/applications.ts";
import type { PenaltyTerms } from "@lending/core/loan/facts.ts";
import type { LoanRequest } from "@lending/core/loan/request.ts";
import type { Rate } from "@lending/core/rate.ts";

export type LoanApplication = Application & LoanRequest & PenaltyTerms & { requestedRate: Rate };

/** The server sets every loan term of a loan's application. */
export function isLoanApplication(application: Application): application is LoanApplication {
  return application.product === "product" || application.product === "moto";
}
