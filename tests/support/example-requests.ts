import { fromPesos } from "@lending/core/money.ts";
import type { ApiClient } from "./api-client.ts";
import { MOTO_LOAN_REQUEST, PRODUCT_LOAN_REQUEST } from "./applications.ts";
import { MANILA, PROFILE } from "./customers.ts";
import { DEPOSIT_TERMS, PAYOUT_DESTINATION, toFundingRequest } from "./deposits.ts";
import { type ApiRequest, listOperations, type Operation } from "./openapi.ts";
import type { Portfolio } from "./portfolio.ts";

export interface Example {
  /** Unique, for a test's title. */
  title: string;
  operation: Operation;
  request: ApiRequest;
}

const amount = fromPesos(100);

/** Well-formed requests to every operation of the OpenAPI document. Throws if one with required fields has none. */
export async function listExamples(api: ApiClient, portfolio: Portfolio): Promise<Example[]> {
  const requestsByKey = buildRequests(portfolio);
  return (await listOperations(api)).flatMap((operation) => {
    const { key, bodyVariants, path } = operation;
    if (!requestsByKey[key] && (bodyVariants.length > 0 || path.includes("{"))) {
      throw new Error(`Expected an example request for ${key} in example-requests.ts`);
    }
    return [requestsByKey[key] ?? {}].flat().map((request, index, requests) => ({
      title: requests.length > 1 ? `${key} #${index + 1}` : key,
      operation,
      request,
    }));
  });
}

function toPathRequest({ id }: { id: string }): ApiRequest {
  return { path: { id } };
}

function buildRequests(portfolio: Portfolio): Record<string, ApiRequest | ApiRequest[]> {
  const { customer, activeLoan, line, purchase, statement, creditCode, activeDeposit, unfundedDeposit } =
    portfolio;
  const { phone, refreshToken } = customer;
  const lineRequest = { query: { creditLineId: line.id } };
  return {
    "GET /addresses/regions/{code}/cities": { path: { code: "1300000000" } },
    "GET /addresses/cities/{code}/barangays": { path: { code: "1381000000" } },

    "POST /auth/request-otp": { body: { phone } },
    "POST /auth/verify-otp": { body: { phone, code: "000000", location: MANILA } },
    "POST /auth/refresh": { body: { refreshToken } },
    "POST /auth/sign-out": { body: { refreshToken } },
    "POST /auth/check-location": { body: { location: MANILA } },
    "PATCH /me": { body: { notificationSettings: { raffle_entry: false } } },
    "POST /kyc": { body: PROFILE },
    "POST /notifications/read": { body: { through: purchase.createdAt } },

    "POST /applications": [
      { body: { ...PRODUCT_LOAN_REQUEST, storeId: portfolio.store.id } },
      { body: MOTO_LOAN_REQUEST },
      { body: { product: "credit" } },
    ],
    "GET /applications/{id}": toPathRequest(portfolio.openApplication),
    "POST /applications/{id}/cancel": toPathRequest(portfolio.openApplication),
    "GET /loans/{id}": toPathRequest(activeLoan),
    "GET /loans/{id}/disclosure.pdf": toPathRequest(activeLoan),
    "GET /loans/{id}/certificate.pdf": toPathRequest(portfolio.paidLoan),

    "GET /credit-line": lineRequest,
    "GET /credit-line/transactions": lineRequest,
    "GET /credit-line/transactions/{id}": { path: { id: purchase.creditTxnId } },
    "GET /credit-line/statements": lineRequest,
    "GET /credit-line/statements/{id}": toPathRequest(statement),
    "GET /credit-line/statements/{id}/statement.pdf": toPathRequest(statement),
    "POST /credit-line/codes": { body: { amount } },
    "GET /credit-line/codes/{id}": toPathRequest(creditCode),

    "POST /deposits": { body: DEPOSIT_TERMS },
    "GET /deposits/{id}": toPathRequest(activeDeposit),
    "GET /deposits/{id}/certificate.pdf": toPathRequest(activeDeposit),
    "DELETE /deposits/{id}": toPathRequest(unfundedDeposit),
    "POST /payouts": { body: { ...PAYOUT_DESTINATION, depositId: activeDeposit.id } },
    "GET /payouts": { query: { depositId: portfolio.payout.depositId } },
    "GET /payouts/{id}": toPathRequest(portfolio.payout),

    "POST /repayments": [
      { body: { targetType: "installment", targetId: activeLoan.installments[0].id, amount } },
      { body: { targetType: "statement", targetId: statement.id, amount } },
      { body: { targetType: "credit_line", targetId: line.id, amount } },
      { body: toFundingRequest(unfundedDeposit) },
    ],
    "GET /repayments/{id}": toPathRequest(portfolio.pendingRepayment),
    "POST /repayments/{id}/cancel": toPathRequest(portfolio.pendingRepayment),
    "GET /pay/{id}": toPathRequest(portfolio.pendingRepayment),

    "POST /pos/lookups": { body: { code: creditCode.code } },
    "POST /pos/confirmations": { body: { code: creditCode.code, amount } },
    "POST /pos/refunds": { body: { confirmationId: purchase.id, amount } },
  };
}
